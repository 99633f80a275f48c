import { isAnyOf } from '@reduxjs/toolkit';
import {
  buildLiveActivityContent,
  listTimerNotifications,
  NOTIFICATION_ID_PREFIX,
} from '../../domain/holdover/timerAlerts.js';
import { isAppActivated } from '../lifecycleActions.js';
import { noticeDismissed, selectNotice } from '../notices/noticeSlice.js';
import { reconcileNotifications } from '../notifications/reconcileNotifications.js';
import {
  inputsChanged,
  notificationsChecked,
  selectHoldoverInputs,
  selectHoldoverTimer,
  timerChanged,
  timerRestored,
} from './holdoverSlice.js';
import { clearStaleHoldover } from './stopThunks.js';

async function findNotificationProblem(notificationGateway, outcomes) {
  const statuses = outcomes.map(({ status }) => status);
  if (statuses.includes('denied')) return 'denied';
  if (statuses.includes('failed')) return 'failed';
  if (!statuses.includes('scheduled')) return null;
  const { hasExactTiming } = await notificationGateway.getCapabilities();
  return hasExactTiming ? null : 'inexact';
}

async function syncNotifications({ dispatch, getState, extra }) {
  const entries = listTimerNotifications(
    selectHoldoverTimer(getState()),
    selectHoldoverInputs(getState()),
  );
  const outcomes = await reconcileNotifications(extra, NOTIFICATION_ID_PREFIX, entries);
  dispatch(
    notificationsChecked(await findNotificationProblem(extra.notificationGateway, outcomes)),
  );
}

function syncLiveActivity({ getState, extra: { liveActivity } }) {
  const content = buildLiveActivityContent(selectHoldoverTimer(getState()), Date.now());
  if (content) liveActivity.show('holdover', content);
  else liveActivity.end('holdover');
}

const isTimerEdit = (action, state, previousState) =>
  isAnyOf(inputsChanged, timerChanged, timerRestored)(action) &&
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

  // The undo would overwrite the newer inputs or timer.
  startListening({
    matcher: isAnyOf(inputsChanged, timerChanged),
    effect(_action, { dispatch, getState }) {
      if (timerRestored.match(selectNotice(getState())?.undoAction)) dispatch(noticeDismissed());
    },
  });

  startListening({
    predicate: isTimerEdit,
    async effect(_action, listenerApi) {
      const { getState, extra } = listenerApi;
      syncLiveActivity(listenerApi);
      if (selectHoldoverTimer(getState())) await extra.notificationGateway.requestPermission();
      await syncNotifications(listenerApi);
    },
  });
}
