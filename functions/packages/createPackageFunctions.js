import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { signUrl } from './signUrl.js';

const PACKAGE_ID_PATTERN = /^[a-z0-9-]{1,40}_[^/]{1,200}$/;

// `details` tells the app that this function refused, and not Google's front end before it.
const createRefusal = (code, reason, message) => new HttpsError(code, message, { reason });

export function createPackageFunctions({ firestore }) {
  const readDocument = async (collectionName, id) =>
    (await firestore.collection(collectionName).doc(id).get()).data();

  /** Takes `{ packageId }` and returns `{ url }`, signed for a member of the package's airline. */
  const getPackageDownloadUrl = onCall(async ({ auth, data }) => {
    if (!auth) throw createRefusal('unauthenticated', 'noLogin', 'The request has no ID token');
    const { airlineId } = auth.token;
    if (!airlineId) {
      throw createRefusal('permission-denied', 'noAirline', 'The user has no airlineId claim');
    }

    const packageId = data?.packageId;
    if (typeof packageId !== 'string' || !PACKAGE_ID_PATTERN.test(packageId)) {
      throw new HttpsError('invalid-argument', 'packageId must be "<airlineId>_<checksum>"');
    }

    // One reply for both cases hides which packages other airlines have.
    const listing = await readDocument('packages', packageId);
    if (listing?.airlineId !== airlineId) {
      throw createRefusal(
        'permission-denied',
        'notListed',
        `Airline "${airlineId}" has no such package`,
      );
    }

    const airline = await readDocument('airlines', airlineId);
    if (!airline?.signingKey) {
      throw new HttpsError('failed-precondition', `Airline "${airlineId}" has no signingKey`);
    }
    return { url: signUrl(listing.url, airline.signingKey, Date.now()) };
  });

  return { getPackageDownloadUrl };
}
