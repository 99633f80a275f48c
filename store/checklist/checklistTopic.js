import {
  clearsOtherPilotsWork,
  isAnswer,
  isCrewWork,
  isReset,
  listClearedEntries,
} from '../../domain/checklist/checklistEntries.js';
import {
  decodeKey,
  encodeKey,
  isValidChecklistValue,
  parseKey,
} from '../../domain/checklist/entryKeys.js';
import { isNewer } from '../../domain/sync/lastWriteWins.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { getSharedTime, selectActivePeer, selectPeerName } from '../pairing/pairingSlice.js';
import {
  selectChecklistEntries,
  selectEntrySummary,
  selectResetTitle,
} from './checklistSelectors.js';
import { checklistEntriesMerged, snapshotReceived } from './checklistSlice.js';
import { setAnswer } from './checklistThunks.js';
import { showResetNotice } from './resetThunks.js';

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

// A No removes steps and deferred items, possibly from a screen that this pilot is not looking at.
const reportOverruledYes = (previousEntries) => (dispatch, getState) => {
  const state = getState();
  const entry = Object.values(previousEntries).find(
    ({ key, value }) => value === 'yes' && selectChecklistEntries(state)[key]?.value === 'no',
  );
  if (!entry) return;
  dispatch(
    noticeShown({
      code: 'answerChangedByPeer',
      peerName: selectPeerName(state),
      title: selectEntrySummary(state, entry)?.title,
      undoAction: setAnswer(parseKey(entry.key).id, 'yes'),
    }),
  );
};

const receiveEntries =
  (entries, { isSnapshot }) =>
  (dispatch, getState) => {
    const previousEntries = selectChecklistEntries(getState());
    const clearedEntries = listClearedEntries(previousEntries, entries);
    dispatch(checklistEntriesMerged(entries));
    if (isSnapshot) dispatch(recordSnapshot(previousEntries));
    dispatch(reportOverruledYes(previousEntries));

    // One item that the other pilot unchecks needs no notice.
    const minClearedCount = entries.some(isReset) && !isSnapshot ? 1 : 2;
    if (clearedEntries.filter(isCrewWork).length >= minClearedCount) {
      const peerName = selectPeerName(getState());
      const newEntries = entries.filter((entry) => isNewer(entry, previousEntries[entry.key]));
      const title = selectResetTitle(getState(), newEntries);
      dispatch(showResetNotice({ code: 'checksResetByPeer', peerName, title }, clearedEntries));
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
