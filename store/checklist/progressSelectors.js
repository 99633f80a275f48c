import { createSelector } from '@reduxjs/toolkit';
import { calculateProgress } from '../../domain/checklist/calculateProgress.js';
import { listDeferredGroups } from '../../domain/checklist/deferredItems.js';
import { isChecklist, isProcedure } from '../../domain/checklist/documentItems.js';
import { createKey } from '../../domain/checklist/entryKeys.js';
import { listTimers } from '../../domain/checklist/stepTimers.js';
import { selectCatalog } from '../handbook/handbookApi.js';
import { selectClockLeadMs } from '../pairing/pairingSlice.js';
import {
  selectAnswersByItemId,
  selectChecklistEntries,
  selectEntry,
  selectStartedIds,
  selectTrim,
  SHALLOW_RESULT,
} from './checklistSelectors.js';
import { selectDocumentsById } from './startedDocumentsSlice.js';

// A check recomputes these results, and an equal one must not render its rows again.
const EQUAL_JSON_RESULT = {
  memoizeOptions: {
    resultEqualityCheck: (first, second) => JSON.stringify(first) === JSON.stringify(second),
  },
};

/** The started documents that have been loaded. */
export const selectStartedDocuments = createSelector(
  [selectStartedIds, selectDocumentsById],
  (documentIds, documentsById) => documentIds.flatMap((id) => documentsById[id] ?? []),
);

const selectAreProceduresLoaded = createSelector(
  [selectCatalog, selectStartedIds, selectDocumentsById],
  (catalog, documentIds, documentsById) =>
    Boolean(catalog) &&
    catalog.documents
      .filter(isProcedure)
      .every(({ id }) => documentsById[id] || !documentIds.includes(id)),
);

/** Maps checklist ids to their deferred groups. It is null until the started procedures are read. */
export const selectDeferredGroupsById = createSelector(
  [selectAreProceduresLoaded, selectCatalog, selectStartedDocuments, selectAnswersByItemId],
  (areProceduresLoaded, catalog, documents, answers) => {
    if (!areProceduresLoaded) return null;
    const procedures = documents.filter(isProcedure);
    return Object.fromEntries(
      catalog.documents
        .filter(isChecklist)
        .map(({ id }) => [id, listDeferredGroups(id, procedures, answers, catalog.documents)]),
    );
  },
  EQUAL_JSON_RESULT,
);

function selectDeferredGroups(state, document) {
  if (!isChecklist(document)) return undefined;
  return selectDeferredGroupsById(state)?.[document.id] ?? null;
}

/** Called as `(state, document)`. */
export const selectProgress = createSelector(
  [(_state, document) => document, selectAnswersByItemId, selectDeferredGroups, selectTrim],
  calculateProgress,
);

export const selectUnfinishedProcedures = (state) =>
  selectStartedDocuments(state).filter(
    (document) => isProcedure(document) && !selectProgress(state, document).completedAt,
  );

export const selectTimers = createSelector(
  [selectStartedDocuments, selectAnswersByItemId, selectChecklistEntries, selectClockLeadMs],
  (documents, answers, entries, clockLeadMs) =>
    documents.flatMap((document) => listTimers(document, { answers, entries, clockLeadMs })),
  EQUAL_JSON_RESULT,
);

/** Called as `(state, checklists)`. The first checklist is open until the crew closes it. */
export const selectExpandedIds = createSelector(
  [(_state, checklists) => checklists, selectChecklistEntries],
  (checklists, entries) =>
    checklists
      .map(({ id }) => id)
      .filter((id, index) => entries[createKey('expansion', id)]?.value ?? index === 0),
  SHALLOW_RESULT,
);

/** The checklist that the crew is running, or else the first that it has opened since the last one. */
function selectActiveChecklist(state, checklists) {
  const getLastDoneAt = (checklist) => selectProgress(state, checklist).lastDoneAt;
  const getExpandedAt = ({ id }) => selectEntry(state, 'expansion', id)?.enteredAt ?? 0;
  const isPending = (checklist) =>
    selectExpandedIds(state, checklists).includes(checklist.id) &&
    !selectProgress(state, checklist).completedAt;

  const lastDoneAt = Math.max(...checklists.map(getLastDoneAt));
  const lastChecklist = checklists.find((checklist) => getLastDoneAt(checklist) === lastDoneAt);
  if (isPending(lastChecklist)) return lastChecklist;

  const [openedChecklist] = checklists
    .filter((checklist) => isPending(checklist) && getExpandedAt(checklist) >= lastDoneAt)
    .sort((first, second) => getExpandedAt(first) - getExpandedAt(second));
  return openedChecklist ?? lastChecklist;
}

/** The active checklist's `documentId`, and the `itemId` of its next item, if it has one. */
export function selectChecklistPosition(state, checklists) {
  const checklist = selectActiveChecklist(state, checklists);
  return { documentId: checklist.id, itemId: selectProgress(state, checklist).nextItemId };
}
