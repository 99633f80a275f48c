import { createSlice } from '@reduxjs/toolkit';
import { holdoverChanged } from './holdoverSlice.js';

/** The holdover state that is not stored. */
export const holdoverStatusSlice = createSlice({
  name: 'holdoverStatus',
  initialState: {
    // A result of findAlertWarning.
    alertWarning: null,
    // The payload of holdoverRestored for an undo that lengthens the timer, until it is answered.
    pendingUndo: null,
  },
  reducers: {
    alertsChecked(state, { payload: alertWarning }) {
      state.alertWarning = alertWarning;
    },
    pendingUndoChanged(state, { payload: pendingUndo }) {
      state.pendingUndo = pendingUndo;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(holdoverChanged, (state) => {
      state.pendingUndo = null;
    });
  },
  selectors: {
    selectAlertWarning: (state) => state.alertWarning,
    selectPendingUndo: (state) => state.pendingUndo,
  },
});

export const { alertsChecked, pendingUndoChanged } = holdoverStatusSlice.actions;
export const { selectAlertWarning, selectPendingUndo } = holdoverStatusSlice.selectors;
