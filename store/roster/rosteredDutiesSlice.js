import { createSelector, createSlice } from '@reduxjs/toolkit';
import { compareDuties } from '../../domain/ftl/dutyTimes.js';
import { getDutyMonth } from '../ftl/dutiesSlice.js';
import { createMonthPartitions, listEntities } from '../ftl/monthPartitions.js';
import { storedDataDamaged } from '../lifecycleActions.js';

const { reduceChanges } = createMonthPartitions({ getMonth: getDutyMonth, compare: compareDuties });

/** The rostered duties of importSchemas.js, by the UTC month of their start. */
export const rosteredDutiesSlice = createSlice({
  name: 'rosteredDuties',
  initialState: {},
  reducers: {
    /** The payload is `{ saved?: rosteredDuties[], deletedIds?: ids[] }`. */
    rosteredDutiesChanged: reduceChanges,
  },
  extraReducers: (builder) =>
    // A lost duty would otherwise pass for one that the user deleted, and no import would restore it.
    builder.addCase(storedDataDamaged, (state, { payload: features }) =>
      features.includes('ftl') ? {} : state,
    ),
});

export const { rosteredDutiesChanged } = rosteredDutiesSlice.actions;

export const selectRosteredDuties = createSelector(
  [rosteredDutiesSlice.selectSlice],
  (partitions) => listEntities(partitions),
);
