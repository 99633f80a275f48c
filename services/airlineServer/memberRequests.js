// Each function takes the result of `session.requireMember()` as its first argument.
import { collection, deleteDoc, doc, getDocs, query, setDoc, where } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { FailureError } from '../../domain/failure.js';
import { parseListings } from '../../domain/server/serverReplies.js';

async function listAirlineDocuments({ firestore, airlineId }, collectionName, ...filters) {
  const { docs } = await getDocs(
    query(collection(firestore, collectionName), where('airlineId', '==', airlineId), ...filters),
  );
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

function getOwnRecordReference({ firestore, userId }, id, ownerId) {
  if (ownerId !== userId) throw new FailureError('refused');
  return doc(firestore, 'versionRecords', id);
}

export const listPackages = async (member) =>
  parseListings(await listAirlineDocuments(member, 'packages'));

export async function getPackageDownloadUrl({ functions }, packageId) {
  const { data } = await httpsCallable(functions, 'getPackageDownloadUrl')({ packageId });
  return data.url;
}

export async function listVersionRecords(member) {
  const recordLists = await Promise.all([
    listAirlineDocuments(member, 'versionRecords', where('ownerId', '==', member.userId)),
    listAirlineDocuments(member, 'versionRecords', where('isPublished', '==', true)),
  ]);
  return recordLists.flat();
}

export function saveVersionRecord(member, record) {
  const { id, ownerId, name, installed, latest, storeId, notes, archived, updatedAt } = record;
  return setDoc(getOwnRecordReference(member, id, ownerId), {
    airlineId: member.airlineId,
    ownerId,
    isPublished: false,
    name,
    installed,
    latest,
    storeId,
    notes,
    archived,
    updatedAt,
  });
}

export const deleteVersionRecord = (member, id, ownerId) =>
  deleteDoc(getOwnRecordReference(member, id, ownerId));
