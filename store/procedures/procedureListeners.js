import { isAnyOf } from '@reduxjs/toolkit';
import { listLoggedActions } from '../../domain/checklist/sectorLog.js';
import {
  selectChecklistEntries,
  selectCrewWork,
  selectSectorStartedAt,
} from '../checklist/checklistSelectors.js';
import { selectRequiredIds, selectStartedDocuments } from '../checklist/progressSelectors.js';
import {
  lookupsEnabled,
  selectAreLookupsEnabled,
  selectDocumentsById,
  startedDocumentLoaded,
  startedDocumentsDropped,
} from '../checklist/startedDocumentsSlice.js';
import { handbookApi, selectHandbookKey } from '../handbook/handbookApi.js';
import { appForegrounded, appLaunched } from '../lifecycleActions.js';
import { isHandbookChanged, selectSelectedAircraft } from '../packages/packagesSlice.js';
import { setOpenProcedure } from './openProcedureSlice.js';
import { loadDocumentById } from './procedureApi.js';
import { actionsReset, sectorClosed, selectCurrentSector } from './sectorLogSlice.js';

const FIRST_DOCUMENT_TIMEOUT_MS = 500;
const FIRST_RENDER_DELAY_MS = 100;

const isRetry = isAnyOf(
  lookupsEnabled,
  startedDocumentsDropped,
  appForegrounded,
  handbookApi.util.invalidateTags,
);

async function loadStartedDocuments(_action, { dispatch, getState }) {
  if (!selectAreLookupsEnabled(getState()) || !selectSelectedAircraft(getState())) return;
  const handbookKey = selectHandbookKey(getState());

  async function loadDocument(documentId) {
    const loadedDocument = selectDocumentsById(getState())[documentId];
    if (loadedDocument && !loadedDocument.isUnreadable) return;
    const document = await dispatch(loadDocumentById(handbookKey, documentId));
    if (selectHandbookKey(getState()) !== handbookKey) return;
    dispatch(startedDocumentLoaded({ documentId, document }));
  }

  await Promise.all(selectRequiredIds(getState()).map(loadDocument));
}

function logRemovedEntries(action, { dispatch, getState, getOriginalState }) {
  const [state, previousState] = [getState(), getOriginalState()];
  const entries = selectCrewWork(previousState).filter(
    ({ key }) => !selectChecklistEntries(state)[key],
  );
  const listActions = () => listLoggedActions(entries, selectStartedDocuments(previousState));
  const isNewSector = selectSectorStartedAt(state) !== selectSectorStartedAt(previousState);
  if (isNewSector || isHandbookChanged(action)) {
    const sector = selectCurrentSector(previousState);
    if (sector) dispatch(sectorClosed({ ...sector, actions: listActions() }));
  } else if (entries.length > 0) {
    dispatch(actionsReset(listActions()));
  }
}

export function addProcedureListeners(startListening) {
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { condition, delay, dispatch, getState }) {
      // The paired device still holds what this one showed before it was closed.
      dispatch(setOpenProcedure(null));
      if (selectSelectedAircraft(getState())) {
        await condition(
          handbookApi.endpoints.getDocument.matchFulfilled,
          FIRST_DOCUMENT_TIMEOUT_MS,
        );
        await delay(FIRST_RENDER_DELAY_MS);
      }
      dispatch(lookupsEnabled());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectHandbookKey(state) !== selectHandbookKey(previousState),
    effect: (_action, { dispatch }) => dispatch(startedDocumentsDropped()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      isRetry(action) ||
      selectChecklistEntries(state) !== selectChecklistEntries(previousState) ||
      (startedDocumentLoaded.match(action) &&
        selectRequiredIds(state).length > selectRequiredIds(previousState).length),
    effect: loadStartedDocuments,
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectChecklistEntries(state) !== selectChecklistEntries(previousState),
    effect: logRemovedEntries,
  });
}
