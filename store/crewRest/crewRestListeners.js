import { isAnyOf } from '@reduxjs/toolkit';
import { findPeriodWithDroppedAlarm } from '../../domain/alarms/alarmState.js';
import { NUDGE_TITLE } from '../../domain/alarms/restNotifications.js';
import { getNudgeAt } from '../../domain/crewRest/cruiseTimer.js';
import { buildRestActivity } from '../../domain/crewRest/restActivity.js';
import { isDutyEnded } from '../duty/dutySlice.js';
import { appBackgrounded, appClosed, isAppActivated } from '../lifecycleActions.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { reconcileRestAlarms } from './alarmThunks.js';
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
      if (!period) return;
      const message = `The alarm for ${period.crewLabel} is no longer set`;
      dispatch(noticeShown({ message }));
    },
  });
}

/** The nudge of the open app; otherwise the scheduled notification gives it. */
function addNudgeListeners(startListening) {
  let timeoutId;

  startListening({
    matcher: needsDeviceUpdate,
    effect(_action, { dispatch, getState, extra: { haptics } }) {
      clearTimeout(timeoutId);
      const nudgeAt = getNudgeAt(selectCrewRest(getState()));
      if (nudgeAt === null || nudgeAt <= Date.now()) return;
      timeoutId = setTimeout(() => {
        haptics.playAlert();
        dispatch(noticeShown({ message: NUDGE_TITLE }));
      }, nudgeAt - Date.now());
    },
  });
  startListening({ matcher: isAppDeactivated, effect: () => clearTimeout(timeoutId) });
}

function addLiveActivityListeners(startListening) {
  let timeoutId;

  function updateLiveActivity(liveActivity, periods) {
    clearTimeout(timeoutId);
    const now = Date.now();
    const content = buildRestActivity(periods, now);
    if (!content) return liveActivity.end('crewRest');
    timeoutId = setTimeout(() => updateLiveActivity(liveActivity, periods), content.endAt - now);
    return liveActivity.show('crewRest', content);
  }

  startListening({
    matcher: needsDeviceUpdate,
    effect: (_action, { getState, extra: { liveActivity } }) =>
      updateLiveActivity(liveActivity, selectRestPeriods(getState())),
  });
  startListening({ matcher: isAppDeactivated, effect: () => clearTimeout(timeoutId) });
}

export function addCrewRestListeners(startListening) {
  addAlarmListeners(startListening);
  addNudgeListeners(startListening);
  addLiveActivityListeners(startListening);
}
