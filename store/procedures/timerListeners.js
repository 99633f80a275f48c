import { isAnyOf } from '@reduxjs/toolkit';
import { listTimerAlerts, TIMER_ALERT_ID_PREFIX } from '../../domain/checklist/stepTimers.js';
import { selectStartedIds } from '../checklist/checklistSelectors.js';
import { selectTimers } from '../checklist/progressSelectors.js';
import { selectDocumentsById, startedDocumentLoaded } from '../checklist/startedDocumentsSlice.js';
import { appClosed, isAppActivated } from '../lifecycleActions.js';
import { createDeadlineTimer } from '../notifications/createDeadlineTimer.js';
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
  const { setDeadline, clearDeadline } = createDeadlineTimer();

  async function scheduleSignals(listenerApi) {
    const { dispatch, getState, extra } = listenerApi;
    const state = getState();
    // Until its document is read, a timer is unknown and its scheduled alerts must stay.
    if (selectStartedIds(state).some((id) => selectDocumentsById(state)[id] === undefined)) return;

    const alerts = listTimerAlerts(selectTimers(state), Date.now());
    clearDeadline();
    const nextAlert = alerts.find(({ firesAt }) => firesAt > Date.now());
    if (nextAlert) {
      setDeadline(nextAlert.firesAt, () => {
        extra.haptics.playAlert();
        scheduleSignals(listenerApi);
      });
    }
    const results = await reconcileNotifications(extra, TIMER_ALERT_ID_PREFIX, alerts);
    dispatch(timerAlertsChecked(results));
  }

  startListening({
    predicate: (action, state, previousState) =>
      needsReconciling(action) || selectTimers(previousState) !== selectTimers(state),
    effect: (action, listenerApi) =>
      appClosed.match(action) ? clearDeadline() : scheduleSignals(listenerApi),
  });

  startListening({
    matcher: isAppActivated,
    async effect(_action, { dispatch, extra }) {
      dispatch(alertPermissionRead(await extra.notificationGateway.getPermission()));
    },
  });
}
