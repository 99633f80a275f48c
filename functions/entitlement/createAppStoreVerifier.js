import {
  Environment,
  SignedDataVerifier,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { HttpsError } from 'firebase-functions/v2/https';

const BUNDLE_ID = 'app.crosscheck.qrh';
const ENABLE_ONLINE_CHECKS = false;

// App Review and TestFlight buy in SANDBOX. The library checks no signature in other environments.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/**
 * Decodes data that the App Store signed for this app, and rejects any other data with
 * "permission-denied". `rootCertificate` is the trusted root in base64 DER.
 */
export function createAppStoreVerifier({ rootCertificate, appAppleId }) {
  async function verifyInAnyEnvironment(verifyAndDecode) {
    if (!rootCertificate || !appAppleId) {
      throw new HttpsError('failed-precondition', 'rootCertificate and appAppleId must be set');
    }
    const roots = [Buffer.from(rootCertificate, 'base64')];
    const verifiers = ENVIRONMENTS.map(
      (environment) =>
        new SignedDataVerifier(roots, ENABLE_ONLINE_CHECKS, environment, BUNDLE_ID, appAppleId),
    );

    try {
      return await Promise.any(verifiers.map(verifyAndDecode));
    } catch ({ errors }) {
      const statuses = errors.map(({ status }) => VerificationStatus[status]).join(', ');
      throw new HttpsError('permission-denied', `App Store verification failed: ${statuses}`);
    }
  }

  return {
    verifyTransaction: (signedTransaction) =>
      verifyInAnyEnvironment((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction)),
    verifyNotification: (signedPayload) =>
      verifyInAnyEnvironment((verifier) => verifier.verifyAndDecodeNotification(signedPayload)),
  };
}
