import { createNodeCrypto } from './crypto.js';
import { createFakeFilePicker } from './filePicker.js';
import { createFakeFileStorage } from './fileStorage.js';
import { createFakeHaptics } from './haptics.js';
import { createFakeKeepAwake } from './keepAwake.js';

export function createFakeServices(overrides) {
  return {
    crypto: createNodeCrypto(),
    filePicker: createFakeFilePicker(),
    fileStorage: createFakeFileStorage(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    ...overrides,
  };
}
