import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { hasReadError: false, hasWriteError: false },
  reducers: {
    stateSaved(state) {
      state.hasWriteError = false;
    },
    stateSaveFailed(state) {
      state.hasWriteError = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(REHYDRATE, (state, action) => {
      state.hasReadError = Boolean(action.err);
    });
  },
  selectors: {
    selectHasReadError: (state) => state.hasReadError,
    selectHasWriteError: (state) => state.hasWriteError,
  },
});

export const { stateSaved, stateSaveFailed } = persistenceSlice.actions;
export const { selectHasReadError, selectHasWriteError } = persistenceSlice.selectors;
