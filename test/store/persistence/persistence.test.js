import { setAltitudeInput } from '../../../store/altitude/altitudeSlice.js';
import { selectDamagedFeatures } from '../../../store/persistence/damagedDataSlice.js';
import {
  selectLoadFailure,
  selectSaveFailure,
} from '../../../store/persistence/persistenceSlice.js';
import { flushState } from '../../../store/persistence/persistenceThunks.js';
import { selectSettings, settingsChanged } from '../../../store/settings/settingsSlice.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { injectFileFailure } from '../../support/injectFileFailure.js';
import { launchStore } from '../../support/launchStore.js';
import { createFixtureServices } from '../../support/releasedStorage.js';
import { readStoredState, seedStoredState } from '../../support/storedState.js';

/** Changes two slices in one save. */
async function saveWithFailure(failureOptions) {
  const services = createFakeServices();
  await seedStoredState(services, { settings: { theme: 'system' } });
  const failure = injectFileFailure(services.fileStorage, failureOptions);
  const store = await launchStore({ ...services, fileStorage: failure.fileStorage });

  failure.arm();
  store.dispatch(settingsChanged({ theme: 'light' }));
  store.dispatch(setAltitudeInput('qnhHpa', 990));
  await store.dispatch(flushState());
  return { services, store, hasFailed: failure.hasFailed() };
}

test('a crash at any file operation of a save keeps all of its changes or none', async () => {
  const outcomes = new Set();
  for (let failureIndex = 0; ; failureIndex += 1) {
    const { services, hasFailed } = await saveWithFailure({ failureIndex, isCrash: true });
    if (!hasFailed) break;
    // A later save must not commit what the crash has left.
    const store = await launchStore(services);
    store.dispatch(settingsChanged({ keepAwake: true }));
    await store.dispatch(flushState());
    const { settings, altitude } = await readStoredState(services);
    outcomes.add(`${settings.theme} ${altitude.entries.qnhHpa?.value}`);
  }

  expect([...outcomes]).toEqual(['system undefined', 'light 990']);
});

test('a crash at any file operation of the migration from format 1 loses no record', async () => {
  const recordCounts = new Set();
  for (let failureIndex = 0; ; failureIndex += 1) {
    const services = createFixtureServices('storage-v1-full');
    services.airlineServer.errorCode = 'unreachable';
    const failure = injectFileFailure(services.fileStorage, { failureIndex, isCrash: true });
    failure.arm();
    await launchStore({ ...services, fileStorage: failure.fileStorage });
    if (!failure.hasFailed()) break;
    const { versions, packages } = (await launchStore(services)).getState();
    recordCounts.add(Object.keys(versions.localRecords).length + packages.installed.length);
  }

  expect([...recordCounts]).toEqual([4]);
});

test('no part of the full format 1 fixture falls back', async () => {
  const store = await launchStore(createFixtureServices('storage-v1-full'));

  expect(selectDamagedFeatures(store.getState())).toEqual([]);
});

test('a save that keeps failing is reported', async () => {
  const { store } = await saveWithFailure({ failureIndex: 0, isCrash: true });

  expect(selectSaveFailure(store.getState())).toEqual({ code: 'storageFailed' });
});

test('a flush retries a save that failed once', async () => {
  const { services } = await saveWithFailure({ failureIndex: 2, isCrash: false });

  expect((await readStoredState(services)).settings.theme).toBe('light');
});

test.each([
  ['truncated JSON', '{"settings":{"theme":"li'],
  ['no content', ''],
  ['no format version', '{"settings":{}}'],
  ['a newer format version', '{"settings":{},"_persist":{"version":999}}'],
])('a commit file with %s is reported and never overwritten', async (_name, content) => {
  const services = createFakeServices();
  await services.fileStorage.writeFile('state/7.json', content);

  const store = await launchStore(services);
  store.dispatch(settingsChanged({ theme: 'light' }));
  await store.dispatch(flushState());

  expect(selectLoadFailure(store.getState())).not.toBeNull();
  expect([...services.fileStorage.files]).toEqual([['state/7.json', content]]);
});

test('a slice that the storage refuses to read stops the load instead of falling back', async () => {
  const services = createFakeServices();
  await seedStoredState(services, { settings: { theme: 'light' } });
  const failure = injectFileFailure(services.fileStorage, { failureIndex: 2 });
  failure.arm();

  const store = await launchStore({ ...services, fileStorage: failure.fileStorage });

  expect(selectLoadFailure(store.getState())).toEqual({ code: 'storageFailed' });
});

test('a field that the stored state lacks takes its default', async () => {
  const services = createFakeServices();
  await seedStoredState(services, { settings: { theme: 'light' } });

  const store = await launchStore(services);

  expect(selectSettings(store.getState())).toMatchObject({ theme: 'light', hiddenTabs: [] });
});

test('the report of a damaged slice survives a restart', async () => {
  const services = createFakeServices();
  await seedStoredState(services, { settings: { tabOrder: null } });
  await launchStore(services);

  const store = await launchStore(services);

  expect(selectDamagedFeatures(store.getState())).toEqual(['settings']);
});
