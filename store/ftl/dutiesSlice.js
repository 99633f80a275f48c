import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getMonthOfDate } from '../../domain/ftl/calendarDates.js';
import { compareDuties, getDutyStartAt } from '../../domain/ftl/dutyTimes.js';
import { getZonedDate } from '../../domain/time/timeZones.js';
import { createMonthPartitions, listEntities } from './monthPartitions.js';

export const getDutyMonth = (duty) => getMonthOfDate(getZonedDate(getDutyStartAt(duty), 0));

const { partitionByMonth, reduceChanges } = createMonthPartitions({
  getMonth: getDutyMonth,
  compare: compareDuties,
});

export const partitionDuties = partitionByMonth;

/** The duties of dutySchema.js, by the UTC month of their start. */
export const dutiesSlice = createSlice({
  name: 'duties',
  initialState: {},
  reducers: {
    /** The payload is `{ saved?: duties[], deletedIds?: ids[] }`; crewRestSlice reads its `unassignedPlan`. */
    dutiesChanged: reduceChanges,
  },
});

export const { dutiesChanged } = dutiesSlice.actions;

export const selectDuties = createSelector([dutiesSlice.selectSlice], (partitions) =>
  listEntities(partitions),
);
