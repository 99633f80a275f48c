import { HttpsError, onCall, onRequest } from 'firebase-functions/v2/https';
import { readAirlineEntitlement } from './readAirlineEntitlement.js';
import { recordTransaction } from './recordTransaction.js';

const MAX_ID_LENGTH = 64;
const MAX_TOKEN_LENGTH = 65_536;

function readString(data, fieldName, maxLength) {
  const value = data?.[fieldName];
  if (typeof value === 'string' && value.length > 0 && value.length <= maxLength) return value;
  throw new HttpsError(
    'invalid-argument',
    `${fieldName} must be a string of 1 to ${maxLength} characters`,
  );
}

// A proxy or a captive portal answers 403 too, so the app trusts only this verdict.
function rethrowWithVerdict(error) {
  if (error.code !== 'permission-denied') throw error;
  throw new HttpsError(error.code, error.message, { status: 'rejected' });
}

export function createEntitlementFunctions({ firestore, purchaseVerifier }) {
  const verifyAndRecord = async (signedTransaction) =>
    recordTransaction(firestore, await purchaseVerifier.verifyTransaction(signedTransaction));

  return {
    verifyPurchase: onCall(async ({ data }) =>
      verifyAndRecord(readString(data, 'signedTransaction', MAX_TOKEN_LENGTH)).catch(
        rethrowWithVerdict,
      ),
    ),

    // The token is a parameter because a callable's own authentication accepts only this project.
    getAirlineEntitlement: onCall(async ({ data }) =>
      readAirlineEntitlement(firestore, {
        projectId: readString(data, 'projectId', MAX_ID_LENGTH),
        airlineId: readString(data, 'airlineId', MAX_ID_LENGTH),
        idToken: readString(data, 'idToken', MAX_TOKEN_LENGTH),
      }),
    ),

    // Records a refund even when no device reports it.
    receiveAppStoreNotification: onRequest(async (request, response) => {
      try {
        const signedPayload = readString(request.body, 'signedPayload', MAX_TOKEN_LENGTH);
        const { data } = await purchaseVerifier.verifyNotification(signedPayload);
        if (data?.signedTransactionInfo) await verifyAndRecord(data.signedTransactionInfo);
        response.status(200).end();
      } catch (error) {
        if (!(error instanceof HttpsError)) throw error;
        response.status(error.httpErrorCode.status).json({ error });
      }
    }),
  };
}
