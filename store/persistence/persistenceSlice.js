import { createSlice } from '@reduxjs/toolkit';

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { loadFailure: null, saveFailure: null },
  reducers: {
    stateLoadFailed(state, { payload: failure }) {
      state.loadFailure = failure;
    },
    stateSaved(state) {
      state.saveFailure = null;
    },
    stateSaveFailed(state, { payload: failure }) {
      state.saveFailure = failure;
    },
  },
  selectors: {
    selectLoadFailure: (state) => state.loadFailure,
    selectSaveFailure: (state) => state.saveFailure,
  },
});

export const { stateLoadFailed, stateSaved, stateSaveFailed } = persistenceSlice.actions;
export const { selectLoadFailure, selectSaveFailure } = persistenceSlice.selectors;
