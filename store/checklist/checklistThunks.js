import { createStamp } from '../../domain/sync/lastWriteWins.js';
import { getSharedTime } from '../peers/peersSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { selectCgText, selectIsItemChecked } from './checklistSelectors.js';
import { cgTextChanged, checklistChanged } from './checklistSlice.js';

const recordChange = (change) => (dispatch, getState) => {
  const { latestUpdatedAt } = getState().checklist;
  const stamp = createStamp(selectDeviceId(getState()), getSharedTime(getState()), latestUpdatedAt);
  dispatch(checklistChanged({ ...change, ...stamp }));
};

/** Toggles an action's check or a condition's "Does not apply" mark. */
export const toggleItem =
  (sectionId, itemId) =>
  (dispatch, getState, { haptics }) => {
    const checked = !selectIsItemChecked(getState(), itemId);
    dispatch(recordChange({ type: 'item', sectionId, itemId, checked }));
    haptics.playTick();
  };

export const setSectionExpanded = (sectionId, expanded) =>
  recordChange({ type: 'expansion', sectionId, expanded });

export const resetSection = (sectionId) => recordChange({ type: 'sectionReset', sectionId });

export const startNextSector = () => recordChange({ type: 'fullReset' });

/** Sets the CG and unchecks `trimSectionIds`, whose checks confirmed the trim of the previous CG. */
export const enterCg = (cgText, trimSectionIds) => (dispatch, getState) => {
  if (cgText === selectCgText(getState())) return;
  dispatch(cgTextChanged({ cgText, now: getSharedTime(getState()) }));
  // Also without local checks, since the paired device may hold one that has not arrived.
  trimSectionIds.forEach((sectionId) => dispatch(resetSection(sectionId)));
};
