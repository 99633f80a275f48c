import { isAnyOf } from '@reduxjs/toolkit';
import { assignRestPlan, widenCruise } from '../../domain/crewRest/cruiseTimes.js';
import { shiftPeriods } from '../../domain/crewRest/editPeriods.js';
import { findCrewId } from '../../domain/crewRest/restCrews.js';
import { EMPTY_REST_PLAN } from '../../domain/crewRest/restPlanSchema.js';
import { getRestWindow, isRestPending } from '../../domain/crewRest/rotations.js';
import { redividePeriods } from '../../domain/crewRest/splitCruise.js';
import { MINUTE_MS, roundDown } from '../../domain/time/units.js';
import { dutiesChanged } from '../ftl/dutiesSlice.js';
import { saveDuty } from '../ftl/dutyThunks.js';
import { selectDuty } from '../ftl/dutyViewSlice.js';
import { noticeDismissed, noticeShown, selectNotice } from '../notices/noticeSlice.js';
import {
  selectAssignablePlan,
  selectRestDuty,
  selectRestPlan,
  selectStoredRestPlan,
} from './crewRestSelectors.js';
import { patternChosen, unassignedPlanChanged } from './crewRestSlice.js';

const isRestAction = isAnyOf(dutiesChanged, unassignedPlanChanged);

const createRestAction = (restPlan, duty) =>
  duty ? dutiesChanged({ saved: [{ ...duty, restPlan }] }) : unassignedPlanChanged(restPlan);

/** Dispatches `action`. Its `undoAction` is shown with `notice`, or with the loss of an alarm. */
export const applyRestAction = (action, undoAction, notice) => (dispatch, getState) => {
  const previousNotice = selectNotice(getState());
  // The undo of an earlier change would overwrite this one.
  if (isRestAction(previousNotice?.undoAction)) dispatch(noticeDismissed());
  dispatch(action);

  const currentNotice = selectNotice(getState());
  const hasDroppedAlarm =
    currentNotice !== previousNotice && currentNotice?.code === 'restAlarmDropped';
  const shownNotice = hasDroppedAlarm ? currentNotice : notice;
  if (shownNotice) dispatch(noticeShown({ ...shownNotice, undoAction }));
};

/** Applies `changes` to the shown plan, and saves it in `editedDuty` if that is given. */
export const changeRestPlan = (changes, notice, editedDuty) => (dispatch, getState) => {
  const restPlan = selectStoredRestPlan(getState());
  const duty = selectRestDuty(getState());
  const action = createRestAction({ ...restPlan, ...changes }, editedDuty ?? duty);
  dispatch(applyRestAction(action, createRestAction(restPlan, duty), notice));
};

export const clearRestPlan = () => changeRestPlan(EMPTY_REST_PLAN, { code: 'restCleared' });

/** Saves the user's edit. `typedRange` holds the times that they typed, which are in cruise. */
export const editRestPeriods =
  (periods, notice, typedRange = {}) =>
  (dispatch, getState) => {
    const cruiseMargins = widenCruise(selectRestPlan(getState()), typedRange);
    const changes = { periods, cruiseMargins, isReceived: false };
    dispatch(changeRestPlan(periods.length > 0 ? changes : EMPTY_REST_PLAN, notice));
  };

export const moveRestPlan = (duty, shiftMs) => (dispatch) => {
  const { restPlan } = duty;
  const movedPlan = { ...restPlan, periods: shiftPeriods(restPlan.periods, shiftMs) };
  const [action, undoAction] = [movedPlan, restPlan].map((plan) => createRestAction(plan, duty));
  dispatch(applyRestAction(action, undoAction, { code: 'restMoved' }));
};

/** Saves a split: the `periods`, `pattern` and `cruiseMargins` of a plan, and the crew and sector of its `duty`. */
export const saveSplit =
  ({ periods, pattern, cruiseMargins, duty }) =>
  (dispatch, getState) => {
    const previousPlan = selectStoredRestPlan(getState());
    const cruiseTimer = isRestPending(previousPlan.periods, Date.now())
      ? previousPlan.cruiseTimer
      : null;
    const changes = { periods, pattern, cruiseMargins, cruiseTimer, isReceived: false };
    const notice = previousPlan.periods.length > 0 ? { code: 'restReplanned' } : null;
    dispatch(patternChosen({ crewId: findCrewId(periods), pattern }));
    dispatch(changeRestPlan(changes, notice, duty));
  };

/** Replaces `duty` with `plannedDuty`, a result of planSuggestedRest. */
export const saveSuggestedRest = (duty, plannedDuty) =>
  applyRestAction(dutiesChanged({ saved: [plannedDuty] }), dutiesChanged({ saved: [duty] }), {
    code: 'restPlanned',
    ...getRestWindow(plannedDuty.restPlan.periods),
  });

/** Moves the plan without a duty into the shown duty, if it belongs there. */
export const assignPlanToDuty = () => (dispatch, getState) => {
  const duty = selectDuty(getState());
  const restPlan = selectAssignablePlan(getState(), duty, Date.now());
  if (!restPlan) return;
  dispatch(
    dutiesChanged({ saved: [assignRestPlan(duty, restPlan)], unassignedPlan: EMPTY_REST_PLAN }),
  );
};

export const addDuty = (duty) => (dispatch) => {
  dispatch(saveDuty(duty));
  dispatch(assignPlanToDuty());
};

export const disarmCruiseTimer = () => changeRestPlan({ cruiseTimer: null });

export const stopCruiseTimer = () =>
  changeRestPlan({ cruiseTimer: null }, { code: 'cruiseTimerStopped' });

export const startCruiseTimer = () => (dispatch, getState) => {
  const plan = selectRestPlan(getState());
  const startedAt = Date.now();
  const startAt = roundDown(startedAt, MINUTE_MS);
  const periods = redividePeriods(plan, startAt);
  const { endAt } = getRestWindow(plan.periods);
  if (!periods) {
    dispatch(noticeShown({ code: 'noRestTimeLeft', endAt }));
    return;
  }

  const cruiseMargins = widenCruise(plan, { startAt });
  const changes = { periods, cruiseMargins, cruiseTimer: { startedAt }, isReceived: false };
  const notice = periods === plan.periods ? null : { code: 'restRedivided', endAt };
  dispatch(changeRestPlan(changes, notice));
};
