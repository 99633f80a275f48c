import { createAction, createSlice } from '@reduxjs/toolkit';

export const alertPermissionAnswered = createAction('timerAlerts/alertPermissionAnswered');

/** Whether step timers can signal in the background. */
export const timerAlertsSlice = createSlice({
  name: 'timerAlerts',
  initialState: { areAlertsMissing: false, permission: null, isPromptAnswered: false },
  reducers: {
    timerAlertsChecked(state, { payload: results }) {
      state.areAlertsMissing = results.some(({ status }) => ['denied', 'failed'].includes(status));
    },
    alertPermissionRead(state, { payload: permission }) {
      state.permission = permission;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(alertPermissionAnswered, (state) => {
      state.isPromptAnswered = true;
    });
  },
  selectors: {
    selectAreAlertsMissing: (state) => state.areAlertsMissing,
    // Android allows a second prompt after a refusal.
    selectNeedsAlertPrompt: (state) =>
      state.permission === 'undetermined' && !state.isPromptAnswered,
  },
});

export const { timerAlertsChecked, alertPermissionRead } = timerAlertsSlice.actions;
export const { selectAreAlertsMissing, selectNeedsAlertPrompt } = timerAlertsSlice.selectors;

/** Shows the system's prompt, or its settings once that prompt has been refused. */
export const requestTimerAlerts =
  () =>
  async (dispatch, _getState, { notificationGateway }) => {
    const isRefused = (await notificationGateway.getPermission()) === 'denied';
    if (isRefused) await notificationGateway.openSettings('notifications');
    else await notificationGateway.requestPermission();
    dispatch(alertPermissionAnswered());
  };
