import { HttpsError } from 'firebase-functions/v2/https';
import { getPurchaseDocument } from './entitlementDocuments.js';

const HOLDOVER_PRODUCT_ID = 'app.crosscheck.qrh.holdover';

// A signature stays valid after a refund, so the App Store's dates decide the status and the
// order of arrival does not. Only a transaction signed after the revocation reverses it.
function mergeTransaction({ signedDate, revocationDate }, storedEntitlement) {
  const confirmedAt = Math.max(
    storedEntitlement?.confirmedAt ?? 0,
    revocationDate ? 0 : signedDate,
  );
  const revokedAt = Math.max(storedEntitlement?.revokedAt ?? 0, revocationDate ?? 0);
  return { status: confirmedAt > revokedAt ? 'active' : 'revoked', confirmedAt, revokedAt };
}

/** Writes the entitlement of a verified App Store `transaction`. Resolves to `{ id, status }`. */
export async function recordTransaction(firestore, transaction) {
  if (transaction.productId !== HOLDOVER_PRODUCT_ID) {
    throw new HttpsError(
      'permission-denied',
      `productId is "${transaction.productId}", expected "${HOLDOVER_PRODUCT_ID}"`,
    );
  }

  const purchaseDocument = getPurchaseDocument(firestore, transaction);
  return firestore.runTransaction(async (firestoreTransaction) => {
    const snapshot = await firestoreTransaction.get(purchaseDocument);
    const entitlement = mergeTransaction(transaction, snapshot.data());
    firestoreTransaction.set(purchaseDocument, entitlement);
    return { id: purchaseDocument.id, status: entitlement.status };
  });
}
