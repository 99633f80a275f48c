import { configureStore } from '@reduxjs/toolkit';
import { buildSampleZip } from '../../dev/samplePackage/buildSampleZip.js';
import { markInstalled } from '../../store/packages/packageDirectories.js';
import { stagePackage } from '../../store/packages/packageThunks.js';
import { createNodeCrypto } from '../fakes/crypto.js';
import { createFakeFileStorage } from '../fakes/fileStorage.js';
import { runWithTimers } from './runWithTimers.js';
import { seedStoredState } from './storedState.js';

/** Resolves to the result of stagePackage and the `files` that it wrote. */
async function stageInMemory(zip) {
  const services = { crypto: createNodeCrypto(), fileStorage: createFakeFileStorage() };
  const { dispatch } = configureStore({
    reducer: () => null,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
  const stagedPackage = await dispatch(stagePackage(await zip, { source: 'zip' }));
  return { ...stagedPackage, files: services.fileStorage.files };
}

let stagedSample;
const stageSampleOnce = () => (stagedSample ??= stageInMemory(buildSampleZip()));

/** Installs `zip` (bytes or a promise of them; the sample by default) before the app launches. */
export async function seedHandbook(services, { zip, msn = '5678' } = {}) {
  const { crypto, fileStorage } = services;
  const staged = await runWithTimers(zip ? stageInMemory(zip) : stageSampleOnce());
  // As after a real import, no two devices have the same package id.
  const qrhPackage = { ...staged.qrhPackage, id: crypto.createUuid(), importedAt: Date.now() };
  for (const [path, content] of staged.files) {
    await fileStorage.writeFile(path.replace(staged.qrhPackage.id, qrhPackage.id), content);
  }
  await markInstalled(fileStorage, qrhPackage);

  await seedStoredState(services, {
    settings: { hasCompletedOnboarding: true },
    packages: {
      installed: [qrhPackage],
      activePackageId: qrhPackage.id,
      selectedAircraft: staged.aircraft.find((entry) => entry.msn === msn),
    },
  });
}
