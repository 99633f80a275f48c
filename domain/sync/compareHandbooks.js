// A handbook is `{ aircraftType, qrhVersion, msn, contentHash }`, or null without an aircraft.
import { isSameMsn } from '../qrh/applicability.js';

/** Names the first difference that forbids checklist sync, or returns null when there is none. */
export function findHandbookDifference(local, remote) {
  if (!local || !remote) return 'missingHandbook';
  if (local.aircraftType !== remote.aircraftType) return 'aircraftType';
  if (local.qrhVersion !== remote.qrhVersion) return 'qrhVersion';
  if (!isSameMsn(local.msn, remote.msn)) return 'msn';
  if (local.contentHash !== remote.contentHash) return 'contentHash';
  return null;
}
