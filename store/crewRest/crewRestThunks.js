import { isAnyOf } from '@reduxjs/toolkit';
import { suggestRestSector } from '../../domain/crewRest/cruiseTimes.js';
import { findNextRotation, getRestWindow } from '../../domain/crewRest/rotations.js';
import { redividePeriods } from '../../domain/crewRest/splitCruise.js';
import { mayBeRunning } from '../../domain/ftl/dutyPhase.js';
import { assignCrewRest } from '../../domain/ftl/editSectors.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { dutiesChanged } from '../ftl/dutiesSlice.js';
import { saveDuty } from '../ftl/dutyThunks.js';
import { noticeDismissed, noticeShown, selectNotice } from '../notices/noticeSlice.js';
import {
  selectCrewRest,
  selectRestDuty,
  selectRestPeriods,
  selectUnassignedRest,
} from './crewRestSelectors.js';
import { unassignedRestChanged } from './crewRestSlice.js';

/** The action that applies `changes`, of `periods` or `cruiseTimer`, to the shown crew rest. */
function createRestAction(state, changes) {
  const duty = selectRestDuty(state);
  if (!duty) return unassignedRestChanged(changes);
  return dutiesChanged({ saved: [{ ...duty, restPlan: { ...duty.restPlan, ...changes } }] });
}

function createUndoAction(state) {
  const { periods, cruiseTimer } = selectCrewRest(state);
  return createRestAction(state, { periods, cruiseTimer });
}

export const changeCrewRest = (changes) => (dispatch, getState) => {
  // The undo of an earlier change would overwrite this one.
  const isRestAction = isAnyOf(dutiesChanged, unassignedRestChanged);
  if (isRestAction(selectNotice(getState())?.undoAction)) dispatch(noticeDismissed());
  dispatch(createRestAction(getState(), changes));
};

/** Alarms belong to this device: a period keeps its stored `alarmOn`, whatever `newPeriods` say. */
export const replaceRestPeriods = (newPeriods) => (dispatch, getState) => {
  const { periods: storedPeriods, cruiseTimer } = selectCrewRest(getState());
  const hasAlarm = ({ id }) => storedPeriods.some((period) => period.id === id && period.alarmOn);
  const periods = newPeriods
    .map((period) => ({ ...period, alarmOn: hasAlarm(period) }))
    .sort((first, second) => first.startAt - second.startAt);
  dispatch(changeCrewRest({ periods, cruiseTimer: periods.length > 0 ? cruiseTimer : null }));
};

/** Saves a new duty. Unfinished rest that was planned without one, and starts in it, becomes its own. */
export const addDuty = (duty) => (dispatch, getState) => {
  const { periods, cruiseTimer } = selectUnassignedRest(getState());
  const takesRest =
    duty.type === 'flight' &&
    findNextRotation(periods, Date.now()) &&
    mayBeRunning(duty, periods[0].startAt);
  if (!takesRest) {
    dispatch(saveDuty(duty));
    return;
  }
  const sectors = assignCrewRest(duty.sectors, suggestRestSector(duty).id);
  dispatch(saveDuty({ ...duty, sectors, restPlan: { periods, cruiseTimer } }));
  dispatch(unassignedRestChanged({ periods: [], cruiseTimer: null }));
};

export const stopCruiseTimer = () => changeCrewRest({ cruiseTimer: null });

export const startCruiseTimer = () => (dispatch, getState) => {
  const crewRest = selectCrewRest(getState());
  const undoAction = createUndoAction(getState());
  const startedAt = Date.now();
  const periods = redividePeriods(crewRest.periods, startedAt - (startedAt % MINUTE_MS));
  const { endAt } = getRestWindow(crewRest.periods);
  if (!periods) {
    dispatch(noticeShown({ code: 'noRestTimeLeft', endAt }));
    return;
  }

  dispatch(changeCrewRest({ periods, cruiseTimer: { startedAt } }));
  if (periods !== crewRest.periods) {
    dispatch(noticeShown({ code: 'restRedivided', endAt, undoAction }));
  }
};

export const deleteRestPeriod = (periodId) => (dispatch, getState) => {
  const undoAction = createUndoAction(getState());
  dispatch(replaceRestPeriods(selectRestPeriods(getState()).filter(({ id }) => id !== periodId)));
  dispatch(noticeShown({ code: 'restPeriodDeleted', undoAction }));
};
