import { createCrypto } from '../../services/crypto.js';
import { createDeviceTimeZone } from '../../services/deviceTimeZone.js';
import { createLogger } from '../../services/logger.js';
import { createFakeHaptics } from '../../test/fakes/haptics.js';
import { createFakeKeepAwake } from '../../test/fakes/keepAwake.js';
import { createFakeLiveActivity } from '../../test/fakes/liveActivity.js';
import { createFakeNotificationGateway } from '../../test/fakes/notificationGateway.js';
import { createDevAirlineServer } from '../standIns/airlineServer.js';
import { createDevBilling } from '../standIns/billing.js';
import { createDevEntitlementServer } from '../standIns/entitlementServer.js';
import { createBrowserBluetooth } from './bluetooth.js';
import { BrowserQrScannerView } from './BrowserQrScannerView.js';
import { createBrowserCalendar } from './calendar.js';
import { createBrowserClipboard } from './clipboard.js';
import { browserCryptoModule } from './cryptoModule.js';
import { createBrowserFilePicker } from './filePicker.js';
import { createBrowserFileStorage } from './fileStorage.js';
import { createBrowserLocation } from './location.js';
import { createBrowserSecureStorage } from './secureStorage.js';
import { createBrowserStoreLookup } from './storeLookup.js';
import { createBrowserSystemShare } from './systemShare.js';

export function createBrowserServices() {
  // Each `?device=NAME` has its own storage, so two tabs can act as two devices.
  const deviceName = new URLSearchParams(window.location.search).get('device') ?? 'default';
  const fileStorage = createBrowserFileStorage(deviceName);
  const secureStorage = createBrowserSecureStorage(deviceName);

  const services = {
    airlineServer: createDevAirlineServer(secureStorage),
    billing: createDevBilling(secureStorage),
    bluetooth: createBrowserBluetooth(deviceName),
    calendar: createBrowserCalendar(),
    clipboard: createBrowserClipboard(),
    entitlementServer: createDevEntitlementServer(),
    crypto: createCrypto(() => browserCryptoModule),
    filePicker: createBrowserFilePicker(),
    fileStorage,
    deviceTimeZone: createDeviceTimeZone(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    liveActivity: createFakeLiveActivity(),
    location: createBrowserLocation(),
    logger: createLogger(fileStorage),
    // A device remembers the permission across restarts.
    notificationGateway: Object.assign(createFakeNotificationGateway(), { permission: 'granted' }),
    QrScannerView: BrowserQrScannerView,
    secureStorage,
    storeLookup: createBrowserStoreLookup(),
    systemShare: createBrowserSystemShare(),
  };

  // Screenshot scenarios and the browser console use this to put a stand-in into another state.
  window.previewServices = services;
  return services;
}
