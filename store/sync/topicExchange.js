import { FailureError } from '../../domain/failure.js';
import { isFutureEntry } from '../../domain/sync/clockSkew.js';
import { decodeEntry, encodeEntry } from '../../domain/sync/entryEncoding.js';
import { createEntrySchema, isNewer, mergeEntries } from '../../domain/sync/lastWriteWins.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { splitIntoBatches } from '../../peer/link/messages.js';
import { getSharedTime } from '../pairing/pairingSlice.js';

// The two devices measure the shared time with an error of one message's transfer time.
const SHARED_TIME_TOLERANCE_MS = 2 * MINUTE_MS;

const keepKey = (key) => key;

/** Exchanges the entries of one row of SYNC_TOPICS: first a snapshot of all, then each new one. */
export function createTopicExchange(
  name,
  topic,
  { session, store, localId, remoteId, documentIds },
) {
  const { encodeKey = keepKey, decodeKey = keepKey } = topic;
  const entrySchema = createEntrySchema(topic.isValidValue);
  let peerEntries = {};
  let heldEntries = [];

  const getLocalEntries = () => topic.selectEntries(store.getState());
  const needsReview = (entry) => topic.needsReview?.(getLocalEntries(), entry);

  function parseEntry([encodedKey, ...fields]) {
    const key = decodeKey(String(encodedKey), documentIds);
    const entry = decodeEntry([key, ...fields], [remoteId, localId]);
    entrySchema.validateSync(entry, { strict: true });
    if (isFutureEntry(entry, getSharedTime(store.getState()) + SHARED_TIME_TOLERANCE_MS)) {
      throw new FailureError('futureEntry');
    }
    return entry;
  }

  function releaseReviewedEntries() {
    const releasedEntries = heldEntries.filter((entry) => !needsReview(entry));
    if (releasedEntries.length === 0) return;
    heldEntries = heldEntries.filter(needsReview);
    store.dispatch(topic.receiveEntries(releasedEntries, { isSnapshot: false }));
  }

  return {
    getHeldEntries: () => heldEntries,

    /** Sends the entries that the peer is not known to have. */
    sendNewEntries() {
      releaseReviewedEntries();
      const newEntries = Object.values(getLocalEntries()).filter((entry) =>
        isNewer(entry, peerEntries[entry.key]),
      );
      peerEntries = mergeEntries(peerEntries, newEntries);
      const encodedEntries = newEntries
        .map((entry) => ({ ...entry, key: encodeKey(entry.key, documentIds) }))
        .filter(({ key }) => key)
        .map((entry) => encodeEntry(entry, [localId, remoteId]));
      for (const entries of splitIntoBatches(encodedEntries)) {
        session.sendMessage({ type: 'entries', topic: name, entries });
      }
    },

    /** Throws, and changes nothing, when one of `encodedEntries` is invalid. */
    receiveEntries(encodedEntries, { isSnapshot }) {
      const entries = encodedEntries.map(parseEntry);
      peerEntries = mergeEntries(peerEntries, entries);
      if (isSnapshot) heldEntries = entries.filter(needsReview);
      const acceptedEntries = entries.filter((entry) => !heldEntries.includes(entry));
      store.dispatch(topic.receiveEntries(acceptedEntries, { isSnapshot }));
    },
  };
}
