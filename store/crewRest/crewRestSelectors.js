import { createSelector } from '@reduxjs/toolkit';
import { calculatePlannedRestMinutes } from '../../domain/crewRest/plannedRest.js';
import { selectCrewRestSector, selectDuty } from '../ftl/dutySlice.js';

export const selectCrewRest = (state) => state.crewRest;
export const selectRestPeriods = (state) => state.crewRest.periods;
export const selectRestAlertMinutes = (state) => state.crewRest.restAlertMinutes;

/** The periods with the duty and the sector that they are checked against. */
export const selectRestPlan = createSelector(
  [selectRestPeriods, selectDuty, selectCrewRestSector],
  (periods, duty, sector) => ({ periods, duty, sector }),
);

export const selectPlannedRestMinutes = createSelector(
  [selectRestPlan],
  calculatePlannedRestMinutes,
);
