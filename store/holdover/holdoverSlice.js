import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_INPUTS } from '../../domain/holdover/inputs.js';

const MAX_RECENT_FLUID_COUNT = 4;

const initialState = {
  inputs: DEFAULT_INPUTS,
  conditionsEnteredAt: null,
  recentFluidIds: [],
  /** Holds its own limits, so that the strip and the alerts need no tables. */
  timer: null,
  /** Null, "denied", "failed" or "inexact". It is read from the device on each activation. */
  notificationProblem: null,
};

export const holdoverSlice = createSlice({
  name: 'holdover',
  initialState,
  reducers: {
    /** One action sets the inputs and the `timer` that follows from them, so they are saved together. */
    inputsChanged(state, { payload: { changes, timer, changedAt } }) {
      Object.assign(state.inputs, changes);
      state.timer = timer;
      if ('weatherCondition' in changes || 'oatC' in changes) state.conditionsEnteredAt = changedAt;
      if (changes.fluidId) {
        const otherFluidIds = state.recentFluidIds.filter((id) => id !== changes.fluidId);
        state.recentFluidIds = [changes.fluidId, ...otherFluidIds].slice(0, MAX_RECENT_FLUID_COUNT);
      }
    },
    conditionsCleared(state) {
      state.inputs.weatherCondition = null;
      state.inputs.oatC = null;
      state.conditionsEnteredAt = null;
    },
    timerChanged(state, { payload: timer }) {
      state.timer = timer;
    },
    holdMarked(state, { payload: holdAt }) {
      state.timer.holds.push(holdAt);
    },
    notificationsChecked(state, { payload: notificationProblem }) {
      state.notificationProblem = notificationProblem;
    },
  },
  selectors: {
    selectHoldoverInputs: (state) => state.inputs,
    selectHoldoverTimer: (state) => state.timer,
    selectConditionsEnteredAt: (state) => state.conditionsEnteredAt,
    selectRecentFluidIds: (state) => state.recentFluidIds,
    selectNotificationProblem: (state) => state.notificationProblem,
  },
});

export const { inputsChanged, conditionsCleared, timerChanged, holdMarked, notificationsChecked } =
  holdoverSlice.actions;
export const {
  selectHoldoverInputs,
  selectHoldoverTimer,
  selectConditionsEnteredAt,
  selectRecentFluidIds,
  selectNotificationProblem,
} = holdoverSlice.selectors;
