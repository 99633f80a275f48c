import { createFakeAirlineServer } from './airlineServer.js';
import { createFakeBilling } from './billing.js';
import { createFakeBluetooth } from './bluetooth.js';
import { createFakeCalendar } from './calendar.js';
import { createFakeClipboard } from './clipboard.js';
import { createNodeCrypto } from './crypto.js';
import { createFakeDeviceTimeZone } from './deviceTimeZone.js';
import { createFakeEntitlementServer } from './entitlementServer.js';
import { createFakeFilePicker } from './filePicker.js';
import { createFakeFileStorage } from './fileStorage.js';
import { createFakeHaptics } from './haptics.js';
import { createFakeKeepAwake } from './keepAwake.js';
import { createFakeLiveActivity } from './liveActivity.js';
import { createFakeLocation } from './location.js';
import { createFakeLogger } from './logger.js';
import { createFakeNotificationGateway } from './notificationGateway.js';
import { createFakeQrScannerView } from './qrScannerView.js';
import { createFakeSecureStorage } from './secureStorage.js';
import { createFakeStoreLookup } from './storeLookup.js';
import { createFakeSystemShare } from './systemShare.js';

export function createFakeServices(overrides) {
  return {
    calendar: createFakeCalendar(),
    clipboard: createFakeClipboard(),
    crypto: createNodeCrypto(),
    filePicker: createFakeFilePicker(),
    fileStorage: createFakeFileStorage(),
    deviceTimeZone: createFakeDeviceTimeZone(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    billing: createFakeBilling(),
    bluetooth: createFakeBluetooth(),
    liveActivity: createFakeLiveActivity(),
    location: createFakeLocation(),
    logger: createFakeLogger(),
    notificationGateway: createFakeNotificationGateway(),
    storeLookup: createFakeStoreLookup(),
    airlineServer: createFakeAirlineServer(),
    entitlementServer: createFakeEntitlementServer(),
    QrScannerView: createFakeQrScannerView(),
    secureStorage: createFakeSecureStorage(),
    systemShare: createFakeSystemShare(),
    ...overrides,
  };
}
