import { isSimultaneousEntry } from '../../domain/checklist/checklistEntries.js';
import { createKey } from '../../domain/checklist/entryKeys.js';
import { noticeDismissed, noticeShown, selectNotice } from '../notices/noticeSlice.js';
import { getSharedTime } from '../pairing/pairingSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { createLocalEntries } from '../syncedState/createSyncedSlice.js';
import {
  selectCgText,
  selectChecklistEntries,
  selectEntry,
  selectOwnCgEntry,
} from './checklistSelectors.js';
import { checklistEntriesMerged } from './checklistSlice.js';
import { selectProgress } from './progressSelectors.js';

/** Stores `writes`, `[{ key, value }]`, and returns their entries. */
export const writeEntries = (writes) => (dispatch, getState) => {
  const entries = createLocalEntries(getState(), selectChecklistEntries(getState()), writes);
  dispatch(checklistEntriesMerged(entries));
  return entries;
};

const writeEntry = (type, id, value) => writeEntries([{ key: createKey(type, id), value }]);

// When both pilots tap the same control, the second tap must not undo the first.
const isSimultaneousTap = (state, type, id) =>
  isSimultaneousEntry(selectEntry(state, type, id), selectDeviceId(state), getSharedTime(state));

export const setAnswer = (itemId, value) => writeEntry('answer', itemId, value);

/** Checks or unchecks `action`, shown in `document`. A check starts the action's timer. */
export const toggleAction =
  (document, { itemId, timerSeconds }) =>
  (dispatch, getState, { haptics }) => {
    const state = getState();
    if (isSimultaneousTap(state, 'answer', itemId)) return;
    const { cgProblem, statusByItemId } = selectProgress(state, document);
    const isChecking = statusByItemId.get(itemId) !== 'checked';
    if (isChecking && cgProblem) {
      dispatch(noticeShown({ code: 'cgNeeded', cgProblem }));
      return;
    }

    const writes = [{ key: createKey('answer', itemId), value: isChecking ? 'checked' : null }];
    if (isChecking && timerSeconds) {
      const timer = { startedAt: getSharedTime(state), acknowledgedAt: 0 };
      writes.push({ key: createKey('timer', itemId), value: timer });
    }
    dispatch(writeEntries(writes));
    haptics.playTick();
  };

/** Answers a condition, shown in `document`, with "yes" or "no". The same answer again removes it. */
export const answerCondition =
  (document, { itemId, text }, value) =>
  (dispatch, getState, { haptics }) => {
    const storedValue = selectEntry(getState(), 'answer', itemId)?.value;
    const status = selectProgress(getState(), document).statusByItemId.get(itemId);
    // A check in the branch can have outranked the stored answer.
    const previousValue = storedValue === status ? storedValue : null;
    if (value === previousValue && isSimultaneousTap(getState(), 'answer', itemId)) return;
    dispatch(setAnswer(itemId, value === previousValue ? null : value));
    haptics.playTick();

    // A No takes a condition around deferred items out of the checklist, with its buttons.
    if (!selectProgress(getState(), document).statusByItemId.has(itemId)) {
      const undoAction = setAnswer(itemId, previousValue);
      dispatch(noticeShown({ code: 'deferredItemsRemoved', conditionText: text, undoAction }));
    }
  };

export const acknowledgeTimer = (itemId) => (dispatch, getState) => {
  const { startedAt } = selectEntry(getState(), 'timer', itemId).value;
  dispatch(writeEntry('timer', itemId, { startedAt, acknowledgedAt: getSharedTime(getState()) }));
};

export const stopStepTimer = (itemId) => (dispatch, getState) => {
  const undoAction = writeEntry('timer', itemId, selectEntry(getState(), 'timer', itemId).value);
  dispatch(writeEntry('timer', itemId, null));
  dispatch(noticeShown({ code: 'stepTimerStopped', undoAction }));
};

export const setSectionExpanded = (sectionId, isExpanded) =>
  writeEntry('expansion', sectionId, isExpanded);

/** Handles a tap on a section's header. */
export const requestSectionExpanded = (sectionId, isExpanded) => (dispatch, getState) => {
  if (isSimultaneousTap(getState(), 'expansion', sectionId)) return;
  dispatch(setSectionExpanded(sectionId, isExpanded));
};

export const confirmSameFlight = () =>
  writeEntries([{ key: createKey('sameFlight'), value: true }]);

export const enterCg = (text) => (dispatch, getState) => {
  const state = getState();
  if (text === selectCgText(state)) return;
  if (selectNotice(state)?.code === 'cgNeeded') dispatch(noticeDismissed());
  const previousEntry = selectOwnCgEntry(state);
  const firstEnteredAt = previousEntry?.value
    ? (previousEntry.value.firstEnteredAt ?? previousEntry.enteredAt)
    : null;
  dispatch(writeEntry('cg', selectDeviceId(state), { text, firstEnteredAt }));
};

/** Removes the CG of a device that cannot correct it, because it has no link. */
export const discardCg = (deviceId) => writeEntry('cg', deviceId, null);
