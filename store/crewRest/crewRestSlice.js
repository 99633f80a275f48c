import { createSlice } from '@reduxjs/toolkit';
import { boolean, mixed, number, object } from 'yup';
import { MAX_REST_ALERT_MINUTES } from '../../domain/crewRest/restNotifications.js';
import {
  createIntegerSchema,
  createListSchema,
  createOptionalSchema,
} from '../../domain/schemaFields.js';
import { isDutyEnded } from '../ftl/dutySlice.js';

const findPeriod = (state, id) => state.periods.find((period) => period.id === id);

export const crewRestSchema = object({
  /** `[{ id, role, crewLabel, startAt, endAt, alarmOn }]`, ordered by `startAt`. */
  periods: createListSchema(mixed()),
  /** null, `{ isArmed: true }` to run from the planned start, or `{ startedAt }`. */
  cruiseTimer: createOptionalSchema(object({ isArmed: boolean(), startedAt: number() })),
  restAlertMinutes: createIntegerSchema(0, MAX_REST_ALERT_MINUTES).default(5),
});

export const crewRestSlice = createSlice({
  name: 'crewRest',
  initialState: crewRestSchema.cast({}),
  reducers: {
    /** Alarms belong to this device: a period keeps its stored `alarmOn`, whatever the payload says. */
    restPeriodsReplaced(state, { payload: periods }) {
      state.periods = periods
        .map((period) => ({ ...period, alarmOn: findPeriod(state, period.id)?.alarmOn ?? false }))
        .sort((first, second) => first.startAt - second.startAt);
      if (periods.length === 0) state.cruiseTimer = null;
    },
    /** The undo of a deletion or a start. It does not undo an alarm that was toggled since. */
    restPlanRestored(state, { payload: { periods, cruiseTimer } }) {
      state.periods = periods.map((period) => ({
        ...period,
        alarmOn: findPeriod(state, period.id)?.alarmOn ?? period.alarmOn,
      }));
      state.cruiseTimer = cruiseTimer;
    },
    restAlarmToggled(state, { payload: { id, alarmOn } }) {
      const period = findPeriod(state, id);
      if (period) period.alarmOn = alarmOn;
    },
    restAlertChanged(state, { payload: restAlertMinutes }) {
      state.restAlertMinutes = restAlertMinutes;
    },
    cruiseTimerArmed(state) {
      state.cruiseTimer = { isArmed: true };
    },
    cruiseTimerStarted(state, { payload: { startedAt, periods } }) {
      Object.assign(state, { periods, cruiseTimer: { startedAt } });
    },
    cruiseTimerStopped(state) {
      state.cruiseTimer = null;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isDutyEnded, (state) => ({ ...state, periods: [], cruiseTimer: null })),
});

export const {
  restPeriodsReplaced,
  restPlanRestored,
  restAlarmToggled,
  restAlertChanged,
  cruiseTimerArmed,
  cruiseTimerStarted,
  cruiseTimerStopped,
} = crewRestSlice.actions;
