import { createSlice } from '@reduxjs/toolkit';
import { number, object } from 'yup';
import { inputsSchema, OBSERVED_INPUT_NAMES } from '../../domain/holdover/inputs.js';
import { timerSchema } from '../../domain/holdover/timer.js';
import {
  createEnumSchema,
  createListSchema,
  createMapSchema,
  createOptionalSchema,
  instantSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../../domain/schemaFields.js';

const MAX_RECENT_FLUID_COUNT = 4;

export const holdoverSchema = object({
  inputs: inputsSchema,
  /** Maps each entered name of OBSERVED_INPUT_NAMES to the instant of its entry. */
  enteredAtByInput: createMapSchema(instantSchema),
  /** Set while the weather condition comes from the visibility table. */
  snowVisibility: createOptionalSchema(
    object({
      period: createEnumSchema(['day', 'night']),
      maxVisibilityM: number().defined().nullable(),
    }),
  ),
  recentFluidIds: createListSchema(requiredTextSchema),
  /** Holds its own limits, so that the strip and the alerts need no tables. */
  timer: createOptionalSchema(timerSchema),
  /** Null, "denied", "failed" or "inexact". It is read from the device on each activation. */
  notificationProblem: optionalTextSchema,
});

export const holdoverSlice = createSlice({
  name: 'holdover',
  initialState: holdoverSchema.cast({}),
  reducers: {
    /** One action sets the `inputs` and `timer` that follow from `changes`, so they are saved together. */
    inputsChanged(state, { payload: { changes, changedAt, inputs, snowVisibility, timer } }) {
      Object.assign(state, { inputs, snowVisibility, timer });
      for (const name of OBSERVED_INPUT_NAMES) {
        if (name in changes) state.enteredAtByInput[name] = changedAt;
      }
      if (changes.fluidId) {
        const otherFluidIds = state.recentFluidIds.filter((id) => id !== changes.fluidId);
        state.recentFluidIds = [changes.fluidId, ...otherFluidIds].slice(0, MAX_RECENT_FLUID_COUNT);
      }
    },
    inputsCleared(state, { payload: names }) {
      for (const name of names) {
        state.inputs[name] = null;
        delete state.enteredAtByInput[name];
      }
      if (names.includes('weatherCondition')) state.snowVisibility = null;
    },
    timerChanged(state, { payload: timer }) {
      state.timer = timer;
    },
    /** Stopping can clear stale inputs, so they return with the timer. */
    timerRestored(state, { payload: { inputs, enteredAtByInput, snowVisibility, timer } }) {
      Object.assign(state, { inputs, enteredAtByInput, snowVisibility, timer });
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
    selectEnteredAtByInput: (state) => state.enteredAtByInput,
    selectSnowVisibility: (state) => state.snowVisibility,
    selectRecentFluidIds: (state) => state.recentFluidIds,
    selectNotificationProblem: (state) => state.notificationProblem,
  },
});

export const {
  inputsChanged,
  inputsCleared,
  timerChanged,
  timerRestored,
  holdMarked,
  notificationsChecked,
} = holdoverSlice.actions;
export const {
  selectHoldoverInputs,
  selectHoldoverTimer,
  selectEnteredAtByInput,
  selectSnowVisibility,
  selectRecentFluidIds,
  selectNotificationProblem,
} = holdoverSlice.selectors;
