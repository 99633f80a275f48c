import { isSimultaneousEntry } from '../../domain/checklist/checklistEntries.js';
import { createKey, parseKey } from '../../domain/checklist/entryKeys.js';
import { noticeDismissed, noticeShown, selectNotice } from '../notices/noticeSlice.js';
import { getSharedTime } from '../pairing/pairingSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { createLocalEntries } from '../syncedState/createLocalEntries.js';
import {
  selectAnswers,
  selectCgText,
  selectChecklistEntries,
  selectIsItemChecked,
  selectSectionProgress,
} from './checklistSelectors.js';
import { checklistEntriesMerged } from './checklistSlice.js';

/** Stores `writes`, `[{ key, value }]`, and returns their entries. */
export const writeEntries = (writes) => (dispatch, getState) => {
  const entries = createLocalEntries(getState(), selectChecklistEntries(getState()), writes);
  dispatch(checklistEntriesMerged(entries));
  return entries;
};

/** Toggles the check of an action or a condition. */
export const toggleItem =
  (itemId) =>
  (dispatch, getState, { haptics }) => {
    const value = selectIsItemChecked(getState(), itemId) ? null : 'checked';
    dispatch(writeEntries([{ key: createKey('answer', itemId), value }]));
    haptics.playTick();
  };

/** Toggles an item unless that would undo what the other pilot has just done. */
export const requestItemToggle = (itemId) => (dispatch, getState) => {
  const state = getState();
  const entry = selectChecklistEntries(state)[createKey('answer', itemId)];
  if (isSimultaneousEntry(entry, selectDeviceId(state), getSharedTime(state))) return;
  dispatch(toggleItem(itemId));
};

/** Handles a tap on an item. A section with the trim calculator accepts checks only with a CG. */
export const pressItem = (section, itemId) => (dispatch, getState) => {
  const { needsCg } = selectSectionProgress(getState(), section);
  if (needsCg && !selectIsItemChecked(getState(), itemId)) {
    dispatch(noticeShown({ code: 'cgNeeded' }));
  } else {
    dispatch(requestItemToggle(itemId));
  }
};

export const setSectionExpanded = (sectionId, isExpanded) =>
  writeEntries([{ key: createKey('expansion', sectionId), value: isExpanded }]);

/** Sets the CG and unchecks `trimSectionIds`, whose checks confirmed the trim of the previous CG. */
export const enterCg =
  (text, trimSectionIds = []) =>
  (dispatch, getState) => {
    const state = getState();
    if (text === selectCgText(state)) return;
    if (selectNotice(state)?.code === 'cgNeeded') dispatch(noticeDismissed());
    const key = createKey('cg', selectDeviceId(state));
    const firstEnteredAt =
      selectChecklistEntries(state)[key]?.value?.firstEnteredAt ?? getSharedTime(state);
    const unchecks = selectAnswers(state)
      .filter((answer) => trimSectionIds.includes(parseKey(answer.key).documentId))
      .map((answer) => ({ key: answer.key, value: null }));
    dispatch(writeEntries([{ key, value: { text, firstEnteredAt } }, ...unchecks]));
  };
