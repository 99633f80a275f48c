import { isAnyOf } from '@reduxjs/toolkit';
import { findPeriodWithDroppedAlarm } from '../../domain/crewRest/alarmState.js';
import { getNudgeAt, getTimerStartAt } from '../../domain/crewRest/cruiseTimer.js';
import { buildRestActivity } from '../../domain/crewRest/restActivity.js';
import { isDutyEnded } from '../ftl/dutySlice.js';
import { appBackgrounded, appClosed, isAppActivated } from '../lifecycleActions.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { reconcileRestAlarms } from './alarmThunks.js';
import { createDeadlineTimer } from './createDeadlineTimer.js';
import { selectCrewRest, selectRestPeriods } from './crewRestSelectors.js';
import { crewRestSlice } from './crewRestSlice.js';

// Matching actions instead of state changes lets a second press on a toggle retry a failed alarm.
const isCrewRestAction = isAnyOf(...Object.values(crewRestSlice.actions));
const needsDeviceUpdate = isAnyOf(isCrewRestAction, isDutyEnded, isAppActivated);
const isAppDeactivated = isAnyOf(appBackgrounded, appClosed);

function addAlarmListeners(startListening) {
  startListening({
    matcher: needsDeviceUpdate,
    effect: (_action, { dispatch }) => dispatch(reconcileRestAlarms()),
  });

  startListening({
    matcher: isAnyOf(isCrewRestAction, isDutyEnded),
    effect(_action, { dispatch, getOriginalState, getState }) {
      const period = findPeriodWithDroppedAlarm(
        selectCrewRest(getOriginalState()),
        selectCrewRest(getState()),
        Date.now(),
      );
      if (period) dispatch(noticeShown({ code: 'restAlarmDropped', crewLabel: period.crewLabel }));
    },
  });
}

/** The nudge of the open app; otherwise the scheduled notification gives it. */
function addNudgeListeners(startListening) {
  const { setDeadline, clearDeadline } = createDeadlineTimer();

  startListening({
    matcher: needsDeviceUpdate,
    effect(_action, { dispatch, getState, extra: { haptics } }) {
      clearDeadline();
      const crewRest = selectCrewRest(getState());
      const nudgeAt = getNudgeAt(crewRest);
      if (nudgeAt === null || nudgeAt <= Date.now()) return;
      setDeadline(nudgeAt, () => {
        if (Date.now() >= getTimerStartAt(crewRest)) return;
        haptics.playAlert();
        dispatch(noticeShown({ code: 'restStartsSoon' }));
      });
    },
  });
  startListening({ matcher: isAppDeactivated, effect: clearDeadline });
}

function addLiveActivityListeners(startListening) {
  const { setDeadline, clearDeadline } = createDeadlineTimer();

  function updateLiveActivity(liveActivity, periods) {
    clearDeadline();
    const content = buildRestActivity(periods, Date.now());
    if (!content) return liveActivity.end('crewRest');
    setDeadline(content.endAt, () => updateLiveActivity(liveActivity, periods));
    return liveActivity.show('crewRest', content);
  }

  startListening({
    matcher: needsDeviceUpdate,
    effect: (_action, { getState, extra: { liveActivity } }) =>
      updateLiveActivity(liveActivity, selectRestPeriods(getState())),
  });
  startListening({ matcher: isAppDeactivated, effect: clearDeadline });
}

export function addCrewRestListeners(startListening) {
  addAlarmListeners(startListening);
  addNudgeListeners(startListening);
  addLiveActivityListeners(startListening);
}
