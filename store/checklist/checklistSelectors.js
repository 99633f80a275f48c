import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { findTrimTable, getCgStatus } from '../../domain/checklist/calculateTrim.js';
import { isAnswer, isCrewWork, isReset } from '../../domain/checklist/checklistEntries.js';
import { createKey, parseKey } from '../../domain/checklist/entryKeys.js';
import { selectCatalog } from '../handbook/handbookApi.js';
import { selectSelectedAircraft } from '../packages/packagesSlice.js';
import { selectDeviceId } from '../settings/settingsSlice.js';

/** Selector options that keep the previous array or object while its members are the same. */
const SHALLOW_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const selectChecklistEntries = (state) => state.checklist.entries;

export const selectEntry = (state, type, id) => selectChecklistEntries(state)[createKey(type, id)];

export const selectCrewWork = createSelector(
  [selectChecklistEntries],
  (entries) => Object.values(entries).filter(isCrewWork),
  SHALLOW_EQUAL_RESULT,
);

export const selectHasCrewWork = (state) => selectCrewWork(state).length > 0;

/** The entries of checks, Yes and No, each with its `itemId` and `documentId`, oldest first. */
export const selectAnswers = createSelector([selectCrewWork], (entries) =>
  entries
    .filter(isAnswer)
    .map((entry) => {
      const { id, documentId } = parseKey(entry.key);
      return { ...entry, itemId: id, documentId };
    })
    .sort((first, second) => first.enteredAt - second.enteredAt),
);

export const selectAnswersByItemId = createSelector([selectAnswers], (answers) =>
  Object.fromEntries(answers.map((answer) => [answer.itemId, answer])),
);

/** The documents that have an answer, in the order in which they were started. */
export const selectStartedIds = createSelector(
  [selectAnswers],
  (answers) => [...new Set(answers.map(({ documentId }) => documentId))],
  SHALLOW_EQUAL_RESULT,
);

export const selectReceivedKeys = (state) => state.checklist.receivedKeys;

export const selectReceivedCheckCount = createSelector(
  [selectAnswers, selectReceivedKeys],
  (answers, receivedKeys) => answers.filter(({ key }) => receivedKeys.includes(key)).length,
);

export const selectSectorStartedAt = (state) => selectEntry(state, 'nextSector')?.updatedAt;

export const selectOwnCgEntry = (state) => selectEntry(state, 'cg', selectDeviceId(state));

export const selectCgText = (state) => selectOwnCgEntry(state)?.value?.text ?? '';

/** The CG entry of each pilot, including one whose text has been cleared. */
export const selectCgEntries = createSelector(
  [selectChecklistEntries],
  (entries) =>
    Object.values(entries).filter(({ key, value }) => value && key.startsWith(createKey('cg'))),
  SHALLOW_EQUAL_RESULT,
);

/** `{ deviceId, text }` for the CG of each other pilot. */
export const selectOtherCgs = createSelector([selectCgEntries, selectDeviceId], (entries, ownId) =>
  entries
    .map(({ key, value }) => ({ deviceId: parseKey(key).id, text: value.text }))
    .filter(({ deviceId, text }) => deviceId !== ownId && text !== ''),
);

/** The selected aircraft's trim table; undefined without one, or until the catalog has loaded. */
export const selectTrimTable = (state) =>
  findTrimTable(selectCatalog(state)?.trimTables ?? [], selectSelectedAircraft(state)?.variant);

export const selectTrim = createSelector(
  [selectTrimTable, selectCgText, selectOtherCgs, selectCgEntries],
  (trimTable, cgText, otherCgs, cgEntries) => {
    const otherTexts = otherCgs.map(({ text }) => text);
    return { cgStatus: getCgStatus(trimTable, cgText, otherTexts), cgEntries };
  },
);

/** The catalog's summary of the document that an entry belongs to, if it has one. */
export const selectEntrySummary = (state, { key }) =>
  selectCatalog(state)?.documents.find(({ id }) => id === parseKey(key).documentId);

/** The title of the document that `entries` reset, unless they reset several or none. */
export function selectResetTitle(state, entries) {
  const resets = entries.filter(isReset);
  return resets.length === 1 ? selectEntrySummary(state, resets[0])?.title : undefined;
}
