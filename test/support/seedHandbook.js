import { configureStore } from '@reduxjs/toolkit';
import { buildSampleZip } from '../../dev/samplePackage/buildSampleZip.js';
import { markInstalled } from '../../store/packages/packageDirectories.js';
import { stagePackage } from '../../store/packages/packageThunks.js';
import { runWithTimers } from './runWithTimers.js';
import { seedStoredState } from './storedState.js';

/** Installs `zip` (bytes or a promise of them; the sample by default) before the app launches. */
export async function seedHandbook(services, { zip = buildSampleZip(), msn = '5678' } = {}) {
  const { dispatch } = configureStore({
    reducer: () => null,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
  const zipBytes = await runWithTimers(Promise.resolve(zip));
  const { qrhPackage, aircraft } = await runWithTimers(
    dispatch(stagePackage(zipBytes, { source: 'zip' })),
  );
  await markInstalled(services.fileStorage, qrhPackage);

  await seedStoredState(services, {
    settings: { hasCompletedOnboarding: true },
    packages: {
      installed: [qrhPackage],
      activePackageId: qrhPackage.id,
      selectedAircraft: aircraft.find((entry) => entry.msn === msn),
    },
  });
}
