import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { calculateProgress } from '../../domain/checklist/calculateProgress.js';
import { listContinuationIds } from '../../domain/checklist/continuations.js';
import { listDeferredGroups } from '../../domain/checklist/deferredItems.js';
import { isChecklist, isProcedure, listItemStates } from '../../domain/checklist/documentItems.js';
import { listTimers } from '../../domain/checklist/stepTimers.js';
import { selectCatalog } from '../handbook/handbookApi.js';
import { selectClockLeadMs } from '../pairing/pairingSlice.js';
import {
  selectAnswersByItemId,
  selectChecklistEntries,
  selectEntry,
  selectStartedIds,
  selectTrim,
} from './checklistSelectors.js';
import { selectDocumentsById } from './startedDocumentsSlice.js';

// A check recomputes these results, and an equal one must not render its rows again.
const DEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: isEqual } };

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
  DEEP_EQUAL_RESULT,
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

/** The ids of the started documents, and of the procedures that a completed one continues with. */
export function selectRequiredIds(state) {
  const summaries = selectCatalog(state)?.documents ?? [];
  const continuationIds = selectStartedDocuments(state)
    .filter((document) => isProcedure(document) && selectProgress(state, document).completedAt)
    .flatMap((procedure) =>
      listContinuationIds(procedure, selectAnswersByItemId(state), summaries),
    );
  return [...new Set([...selectStartedIds(state), ...continuationIds])];
}

export const selectUnfinishedProcedures = (state) =>
  selectRequiredIds(state)
    .flatMap((id) => selectDocumentsById(state)[id] ?? [])
    .filter(isProcedure)
    .filter((procedure) => {
      const { completedAt, requiredCount, isUnreadable } = selectProgress(state, procedure);
      // A continuation that holds only text could never be completed.
      const isTextOnly =
        requiredCount === 0 && !isUnreadable && !selectStartedIds(state).includes(procedure.id);
      return !completedAt && !isTextOnly;
    });

export const selectTimers = createSelector(
  [selectStartedDocuments, selectAnswersByItemId, selectChecklistEntries, selectClockLeadMs],
  (documents, answers, entries, clockLeadMs) =>
    documents.flatMap((document) => listTimers(document, { answers, entries, clockLeadMs })),
  DEEP_EQUAL_RESULT,
);

/** The unfinished procedures, and the complete ones with an open deferred item or a repeating timer. */
export function selectActiveProcedures(state) {
  const hasOpenItem = ({ blocks }) =>
    listItemStates(blocks, selectAnswersByItemId(state)).some(({ status }) => status === 'open');
  const deferredGroups = Object.values(selectDeferredGroupsById(state) ?? {}).flat();
  const repeatingTimers = selectTimers(state).filter(({ isRepeating }) => isRepeating);
  const activeIds = new Set([
    ...selectUnfinishedProcedures(state).map(({ id }) => id),
    ...deferredGroups.filter(hasOpenItem).map(({ procedureId }) => procedureId),
    ...repeatingTimers.map(({ documentId }) => documentId),
  ]);
  return [...activeIds].map((id) => selectDocumentsById(state)[id]).filter(isProcedure);
}

/** The first checklist, and one that deferred items have reopened, are open until the crew closes them. */
export const selectExpandedIds = (state, checklists) =>
  checklists
    .filter((checklist, index) => {
      const expansion = selectEntry(state, 'expansion', checklist.id);
      const isReopened = selectProgress(state, checklist).reopenedAt > (expansion?.enteredAt ?? 0);
      return isReopened || (expansion?.value ?? index === 0);
    })
    .map(({ id }) => id);

/** The checklist that the crew is running, or else the first that it has opened since the last one. */
function selectActiveChecklist(state, checklists) {
  const expandedIds = selectExpandedIds(state, checklists);
  const getExpandedAt = ({ id }) => selectEntry(state, 'expansion', id)?.enteredAt ?? 0;
  const isPending = (checklist) =>
    expandedIds.includes(checklist.id) && !selectProgress(state, checklist).completedAt;

  function getChangedAt(checklist) {
    const { lastDoneAt, reopenedAt } = selectProgress(state, checklist);
    return Math.max(lastDoneAt, reopenedAt);
  }

  const lastChangedAt = Math.max(...checklists.map(getChangedAt));
  const lastChecklist = checklists.find((checklist) => getChangedAt(checklist) === lastChangedAt);
  if (isPending(lastChecklist)) return lastChecklist;

  const [openedChecklist] = checklists
    .filter((checklist) => isPending(checklist) && getExpandedAt(checklist) >= lastChangedAt)
    .sort((first, second) => getExpandedAt(first) - getExpandedAt(second));
  return openedChecklist ?? lastChecklist;
}

/** The active checklist's `documentId`, and the `itemId` of its next item, if it has one. */
export function selectChecklistPosition(state, checklists) {
  const checklist = selectActiveChecklist(state, checklists);
  return { documentId: checklist.id, itemId: selectProgress(state, checklist).nextItemId };
}
