// Each function takes the result of `session.requireMember()` as its first argument.
import {
  collection,
  doc,
  getDocs,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { FailureError } from '../../domain/failure.js';
import { rethrowDownloadUrlError } from './serverErrors.js';

// The caller repeats a failed change at its next sync.
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

async function listAirlineDocuments({ client, airlineId }, collectionName, ...filters) {
  const documents = collection(client.firestore, collectionName);
  const { docs } = await getDocs(query(documents, where('airlineId', '==', airlineId), ...filters));
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

export const listPackages = (member) => listAirlineDocuments(member, 'packages');

export async function getPackageDownloadUrl({ client }, packageId) {
  const callFunction = httpsCallable(client.functions, 'getPackageDownloadUrl');
  const { data } = await callFunction({ packageId }).catch(rethrowDownloadUrlError);
  return data.url;
}

export const saveDeviceReport = ({ client, airlineId, userId }, report) =>
  setDoc(doc(client.firestore, 'deviceReports', `${userId}_${report.deviceId}`), {
    ...report,
    airlineId,
    ownerId: userId,
    reportedAt: serverTimestamp(),
  });

export async function listVersionRecords(member) {
  const recordLists = await Promise.all([
    listAirlineDocuments(member, 'versionRecords', where('ownerId', '==', member.userId)),
    listAirlineDocuments(member, 'versionRecords', where('isPublished', '==', true)),
  ]);
  return recordLists.flat();
}

export function changeVersionRecord({ client: { firestore }, userId }, id, ownerId, resolveWrite) {
  if (ownerId !== userId) throw new FailureError('refused');
  const recordReference = doc(firestore, 'versionRecords', id);
  const deletionReference = doc(firestore, 'users', userId, 'deletedVersionRecords', id);

  async function changeRecord(transaction) {
    const [recordSnapshot, deletionSnapshot] = await Promise.all([
      transaction.get(recordReference),
      transaction.get(deletionReference),
    ]);
    const write = resolveWrite({
      document: recordSnapshot.exists() ? { ...recordSnapshot.data(), id } : null,
      deletedAt: deletionSnapshot.get('deletedAt') ?? null,
    });
    if (write.fields) {
      const { id: _id, ...fields } = write.fields;
      transaction.set(recordReference, fields, { merge: true });
    } else if (write.deletedAt) {
      transaction.delete(recordReference).set(deletionReference, { deletedAt: write.deletedAt });
    }
    return write;
  }

  return runTransaction(firestore, changeRecord, TRANSACTION_OPTIONS);
}
