import { createSlice } from '@reduxjs/toolkit';

/** What the device last confirmed. It is not stored, so each launch asks the device again. */
export const alarmStatusSlice = createSlice({
  name: 'alarmStatus',
  initialState: { results: [], capabilities: null },
  reducers: {
    restAlarmsReconciled: (_state, { payload: alarmStatus }) => alarmStatus,
  },
  selectors: {
    selectAlarmStatus: (state) => state,
  },
});

export const { restAlarmsReconciled } = alarmStatusSlice.actions;
export const { selectAlarmStatus } = alarmStatusSlice.selectors;
