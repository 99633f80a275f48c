import { createCrypto } from '../../services/crypto.js';
import { createFakeHaptics } from '../../test/fakes/haptics.js';
import { createFakeKeepAwake } from '../../test/fakes/keepAwake.js';
import { browserCryptoModule } from './cryptoModule.js';
import { createBrowserFilePicker } from './filePicker.js';
import { createBrowserFileStorage } from './fileStorage.js';

export function createBrowserServices() {
  // Each `?device=NAME` has its own storage, so two tabs can act as two devices.
  const deviceName = new URLSearchParams(window.location.search).get('device') ?? 'default';

  const services = {
    crypto: createCrypto(browserCryptoModule),
    filePicker: createBrowserFilePicker(),
    fileStorage: createBrowserFileStorage(deviceName),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
  };

  // Screenshot scenarios and the browser console use this to put a stand-in into another state.
  window.previewServices = services;
  return services;
}
