import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getLogEntryKey } from '../../domain/holdover/deicingLog.js';
import { holdoverRestored } from './holdoverSlice.js';

const getMonthKey = ({ startAt }) => new Date(startAt).toISOString().slice(0, 'YYYY-MM'.length);

function deleteEntry(state, entry) {
  const monthKey = getMonthKey(entry);
  state[monthKey] = state[monthKey].filter(
    (other) => getLogEntryKey(other) !== getLogEntryKey(entry),
  );
}

/** The ended treatments, by the UTC month of their start. */
export const deicingLogSlice = createSlice({
  name: 'deicingLog',
  initialState: {},
  reducers: {
    logEntryAdded(state, { payload: entry }) {
      const monthKey = getMonthKey(entry);
      state[monthKey] ??= [];
      state[monthKey].push(entry);
    },
    logEntryDeleted: (state, { payload: entry }) => deleteEntry(state, entry),
  },
  extraReducers: (builder) => {
    builder.addCase(holdoverRestored, (state, { payload: { logEntry } }) => {
      if (logEntry) deleteEntry(state, logEntry);
    });
  },
});

export const { logEntryAdded, logEntryDeleted } = deicingLogSlice.actions;

/** Newest first. */
export const selectLogEntries = createSelector([deicingLogSlice.selectSlice], (entriesByMonth) =>
  Object.values(entriesByMonth)
    .flat()
    .sort((first, second) => second.startAt - first.startAt),
);
