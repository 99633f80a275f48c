import { createSelector } from '@reduxjs/toolkit';
import { buildPlan, canCarryRest } from '../../domain/crewRest/cruiseTimes.js';
import { isRestPending } from '../../domain/crewRest/rotations.js';
import { selectDuties } from '../ftl/dutiesSlice.js';
import { selectDuty, selectDutySelectedAt, selectSelectedDutyId } from '../ftl/dutyViewSlice.js';
import { selectUnassignedPlan } from './crewRestSlice.js';

/** The duty whose rest is shown, or null. Pending rest without a duty shows until the user opens one. */
export function selectRestDuty(state) {
  const duty = selectDuty(state);
  if (duty?.type !== 'flight') return null;
  const showsUnassignedPlan =
    duty.id !== selectSelectedDutyId(state) &&
    isRestPending(selectUnassignedPlan(state).periods, selectDutySelectedAt(state));
  return showsUnassignedPlan ? null : duty;
}

export const selectStoredRestPlan = (state) =>
  selectRestDuty(state)?.restPlan ?? selectUnassignedPlan(state);

/** The shown plan, with the duty and the sector that it is checked against. */
export const selectRestPlan = createSelector([selectStoredRestPlan, selectRestDuty], buildPlan);

const selectAllRestPlans = createSelector(
  [selectUnassignedPlan, selectDuties],
  (unassignedPlan, duties) =>
    [{ id: null, restPlan: unassignedPlan }, ...duties]
      .filter(({ restPlan }) => restPlan.periods.length > 0)
      .map(({ id, restPlan }) => ({ ...restPlan, dutyId: id }))
      .sort((first, second) => first.periods[0].startAt - second.periods[0].startAt),
);

/** The plans that are not over at `now`, in time order, each with its `dutyId` or null. */
export const selectPendingRestPlans = (state, now) =>
  selectAllRestPlans(state).filter(({ periods }) => isRestPending(periods, now));

/** The plan without a duty, if it is pending and starts during `duty`; otherwise null. */
export function selectAssignablePlan(state, duty, now) {
  const plan = selectUnassignedPlan(state);
  return duty && isRestPending(plan.periods, now) && canCarryRest(duty, plan) ? plan : null;
}
