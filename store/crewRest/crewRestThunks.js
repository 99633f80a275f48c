import { getRestWindow } from '../../domain/crewRest/rotations.js';
import { redividePeriods } from '../../domain/crewRest/splitCruise.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { selectCrewRest } from './crewRestSelectors.js';
import { cruiseTimerStarted, restPeriodsReplaced, restPlanRestored } from './crewRestSlice.js';

export const startCruiseTimer = () => (dispatch, getState) => {
  const crewRest = selectCrewRest(getState());
  const startedAt = Date.now();
  const periods = redividePeriods(crewRest.periods, startedAt - (startedAt % MINUTE_MS));
  const { endAt } = getRestWindow(crewRest.periods);
  if (!periods) {
    dispatch(noticeShown({ code: 'noRestTimeLeft', endAt }));
    return;
  }

  dispatch(cruiseTimerStarted({ startedAt, periods }));
  if (periods !== crewRest.periods) {
    const undoAction = restPlanRestored(crewRest);
    dispatch(noticeShown({ code: 'restRedivided', endAt, undoAction }));
  }
};

export const deleteRestPeriod = (periodId) => (dispatch, getState) => {
  const crewRest = selectCrewRest(getState());
  const periods = crewRest.periods.filter(({ id }) => id !== periodId);
  dispatch(restPeriodsReplaced(periods));
  dispatch(noticeShown({ code: 'restPeriodDeleted', undoAction: restPlanRestored(crewRest) }));
};
