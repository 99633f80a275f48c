import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/v2/https';
import { getLicenceDocument } from './entitlementDocuments.js';

// Verification uses Google's public keys, so it needs no credentials for `projectId`.
async function verifyIdToken(idToken, projectId) {
  const appName = `token-issuer-${projectId}`;
  const app =
    getApps().find(({ name }) => name === appName) ?? initializeApp({ projectId }, appName);
  try {
    return await getAuth(app).verifyIdToken(idToken);
  } catch ({ code }) {
    throw new HttpsError('unauthenticated', `idToken is invalid for "${projectId}": ${code}`);
  }
}

/**
 * Resolves to `{ id, status }`. `projectId` and `airlineId` only select the licence: `idToken`
 * must come from the project that the licence names and carry its `airlineId` claim.
 */
export async function readAirlineEntitlement(firestore, { projectId, airlineId, idToken }) {
  const snapshot = await getLicenceDocument(firestore, { projectId, airlineId }).get();
  if (!snapshot.exists) return { id: snapshot.id, status: 'none' };

  const licence = snapshot.data();
  const claims = await verifyIdToken(idToken, licence.projectId);
  if (claims.airlineId !== licence.airlineId) return { id: snapshot.id, status: 'none' };
  return { id: snapshot.id, status: licence.status };
}
