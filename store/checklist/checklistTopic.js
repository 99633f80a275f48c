import {
  clearsOtherPilotsWork,
  isAnswer,
  isCrewWork,
  isReset,
  listClearedEntries,
} from '../../domain/checklist/checklistEntries.js';
import { decodeKey, encodeKey, isValidChecklistValue } from '../../domain/checklist/entryKeys.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { getSharedTime, selectActivePeer, selectPeerName } from '../pairing/pairingSlice.js';
import { selectChecklistEntries } from './checklistSelectors.js';
import { checklistEntriesMerged, snapshotReceived } from './checklistSlice.js';
import { showUndoNotice } from './resetThunks.js';

// Shorter than any turnaround, so that newer answers from the same peer are of this sector.
const SHORT_LINK_LOSS_MS = 10 * MINUTE_MS;

const recordSnapshot = (previousEntries) => (dispatch, getState) => {
  const state = getState();
  const peerId = selectActivePeer(state).deviceId;
  const newEntries = Object.values(selectChecklistEntries(state)).filter(
    (entry) => isCrewWork(entry) && !previousEntries[entry.key]?.value,
  );
  const isFromShortLinkLoss = ({ enteredAt }) =>
    peerId === state.checklist.syncedPeerId &&
    getSharedTime(state) - enteredAt < SHORT_LINK_LOSS_MS;
  const needsQuestion = !newEntries.filter(isAnswer).every(isFromShortLinkLoss);
  const receivedKeys = needsQuestion ? newEntries.map(({ key }) => key) : [];
  dispatch(snapshotReceived({ peerId, receivedKeys }));
};

const receiveEntries =
  (entries, { isSnapshot }) =>
  (dispatch, getState) => {
    const previousEntries = selectChecklistEntries(getState());
    const clearedEntries = listClearedEntries(previousEntries, entries);
    dispatch(checklistEntriesMerged(entries));
    if (isSnapshot) dispatch(recordSnapshot(previousEntries));

    // One item that the other pilot unchecks needs no notice.
    const minClearedCount = entries.some(isReset) && !isSnapshot ? 1 : 2;
    if (clearedEntries.filter(isCrewWork).length >= minClearedCount) {
      const peerName = selectPeerName(getState());
      dispatch(showUndoNotice({ code: 'checksResetByPeer', peerName }, clearedEntries));
    }
  };

export const checklistTopic = {
  selectEntries: selectChecklistEntries,
  isValidValue: isValidChecklistValue,
  receiveEntries,
  needsHandbook: true,
  encodeKey,
  decodeKey,
  needsReview: clearsOtherPilotsWork,
};
