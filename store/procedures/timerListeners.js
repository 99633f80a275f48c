import { isAnyOf } from '@reduxjs/toolkit';
import { listTimerAlerts, TIMER_ALERT_ID_PREFIX } from '../../domain/checklist/stepTimers.js';
import { DAY_MS } from '../../domain/time/units.js';
import { selectStartedIds } from '../checklist/checklistSelectors.js';
import { selectTimers } from '../checklist/progressSelectors.js';
import { selectDocumentsById, startedDocumentLoaded } from '../checklist/startedDocumentsSlice.js';
import { appClosed, isAppActivated } from '../lifecycleActions.js';
import { reconcileNotifications } from '../notifications/reconcileNotifications.js';
import {
  alertPermissionAnswered,
  alertPermissionRead,
  timerAlertsChecked,
} from './timerAlertsSlice.js';

const needsReconciling = isAnyOf(
  isAppActivated,
  appClosed,
  startedDocumentLoaded,
  alertPermissionAnswered,
);

export function addTimerListeners(startListening) {
  let expiryTimeoutId;

  async function scheduleSignals(listenerApi) {
    const { dispatch, getState, extra } = listenerApi;
    const state = getState();
    // Until its document is read, a timer is unknown and its scheduled alerts must stay.
    if (selectStartedIds(state).some((id) => selectDocumentsById(state)[id] === undefined)) return;

    const alerts = listTimerAlerts(selectTimers(state), Date.now());
    clearTimeout(expiryTimeoutId);
    const nextAlert = alerts.find(({ firesAt }) => firesAt > Date.now());
    if (nextAlert) {
      expiryTimeoutId = setTimeout(
        () => {
          extra.haptics.playAlert();
          scheduleSignals(listenerApi);
        },
        Math.min(nextAlert.firesAt - Date.now(), DAY_MS),
      );
    }
    const outcomes = await reconcileNotifications(extra, TIMER_ALERT_ID_PREFIX, alerts);
    dispatch(timerAlertsChecked(outcomes));
  }

  startListening({
    predicate: (action, state, previousState) =>
      needsReconciling(action) || selectTimers(previousState) !== selectTimers(state),
    effect: (action, listenerApi) =>
      appClosed.match(action) ? clearTimeout(expiryTimeoutId) : scheduleSignals(listenerApi),
  });

  startListening({
    matcher: isAppActivated,
    async effect(_action, { dispatch, extra }) {
      dispatch(alertPermissionRead(await extra.notificationGateway.getPermission()));
    },
  });
}
