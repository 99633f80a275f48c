// A reset is never withdrawn. Its undo writes the cleared entries again, so it syncs like any edit.
import {
  countCrewWork,
  isCrewWork,
  listClearedEntries,
  listAnswersAfterResets,
} from '../../domain/checklist/checklistEntries.js';
import { listDeferredItemIds } from '../../domain/checklist/deferredItems.js';
import { listItems } from '../../domain/checklist/documentItems.js';
import { createKey } from '../../domain/checklist/entryKeys.js';
import { mergeEntries } from '../../domain/sync/lastWriteWins.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { selectSelectedAircraft } from '../packages/packagesSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';
import { createLocalEntries } from '../syncedState/createSyncedSlice.js';
import {
  selectAnswersByItemId,
  selectChecklistEntries,
  selectEntrySummary,
  selectReceivedKeys,
} from './checklistSelectors.js';
import { checklistEntriesMerged } from './checklistSlice.js';
import { writeEntries } from './checklistThunks.js';
import { selectDeferredGroupsById, selectStartedDocuments } from './progressSelectors.js';

const restoreEntries = (clearedEntries, aircraft) => (dispatch, getState) => {
  if (selectSelectedAircraft(getState()) !== aircraft) return;
  const entries = selectChecklistEntries(getState());
  const isStillCleared = ({ key }) => (entries[key]?.value ?? null) === null;
  dispatch(writeEntries(clearedEntries.filter(isStillCleared)));
};

export const showResetNotice = (notice, clearedEntries) => (dispatch, getState) => {
  const undoAction = restoreEntries(clearedEntries, selectSelectedAircraft(getState()));
  dispatch(noticeShown({ ...notice, ...countCrewWork(clearedEntries), undoAction }));
};

const writeWithUndo = (writes) => (dispatch, getState) => {
  const previousEntries = selectChecklistEntries(getState());
  const clearedEntries = listClearedEntries(previousEntries, dispatch(writeEntries(writes)));
  if (clearedEntries.some(isCrewWork)) {
    dispatch(showResetNotice({ code: 'checksReset' }, clearedEntries));
  }
};

/** Also unchecks the deferred items of a checklist, which belong to their procedures. */
export const resetDocument = (documentId) => (dispatch, getState) => {
  const state = getState();
  const deferredIds = selectStartedDocuments(state).flatMap(listDeferredItemIds);
  const unchecks = listItems(selectDeferredGroupsById(state)?.[documentId] ?? [])
    .filter(({ itemId }) => deferredIds.includes(itemId) && selectAnswersByItemId(state)[itemId])
    .map(({ itemId }) => ({ key: createKey('answer', itemId), value: null }));
  dispatch(writeWithUndo([{ key: createKey('reset', documentId), value: true }, ...unchecks]));
};

export const startNextSector = () => writeWithUndo([{ key: createKey('nextSector'), value: true }]);

export const resetReceivedChecks = () => (dispatch, getState) =>
  dispatch(writeWithUndo(selectReceivedKeys(getState()).map((key) => ({ key, value: null }))));

// A late Parking checklist must not pass for the next sector's. A later procedure can be in progress.
const selectChecksAfterResets = (state, resets) =>
  listAnswersAfterResets(selectChecklistEntries(state), resets, selectDeviceId(state)).filter(
    (entry) => selectEntrySummary(state, entry)?.tab === 'CKL',
  );

/** The entries that acceptResets clears. */
export const selectEntriesToClear = (state, resets) => [
  ...listClearedEntries(selectChecklistEntries(state), resets),
  ...selectChecksAfterResets(state, resets),
];

/** Applies `resets`, which the paired device made without a link. */
export const acceptResets = (resets) => (dispatch, getState) => {
  const state = getState();
  const unchecks = selectChecksAfterResets(state, resets).map(({ key }) => ({ key, value: null }));
  const entries = mergeEntries(selectChecklistEntries(state), resets);
  dispatch(checklistEntriesMerged([...resets, ...createLocalEntries(state, entries, unchecks)]));
  dispatch(showResetNotice({ code: 'checksReset' }, selectEntriesToClear(state, resets)));
};

/** Keeps, on both devices, what `resets` would clear on this one. */
export const declineResets = (resets) => (dispatch, getState) => {
  const entries = selectChecklistEntries(getState());
  const clearedEntries = listClearedEntries(entries, resets);
  const keptEntries = createLocalEntries(getState(), mergeEntries(entries, resets), clearedEntries);
  dispatch(checklistEntriesMerged([...resets, ...keptEntries]));
};
