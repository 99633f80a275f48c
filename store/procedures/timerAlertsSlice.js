import { createAction, createSlice } from '@reduxjs/toolkit';

export const alertPermissionAnswered = createAction('timerAlerts/alertPermissionAnswered');

/** Whether the running step timers lack their notifications, and so are silent in the background. */
export const timerAlertsSlice = createSlice({
  name: 'timerAlerts',
  initialState: { areAlertsMissing: false },
  reducers: {
    timerAlertsChecked(state, { payload: outcomes }) {
      state.areAlertsMissing = outcomes.some(({ status }) => ['denied', 'failed'].includes(status));
    },
  },
  selectors: {
    selectAreAlertsMissing: (state) => state.areAlertsMissing,
  },
});

export const { timerAlertsChecked } = timerAlertsSlice.actions;
export const { selectAreAlertsMissing } = timerAlertsSlice.selectors;

/** Shows the system's prompt, or its settings once that prompt has been refused. */
export const requestTimerAlerts =
  () =>
  async (dispatch, _getState, { notificationGateway }) => {
    const isRefused = (await notificationGateway.getPermission()) === 'denied';
    if (isRefused) await notificationGateway.openSettings('notifications');
    else await notificationGateway.requestPermission();
    dispatch(alertPermissionAnswered());
  };
