import { altitudeTopic } from '../altitude/altitudeSlice.js';
import { coldCorrectionTopic } from '../altitude/coldCorrectionSlice.js';
import { checklistTopic } from '../checklist/checklistTopic.js';
import { openProcedureTopic } from '../procedures/openProcedureSlice.js';

/**
 * Every state that paired devices share, by name. createSyncedSlice returns a complete row. Adding
 * or changing a row after a release needs a new PROTOCOL_VERSION.
 *
 * - `selectEntries(state)` returns the last-write-wins entries by key.
 * - `isValidValue(key, value)` checks a received entry.
 * - `receiveEntries(entries, { isSnapshot })` returns the action that merges them.
 * - `needsHandbook` pauses the topic while the devices have different handbooks.
 * - `encodeKey(key, documentIds)` and `decodeKey` shorten keys in transit.
 * - `needsReview(entries, entry)` holds an entry made without a link until the user has answered.
 */
export const SYNC_TOPICS = {
  checklist: checklistTopic,
  openProcedure: openProcedureTopic,
  altitude: altitudeTopic,
  coldCorrection: coldCorrectionTopic,
};
