import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getMonthOfDate } from '../../domain/ftl/calendarDates.js';
import { compareDates } from '../../domain/ftl/dayTotals.js';
import { createMonthPartitions, listEntities } from './monthPartitions.js';

const { partitionByMonth, reduceChanges } = createMonthPartitions({
  getMonth: ({ date }) => getMonthOfDate(date),
  compare: compareDates,
});

export const partitionDayTotals = partitionByMonth;

/** The day totals and logbook flights of rosterSchemas.js, by month. */
export const dayTotalsSlice = createSlice({
  name: 'dayTotals',
  initialState: {},
  reducers: {
    /** The payload is `{ saved?: dayTotals[], deletedIds?: ids[] }`. */
    dayTotalsChanged: reduceChanges,
  },
});

export const { dayTotalsChanged } = dayTotalsSlice.actions;

export const selectDayTotals = createSelector([dayTotalsSlice.selectSlice], (partitions) =>
  listEntities(partitions),
);
