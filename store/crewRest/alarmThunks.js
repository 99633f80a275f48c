import { findAlarmWarning } from '../../domain/crewRest/alarmState.js';
import {
  createTestAlarm,
  listRestNotifications,
  REST_ID_PREFIX,
  TEST_ALARM_ID,
} from '../../domain/crewRest/restNotifications.js';
import { DAY_MS } from '../../domain/time/units.js';
import { reconcileNotifications } from '../notifications/reconcileNotifications.js';
import { restAlarmsReconciled } from './alarmStatusSlice.js';
import { selectPendingRestPlans, selectRestPlan } from './crewRestSelectors.js';
import { selectRestAlertMinutes } from './crewRestSlice.js';
import { changeRestPlan } from './crewRestThunks.js';

export const reconcileRestAlarms =
  () =>
  async (dispatch, getState, { notificationGateway, logger }) => {
    const capabilities = await notificationGateway.getCapabilities();
    // Read after the await, so the last run in the queue always has the latest state.
    const entries = selectPendingRestPlans(getState(), Date.now() - DAY_MS).flatMap((plan) =>
      listRestNotifications(plan, selectRestAlertMinutes(getState())),
    );
    const results = await reconcileNotifications(
      { notificationGateway, logger },
      REST_ID_PREFIX,
      entries,
    );
    dispatch(restAlarmsReconciled({ results, capabilities }));
  };

/** A refused request is stored too, so the alarm is set as soon as permission is granted. */
export const toggleRestAlarm =
  (id, alarmOn) =>
  async (dispatch, getState, { notificationGateway }) => {
    if (alarmOn) await notificationGateway.requestPermission('alarm');
    const periods = selectRestPlan(getState()).periods.map((period) =>
      period.id === id ? { ...period, alarmOn } : period,
    );
    dispatch(changeRestPlan({ periods }));
  };

export const armCruiseTimer =
  () =>
  async (dispatch, _getState, { notificationGateway }) => {
    dispatch(changeRestPlan({ cruiseTimer: { isArmed: true } }));
    await notificationGateway.requestPermission('alert');
    await dispatch(reconcileRestAlarms());
  };

/** Resolves to `{ firesAt, isScheduled, warning }`, like getAlarmState. */
export const scheduleTestAlarm =
  () =>
  async (_dispatch, _getState, { notificationGateway, logger }) => {
    await notificationGateway.requestPermission('alarm');
    const entries = [createTestAlarm(Date.now())];
    const [{ firesAt, status }] = await reconcileNotifications(
      { notificationGateway, logger },
      TEST_ALARM_ID,
      entries,
    );
    const warning = findAlarmWarning(status, await notificationGateway.getCapabilities());
    return { firesAt, isScheduled: status === 'scheduled', warning };
  };

export const cancelTestAlarm =
  () =>
  (_dispatch, _getState, { notificationGateway, logger }) =>
    reconcileNotifications({ notificationGateway, logger }, TEST_ALARM_ID, []);
