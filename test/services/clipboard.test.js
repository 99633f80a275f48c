import { createClipboard } from '../../services/clipboard.js';

jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const nativeClipboard = { getStringAsync: async () => 'LOWW 090550Z' };
  return {
    ...core,
    requireNativeModule: (name) =>
      name === 'ExpoClipboard' ? nativeClipboard : core.requireNativeModule(name),
  };
});

test('readText resolves to the text of the native clipboard', async () => {
  expect(await createClipboard().readText()).toBe('LOWW 090550Z');
});
