import { formatUtcTime } from '../time/formatTime.js';
import { MINUTE_MS, SECOND_MS } from '../time/units.js';
import { getNudgeAt, getTimerStartAt } from './cruiseTimer.js';

export const MAX_REST_ALERT_MINUTES = 30;
export const TEST_ALARM_DELAY_SECONDS = 10;
export const REST_ID_PREFIX = 'crewRest/';
export const TEST_ALARM_ID = 'testAlarm';
export const NUDGE_ID = `${REST_ID_PREFIX}nudge`;
export const NUDGE_TITLE = 'Crew rest starts in 1 minute';

// Periods of different duties have the same ids.
export const getAlarmId = (period) => `${REST_ID_PREFIX}alarm/${period.id}/${period.endAt}`;

export const getAlarmAt = (period, restAlertMinutes) => period.endAt - restAlertMinutes * MINUTE_MS;

/** Returns the alarms and the nudge that `restPlan` calls for, including past ones. */
export function listRestNotifications(restPlan, restAlertMinutes) {
  const alarms = restPlan.periods
    .filter((period) => period.alarmOn)
    .map((period) => ({
      id: getAlarmId(period),
      firesAt: getAlarmAt(period, restAlertMinutes),
      kind: 'alarm',
      title: `Rest ends ${formatUtcTime(period.endAt)}`,
      body: period.crewLabel,
    }));

  const nudgeAt = getNudgeAt(restPlan);
  if (nudgeAt === null) return alarms;
  const nudge = {
    id: `${NUDGE_ID}/${nudgeAt}`,
    firesAt: nudgeAt,
    kind: 'alert',
    title: NUDGE_TITLE,
    body: `The cruise timer starts at ${formatUtcTime(getTimerStartAt(restPlan))}.`,
    isHiddenInForeground: true,
  };
  return [...alarms, nudge];
}

export const createTestAlarm = (now) => ({
  id: TEST_ALARM_ID,
  firesAt: now + TEST_ALARM_DELAY_SECONDS * SECOND_MS,
  kind: 'alarm',
  title: 'Test alarm',
  body: 'Rest alarms sound like this.',
});
