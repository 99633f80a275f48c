import { createSlice } from '@reduxjs/toolkit';

/**
 * The content of the documents of selectRequiredIds, by id, for their timers and deferred items on
 * any tab. It is null for a document that this aircraft does not have.
 */
export const startedDocumentsSlice = createSlice({
  name: 'startedDocuments',
  initialState: { areLookupsEnabled: false, documentsById: {} },
  reducers: {
    /** Dispatched once EMR has opened, which no other read of the handbook may delay. */
    lookupsEnabled(state) {
      state.areLookupsEnabled = true;
    },
    startedDocumentLoaded(state, { payload: { documentId, document } }) {
      state.documentsById[documentId] = document;
    },
    startedDocumentsDropped(state) {
      state.documentsById = {};
    },
  },
  selectors: {
    selectAreLookupsEnabled: (state) => state.areLookupsEnabled,
    selectDocumentsById: (state) => state.documentsById,
  },
});

export const { lookupsEnabled, startedDocumentLoaded, startedDocumentsDropped } =
  startedDocumentsSlice.actions;
export const { selectAreLookupsEnabled, selectDocumentsById } = startedDocumentsSlice.selectors;
