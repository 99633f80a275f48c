import { isSimultaneousCheck } from '../../domain/checklist/checklistChanges.js';
import { createStamp } from '../../domain/sync/lastWriteWins.js';
import { noticeDismissed, noticeShown, selectNotice } from '../notices/noticeSlice.js';
import { getSharedTime } from '../peers/peersSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import {
  selectCgText,
  selectChecklistChanges,
  selectIsItemChecked,
  selectSectionProgress,
} from './checklistSelectors.js';
import { cgTextChanged, checklistChanged } from './checklistSlice.js';

const recordChange = (change) => (dispatch, getState) => {
  const { latestUpdatedAt } = getState().checklist;
  const stamp = createStamp(selectDeviceId(getState()), getSharedTime(getState()), latestUpdatedAt);
  dispatch(checklistChanged({ ...change, ...stamp }));
};

/** Toggles the check of an action or a condition. */
export const toggleItem =
  (sectionId, itemId) =>
  (dispatch, getState, { haptics }) => {
    const checked = !selectIsItemChecked(getState(), itemId);
    dispatch(recordChange({ type: 'item', sectionId, itemId, checked }));
    haptics.playTick();
  };

/** Toggles an item unless that would undo the check which the other pilot has just made. */
export const requestItemToggle = (sectionId, itemId) => (dispatch, getState) => {
  const state = getState();
  const item = selectChecklistChanges(state).items[itemId];
  if (isSimultaneousCheck(item, selectDeviceId(state), getSharedTime(state))) return;
  dispatch(toggleItem(sectionId, itemId));
};

/** Handles a tap on an item. A section with the trim calculator accepts checks only with a CG. */
export const pressItem = (section, itemId) => (dispatch, getState) => {
  const { needsCg } = selectSectionProgress(getState(), section);
  if (needsCg && !selectIsItemChecked(getState(), itemId)) {
    dispatch(noticeShown({ code: 'cgNeeded' }));
  } else {
    dispatch(requestItemToggle(section.id, itemId));
  }
};

export const setSectionExpanded = (sectionId, expanded) =>
  recordChange({ type: 'expansion', sectionId, expanded });

export const resetSection = (sectionId) => recordChange({ type: 'sectionReset', sectionId });

export const startNextSector = () => recordChange({ type: 'fullReset' });

/** Sets the CG and unchecks `trimSectionIds`, whose checks confirmed the trim of the previous CG. */
export const enterCg = (cgText, trimSectionIds) => (dispatch, getState) => {
  if (cgText === selectCgText(getState())) return;
  if (selectNotice(getState())?.code === 'cgNeeded') dispatch(noticeDismissed());
  dispatch(cgTextChanged({ cgText, now: getSharedTime(getState()) }));
  // Also without local checks, since the paired device may hold one that has not arrived.
  trimSectionIds.forEach((sectionId) => dispatch(resetSection(sectionId)));
};
