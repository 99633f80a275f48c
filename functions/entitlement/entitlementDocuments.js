const getDocument = (firestore, idParts) =>
  firestore.collection('entitlements').doc(idParts.map(encodeURIComponent).join(':'));

export const getPurchaseDocument = (firestore, { environment, originalTransactionId }) =>
  getDocument(firestore, ['purchase', environment, originalTransactionId]);

/** Any Firebase project can issue any `airlineId` claim, so a licence is keyed by both. */
export const getLicenceDocument = (firestore, { projectId, airlineId }) =>
  getDocument(firestore, ['airline', projectId, airlineId]);
