// `packages` holds the current and the upcoming revisions, which devices read. The others are in
// `supersededPackages`, from where a withdrawal brings the previous one back.
import { getSchedule } from '../../domain/revisions/revisionSchedule.js';
import { parseListings } from '../../domain/server/serverReplies.js';

const COLLECTION_NAMES = ['packages', 'supersededPackages'];

/**
 * Resolves to `{ revisions, warnings }`: the airline's valid documents, each with its `id`, and a
 * line for each malformed one.
 */
export async function readRevisions(firestore, airlineId, transaction) {
  const snapshots = await Promise.all(
    COLLECTION_NAMES.map((collectionName) => {
      const query = firestore.collection(collectionName).where('airlineId', '==', airlineId);
      return transaction ? transaction.get(query) : query.get();
    }),
  );
  const documents = snapshots.flatMap(({ docs }) =>
    docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id })),
  );
  const { listings, invalidListings } = parseListings(documents);

  return {
    revisions: listings.map((listing) => ({
      ...documents.find(({ id }) => id === listing.id),
      ...listing,
    })),
    warnings: invalidListings.map(
      ({ id, fieldName }) =>
        `Warning: packages/${id} has no valid ${fieldName}. Correct or delete it in the Firebase console.`,
    ),
  };
}

/**
 * Replaces the revisions of `aircraftType` with `editRevisions(revisions)` in one transaction.
 * Resolves to their schedule.
 */
export function updateRevisions(firestore, { airlineId, aircraftType }, editRevisions) {
  return firestore.runTransaction(async (transaction) => {
    const { revisions } = await readRevisions(firestore, airlineId, transaction);
    const previousRevisions = revisions.filter((entry) => entry.aircraftType === aircraftType);
    const editedRevisions = editRevisions(previousRevisions);
    const schedule = getSchedule(editedRevisions, aircraftType, Date.now());
    const listedIds = [schedule.current, ...schedule.upcoming].map((revision) => revision?.id);
    const fieldsById = new Map(editedRevisions.map(({ id, ...fields }) => [id, fields]));

    for (const id of new Set([...previousRevisions, ...editedRevisions].map((entry) => entry.id))) {
      const targetName = listedIds.includes(id) ? 'packages' : 'supersededPackages';
      for (const collectionName of COLLECTION_NAMES) {
        const reference = firestore.collection(collectionName).doc(id);
        const fields = collectionName === targetName && fieldsById.get(id);
        if (fields) transaction.set(reference, fields);
        else transaction.delete(reference);
      }
    }
    return schedule;
  });
}

export const formatSchedule = ({ current, upcoming }) =>
  [
    `  Now:             ${current ? `QRH ${current.qrhVersion}` : 'no revision'}`,
    ...upcoming.map(
      ({ effectiveDate, qrhVersion }) => `  From ${effectiveDate}: QRH ${qrhVersion}`,
    ),
  ].join('\n');
