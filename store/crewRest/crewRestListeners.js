import { isAnyOf } from '@reduxjs/toolkit';
import { findPeriodWithDroppedAlarm, listAlarmPeriods } from '../../domain/crewRest/alarmState.js';
import { getNudgeAt, getTimerStartAt } from '../../domain/crewRest/cruiseTimer.js';
import { buildRestActivity, getActivityStartAt } from '../../domain/crewRest/restActivity.js';
import { dutiesChanged } from '../ftl/dutiesSlice.js';
import { appBackgrounded, appClosed, isAppActivated } from '../lifecycleActions.js';
import { noticeShown } from '../notices/noticeSlice.js';
import { createDeadlineTimer } from '../notifications/createDeadlineTimer.js';
import { reconcileRestAlarms } from './alarmThunks.js';
import { selectPendingRestPlans } from './crewRestSelectors.js';
import {
  restAlertChanged,
  selectRestAlertMinutes,
  unassignedPlanChanged,
} from './crewRestSlice.js';

const isCrewRestAction = isAnyOf(dutiesChanged, unassignedPlanChanged, restAlertChanged);
const needsDeviceUpdate = isAnyOf(isCrewRestAction, isAppActivated);
const isAppDeactivated = isAnyOf(appBackgrounded, appClosed);

const selectAlarmPeriods = (state, now) =>
  listAlarmPeriods(selectPendingRestPlans(state, now), selectRestAlertMinutes(state), now);

function addAlarmListeners(startListening) {
  startListening({
    matcher: needsDeviceUpdate,
    effect: (_action, { dispatch }) => dispatch(reconcileRestAlarms()),
  });

  startListening({
    matcher: isCrewRestAction,
    effect(_action, { dispatch, getOriginalState, getState }) {
      const now = Date.now();
      const period = findPeriodWithDroppedAlarm(
        selectAlarmPeriods(getOriginalState(), now),
        selectAlarmPeriods(getState(), now),
      );
      if (period) dispatch(noticeShown({ code: 'restAlarmDropped', crewLabel: period.crewLabel }));
    },
  });
}

/** The nudge of the open app; otherwise the scheduled notification gives it. */
function addNudgeListeners(startListening) {
  const { setDeadline, clearDeadline } = createDeadlineTimer();

  function scheduleNextNudge(listenerApi) {
    const { dispatch, getState, extra } = listenerApi;
    const now = Date.now();
    const plan = selectPendingRestPlans(getState(), now).find((other) => getNudgeAt(other) > now);
    clearDeadline();
    if (!plan) return;
    setDeadline(getNudgeAt(plan), () => {
      scheduleNextNudge(listenerApi);
      if (Date.now() >= getTimerStartAt(plan)) return;
      extra.haptics.playAlert();
      dispatch(noticeShown({ code: 'restStartsSoon' }));
    });
  }

  startListening({
    matcher: needsDeviceUpdate,
    effect: (_action, listenerApi) => scheduleNextNudge(listenerApi),
  });
  startListening({ matcher: isAppDeactivated, effect: clearDeadline });
}

/** The lock screen follows the first pending plan, whichever duty is shown. */
function addLiveActivityListeners(startListening) {
  const { setDeadline, clearDeadline } = createDeadlineTimer();

  function updateLiveActivity(listenerApi) {
    const { liveActivity } = listenerApi.extra;
    const now = Date.now();
    const [plan] = selectPendingRestPlans(listenerApi.getState(), now);
    clearDeadline();
    if (!plan) return liveActivity.end('crewRest');

    const startAt = getActivityStartAt(plan.periods);
    const content = now >= startAt ? buildRestActivity(plan.periods, now) : null;
    setDeadline(content?.endAt ?? startAt, () => updateLiveActivity(listenerApi));
    return content ? liveActivity.show('crewRest', content) : liveActivity.end('crewRest');
  }

  startListening({
    matcher: needsDeviceUpdate,
    effect: (_action, listenerApi) => updateLiveActivity(listenerApi),
  });
  startListening({ matcher: isAppDeactivated, effect: clearDeadline });
}

export function addCrewRestListeners(startListening) {
  addAlarmListeners(startListening);
  addNudgeListeners(startListening);
  addLiveActivityListeners(startListening);
}
