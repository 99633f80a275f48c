import { getAlarmState } from '../../../domain/crewRest/alarmState.js';
import { getAlarmId } from '../../../domain/crewRest/restNotifications.js';
import { createPeriods, parseUtc } from './fixtures.js';

const [period] = createPeriods({ reliefPilot: { alarmOn: true } });

function getStateWithResult({
  firesAt = parseUtc('02:55'),
  status = 'scheduled',
  now = parseUtc('01:00'),
}) {
  const results = [{ id: getAlarmId(period), firesAt, status }];
  const capabilities = { ringsInSilentMode: true, hasExactTiming: true, isAlarmMuted: false };
  return getAlarmState(period, {
    restAlertMinutes: 5,
    alarmStatus: { results, capabilities },
    now,
  });
}

test('is scheduled when the device confirms the end minus the rest alert', () => {
  expect(getStateWithResult({})).toEqual({
    firesAt: parseUtc('02:55'),
    isScheduled: true,
    warning: null,
  });
});

test('is not scheduled while the device has confirmed only another time', () => {
  expect(getStateWithResult({ firesAt: parseUtc('03:25') }).isScheduled).toBe(false);
});

test('has no warning once the period is over', () => {
  expect(getStateWithResult({ status: 'past', now: parseUtc('03:00') }).warning).toBeNull();
});
