import { createFunctions } from './createFunctions.js';
import { createAppStoreVerifier } from './entitlement/createAppStoreVerifier.js';

export const {
  getAirlineEntitlement,
  getPackageDownloadUrl,
  receiveAppStoreNotification,
  verifyPurchase,
} = createFunctions({
  purchaseVerifier: createAppStoreVerifier({
    rootCertificate: process.env.APPLE_ROOT_CERTIFICATE,
    appAppleId: Number(process.env.APP_APPLE_ID),
  }),
});
