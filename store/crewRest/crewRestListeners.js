import { isAnyOf } from '@reduxjs/toolkit';
import { findPeriodWithDroppedAlarm } from '../../domain/crewRest/alarmState.js';
import { getNudgeAt, getTimerStartAt } from '../../domain/crewRest/cruiseTimer.js';
import { buildRestActivity } from '../../domain/crewRest/restActivity.js';
import { dutiesChanged } from '../ftl/dutiesSlice.js';
import { appBackgrounded, appClosed, isAppActivated } from '../lifecycleActions.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { reconcileRestAlarms } from './alarmThunks.js';
import { createDeadlineTimer } from './createDeadlineTimer.js';
import { selectAllCrewRests, selectPendingCrewRests } from './crewRestSelectors.js';
import { crewRestSlice } from './crewRestSlice.js';

// Matching actions instead of state changes lets a second press on a toggle retry a failed alarm.
const isCrewRestAction = isAnyOf(dutiesChanged, ...Object.values(crewRestSlice.actions));
const needsDeviceUpdate = isAnyOf(isCrewRestAction, isAppActivated);
const isAppDeactivated = isAnyOf(appBackgrounded, appClosed);

function addAlarmListeners(startListening) {
  startListening({
    matcher: needsDeviceUpdate,
    effect: (_action, { dispatch }) => dispatch(reconcileRestAlarms()),
  });

  startListening({
    matcher: isCrewRestAction,
    effect(_action, { dispatch, getOriginalState, getState }) {
      const period = findPeriodWithDroppedAlarm(
        selectPendingCrewRests(getOriginalState(), Date.now()),
        selectPendingCrewRests(getState(), Date.now()),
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
      const crewRest = selectAllCrewRests(getState()).find((rest) => getNudgeAt(rest) > Date.now());
      if (!crewRest) return;
      setDeadline(getNudgeAt(crewRest), () => {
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
      updateLiveActivity(
        liveActivity,
        selectPendingCrewRests(getState(), Date.now())[0]?.periods ?? [],
      ),
  });
  startListening({ matcher: isAppDeactivated, effect: clearDeadline });
}

export function addCrewRestListeners(startListening) {
  addAlarmListeners(startListening);
  addNudgeListeners(startListening);
  addLiveActivityListeners(startListening);
}
