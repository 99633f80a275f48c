import quickCrypto from 'react-native-quick-crypto';
import { createCrypto } from './crypto.js';
import { createFilePicker } from './filePicker.js';
import { createFileStorage } from './fileStorage.js';
import { createHaptics } from './haptics.js';
import { createKeepAwake } from './keepAwake.js';

export function createServices() {
  return {
    crypto: createCrypto(quickCrypto),
    filePicker: createFilePicker(),
    fileStorage: createFileStorage(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
  };
}
