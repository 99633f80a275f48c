import { createSelector, createSlice } from '@reduxjs/toolkit';
import { findCurrentDuty } from '../../domain/ftl/dutyPhase.js';
import { selectDuties } from './dutiesSlice.js';

/**
 * What the FTL tab shows. It is not stored. Without a `dutyId`, the shown duty is the one that was
 * current at `selectedAt`, so it never changes while the user reads it.
 */
export const dutyViewSlice = createSlice({
  name: 'dutyView',
  initialState: () => ({ view: 'duty', dutyId: null, selectedAt: Date.now() }),
  reducers: {
    /** A `dutyId` of null selects the current duty. */
    dutySelected: {
      prepare: (dutyId) => ({ payload: { dutyId, selectedAt: Date.now() } }),
      reducer: (state, { payload: selection }) => ({ ...state, ...selection }),
    },
    /** `view` is "duty" or "roster". */
    dutyViewChosen: (state, { payload: view }) => ({ ...state, view }),
  },
  selectors: {
    selectDutyView: (state) => state.view,
    selectSelectedDutyId: (state) => state.dutyId,
    selectDutySelectedAt: (state) => state.selectedAt,
  },
});

export const { dutySelected, dutyViewChosen } = dutyViewSlice.actions;
export const { selectDutyView, selectSelectedDutyId, selectDutySelectedAt } =
  dutyViewSlice.selectors;

/** The duty that the Duty and Crew rest screens show, or null when there is none. */
export const selectDuty = createSelector(
  [selectDuties, selectSelectedDutyId, selectDutySelectedAt],
  (duties, dutyId, selectedAt) =>
    (dutyId && duties.findLast(({ id }) => id === dutyId)) ?? findCurrentDuty(duties, selectedAt),
);
