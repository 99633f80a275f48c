import { isAnyOf } from '@reduxjs/toolkit';
import {
  buildLiveActivityContent,
  findAlertWarning,
  HOLDOVER_ID_PREFIX,
  isAlarmUnavailable,
  listTimerNotifications,
} from '../../domain/holdover/timerAlerts.js';
import { isAppActivated } from '../lifecycleActions.js';
import { noticeDismissed, selectNotice } from '../notices/noticeSlice.js';
import { reconcileNotifications } from '../notifications/reconcileNotifications.js';
import {
  holdoverChanged,
  holdoverRestored,
  selectHoldover,
  selectHoldoverTimer,
} from './holdoverSlice.js';
import { alertsChecked, pendingUndoChanged } from './holdoverStatusSlice.js';
import { clearStaleHoldover } from './holdoverThunks.js';

const isUndoAction = isAnyOf(holdoverRestored, pendingUndoChanged);

// Android has one permission for both kinds, and would repeat a refused prompt.
async function requestPermissions(notificationGateway) {
  const alertPermission = await notificationGateway.requestPermission('alert');
  if (alertPermission === 'granted') await notificationGateway.requestPermission('alarm');
}

async function syncNotifications({ dispatch, getState, extra }) {
  function scheduleEntries(expiryKind) {
    const entries = listTimerNotifications(selectHoldover(getState()), expiryKind);
    return reconcileNotifications(extra, HOLDOVER_ID_PREFIX, entries);
  }

  const alarmResults = await scheduleEntries('alarm');
  const results = isAlarmUnavailable(alarmResults) ? await scheduleEntries('alert') : alarmResults;
  const capabilities = await extra.notificationGateway.getCapabilities();
  dispatch(alertsChecked(findAlertWarning(results, capabilities)));
}

function syncLiveActivity({ getState, extra: { liveActivity } }) {
  const content = buildLiveActivityContent(selectHoldoverTimer(getState()), Date.now());
  if (content) liveActivity.show('holdover', content);
  else liveActivity.end('holdover');
}

const isTimerEdit = (action, state, previousState) =>
  isAnyOf(holdoverChanged, holdoverRestored)(action) &&
  selectHoldoverTimer(state) !== selectHoldoverTimer(previousState);

export function addHoldoverListeners(startListening) {
  startListening({
    matcher: isAppActivated,
    async effect(_action, listenerApi) {
      listenerApi.dispatch(clearStaleHoldover());
      syncLiveActivity(listenerApi);
      await syncNotifications(listenerApi);
    },
  });

  // The undo would overwrite the newer state.
  startListening({
    actionCreator: holdoverChanged,
    effect(_action, { dispatch, getState }) {
      if (isUndoAction(selectNotice(getState())?.undoAction)) dispatch(noticeDismissed());
    },
  });

  startListening({
    predicate: isTimerEdit,
    async effect(_action, listenerApi) {
      const { getOriginalState, extra } = listenerApi;
      const isNewTimer = selectHoldoverTimer(getOriginalState()) === null;
      syncLiveActivity(listenerApi);
      if (isNewTimer) await requestPermissions(extra.notificationGateway);
      await syncNotifications(listenerApi);
    },
  });
}
