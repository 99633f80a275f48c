import { createAirlineServer } from './airlineServer/createAirlineServer.js';
import { createFirebaseClient } from './airlineServer/createFirebaseClient.js';
import { fetchServerConfig } from './airlineServer/fetchServerConfig.js';
import { createBilling } from './billing.js';
import { createBluetooth } from './bluetooth/createBluetooth.js';
import { createCalendar } from './calendar.js';
import { createClipboard } from './clipboard.js';
import { createCrypto } from './crypto.js';
import { createDeviceTimeZone } from './deviceTimeZone.js';
import { createEntitlementServer } from './entitlementServer.js';
import { createFilePicker } from './filePicker.js';
import { createFileStorage } from './fileStorage.js';
import { createHaptics } from './haptics.js';
import { createKeepAwake } from './keepAwake.js';
import { createLiveActivity } from './liveActivity/createLiveActivity.js';
import { createLocation } from './location.js';
import { createLogger } from './logger.js';
import { createNotificationGateway } from './notificationGateway.js';
import { QrScannerView } from './QrScannerView.js';
import { QuickCrypto } from './quickCrypto.js';
import { createSecureStorage } from './secureStorage.js';
import { createStoreLookup } from './storeLookup.js';
import { createSystemShare } from './systemShare.js';

const LAUNCH_DURATION_MS = 2000;

export function createServices() {
  const deviceTimeZone = createDeviceTimeZone();
  const fileStorage = createFileStorage();
  const logger = createLogger(fileStorage);
  const secureStorage = createSecureStorage();
  // The first use of Firebase evaluates it, which must not delay the first screen.
  const launchDelay = new Promise((resolve) => setTimeout(resolve, LAUNCH_DURATION_MS));

  return {
    airlineServer: createAirlineServer({
      fetchServerConfig,
      async createFirebaseClient(firebaseConfig, appName) {
        await launchDelay;
        return createFirebaseClient(firebaseConfig, { appName, secureStorage });
      },
    }),
    entitlementServer: createEntitlementServer({
      projectId: process.env.EXPO_PUBLIC_PUBLISHER_PROJECT_ID,
      launchDelay,
    }),
    calendar: createCalendar(deviceTimeZone),
    clipboard: createClipboard(),
    crypto: createCrypto(() => QuickCrypto),
    filePicker: createFilePicker(),
    fileStorage,
    deviceTimeZone,
    haptics: createHaptics(),
    keepAwake: createKeepAwake(logger),
    billing: createBilling(),
    bluetooth: createBluetooth(logger),
    liveActivity: createLiveActivity(logger),
    location: createLocation(),
    logger,
    notificationGateway: createNotificationGateway(logger),
    storeLookup: createStoreLookup(),
    systemShare: createSystemShare(),
    QrScannerView,
    secureStorage,
  };
}
