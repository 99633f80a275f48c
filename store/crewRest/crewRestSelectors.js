import { createSelector } from '@reduxjs/toolkit';
import { selectDuties } from '../ftl/dutiesSlice.js';
import { selectDuty, selectDutySelectedAt } from '../ftl/dutyViewSlice.js';

export const selectUnassignedRest = (state) => state.crewRest;
export const selectRestAlertMinutes = (state) => state.crewRest.restAlertMinutes;

/** The duty whose rest is shown, or null for rest without a duty, which shows until it is over. */
export function selectRestDuty(state) {
  const duty = selectDuty(state);
  const { periods } = selectUnassignedRest(state);
  const hasUnassignedRest = periods.some(({ endAt }) => endAt > selectDutySelectedAt(state));
  return duty?.type === 'flight' && !hasUnassignedRest ? duty : null;
}

/** The shown `{ periods, cruiseTimer, restAlertMinutes }`. */
export const selectCrewRest = createSelector(
  [selectUnassignedRest, (state) => selectRestDuty(state)?.restPlan],
  (unassignedRest, restPlan) => ({ ...unassignedRest, ...restPlan }),
);

export const selectRestPeriods = (state) => selectCrewRest(state).periods;

/** Every crew rest that has periods, in the shape of selectCrewRest and in time order. */
export const selectAllCrewRests = createSelector(
  [selectUnassignedRest, selectDuties],
  (unassignedRest, duties) =>
    [unassignedRest, ...duties.map(({ restPlan }) => restPlan)]
      .filter(({ periods }) => periods.length > 0)
      .map((restPlan) => ({ ...unassignedRest, ...restPlan }))
      .sort((first, second) => first.periods[0].startAt - second.periods[0].startAt),
);

/** The crew rests that are not over at `now`. */
export const selectPendingCrewRests = (state, now) =>
  selectAllCrewRests(state).filter(({ periods }) => periods.some(({ endAt }) => endAt > now));

/** The shown periods with the duty and the sector that they are checked against. */
export const selectRestPlan = createSelector(
  [selectRestPeriods, selectRestDuty],
  (periods, duty) => ({
    periods,
    duty,
    sector: duty?.sectors.find((sector) => sector.carriesCrewRest),
  }),
);
