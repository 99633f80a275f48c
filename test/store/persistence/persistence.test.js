import { createAppStore } from '../../../store/createAppStore.js';
import {
  selectHasReadError,
  selectHasWriteError,
} from '../../../store/persistence/persistenceSlice.js';
import { flushState } from '../../../store/persistence/persistenceThunks.js';
import { selectSettings, settingsChanged } from '../../../store/settings/settingsSlice.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { injectFileFailure } from '../../support/injectFileFailure.js';
import { readStoredState, seedStoredState } from '../../support/storedState.js';

async function saveThemeWithFailure(failureOptions) {
  const services = createFakeServices();
  await seedStoredState(services, { settings: { theme: 'system' } });
  const failure = injectFileFailure(services.fileStorage, failureOptions);
  const store = await createAppStore({ ...services, fileStorage: failure.fileStorage });
  await store.dispatch(flushState());

  failure.arm();
  store.dispatch(settingsChanged({ theme: 'light' }));
  const isSaved = await store.dispatch(flushState());
  return { services, store, isSaved, hasFailed: failure.hasFailed() };
}

test('a crash at any file operation of a save leaves the previous state readable', async () => {
  const themes = new Set();
  for (let failureIndex = 0; ; failureIndex += 1) {
    const { services, hasFailed } = await saveThemeWithFailure({ failureIndex, isCrash: true });
    if (!hasFailed) break;
    themes.add((await readStoredState(services)).settings.theme);
  }

  expect([...themes]).toEqual(['system']);
});

test('a save that keeps failing is reported', async () => {
  const { store, isSaved } = await saveThemeWithFailure({ failureIndex: 0, isCrash: true });

  expect(isSaved).toBe(false);
  expect(selectHasWriteError(store.getState())).toBe(true);
});

test('a flush retries a save that failed once', async () => {
  const { services } = await saveThemeWithFailure({ failureIndex: 2, isCrash: false });

  expect((await readStoredState(services)).settings.theme).toBe('light');
});

test.each([
  ['truncated JSON', '{"settings":{"theme":"li'],
  ['no content', ''],
  ['no format version', '{"settings":{}}'],
  ['a newer format version', '{"settings":{},"_persist":{"version":999}}'],
])('a state file with %s is reported and never overwritten', async (_name, content) => {
  const services = createFakeServices();
  await services.fileStorage.writeFile('state/7.json', content);

  const store = await createAppStore(services);
  store.dispatch(settingsChanged({ theme: 'light' }));
  await store.dispatch(flushState());

  expect(selectHasReadError(store.getState())).toBe(true);
  expect([...services.fileStorage.files]).toEqual([['state/7.json', content]]);
});

test('a field that the stored state lacks takes its default', async () => {
  const services = createFakeServices();
  await seedStoredState(services, { settings: { theme: 'light' } });

  const store = await createAppStore(services);

  expect(selectSettings(store.getState())).toMatchObject({ theme: 'light', hiddenTabs: [] });
});

test('only the last two generations stay on disk', async () => {
  const services = createFakeServices();

  for (const theme of ['dark', 'light', 'system']) {
    await seedStoredState(services, { settings: { theme } });
  }

  expect(await services.fileStorage.listDirectory('state')).toEqual(['2.json', '3.json']);
});
