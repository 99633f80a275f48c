import { createSlice } from '@reduxjs/toolkit';
import { object } from 'yup';
import { createListSchema, requiredTextSchema } from '../../domain/schemaFields.js';

// More than the search screen shows, because some belong to other aircraft.
const MAX_STORED_COUNT = 20;

/** `documentIds` starts with the document that was opened last. */
export const recentDocumentsSchema = object({ documentIds: createListSchema(requiredTextSchema) });

export const recentDocumentsSlice = createSlice({
  name: 'recentDocuments',
  initialState: recentDocumentsSchema.cast({}),
  reducers: {
    documentViewed(state, { payload: documentId }) {
      if (state.documentIds[0] === documentId) return;
      const otherIds = state.documentIds.filter((id) => id !== documentId);
      state.documentIds = [documentId, ...otherIds].slice(0, MAX_STORED_COUNT);
    },
  },
  selectors: {
    selectRecentDocumentIds: (state) => state.documentIds,
  },
});

export const { documentViewed } = recentDocumentsSlice.actions;
export const { selectRecentDocumentIds } = recentDocumentsSlice.selectors;
