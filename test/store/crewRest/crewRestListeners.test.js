import { createAppStore } from '../../../store/createAppStore.js';
import { armCruiseTimer, toggleRestAlarm } from '../../../store/crewRest/alarmThunks.js';
import {
  selectPlannedRestMinutes,
  selectRestPeriods,
} from '../../../store/crewRest/crewRestSelectors.js';
import { cruiseTimerStopped, restPeriodsReplaced } from '../../../store/crewRest/crewRestSlice.js';
import { dutyDiscarded, dutyStarted } from '../../../store/ftl/dutySlice.js';
import { appBackgrounded, appClosed, appForegrounded } from '../../../store/lifecycleActions.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { createNightDuty, createPeriods, parseUtc } from '../../domain/crewRest/fixtures.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';

let services;
let store;

const advanceTo = (time) => jest.advanceTimersByTimeAsync(parseUtc(time) - Date.now());
const getActivity = () => services.liveActivity.activities.get('crewRest');

async function dispatchAndSettle(action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(1);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: parseUtc('00:10') });
  services = createFakeServices();
  store = await createAppStore(services);
  await dispatchAndSettle(dutyStarted(createNightDuty()));
  await dispatchAndSettle(restPeriodsReplaced(createPeriods()));
});

afterEach(() => {
  store.dispatch(appClosed());
});

test('the end of the duty cancels its alarms and says so', async () => {
  await dispatchAndSettle(toggleRestAlarm('captain', true));
  await dispatchAndSettle(dutyDiscarded());

  expect(await services.notificationGateway.listScheduled()).toEqual([]);
  expect(selectNotice(store.getState())).toEqual({
    code: 'restAlarmDropped',
    crewLabel: 'Captain',
  });
});

test('replaced periods keep the alarms of this device', async () => {
  await dispatchAndSettle(toggleRestAlarm('captain', true));
  await dispatchAndSettle(restPeriodsReplaced(createPeriods({ reliefPilot: { alarmOn: true } })));

  expect(selectRestPeriods(store.getState()).map(({ alarmOn }) => alarmOn)).toEqual([
    false,
    false,
    true,
  ]);
});

test('the planned rest keeps its identity when only the timer changes', async () => {
  const plannedRest = selectPlannedRestMinutes(store.getState());
  await dispatchAndSettle(armCruiseTimer());

  expect(selectPlannedRestMinutes(store.getState())).toBe(plannedRest);
});

describe('the nudge of an armed timer', () => {
  beforeEach(() => dispatchAndSettle(armCruiseTimer()));

  test('is a haptic 1 minute before the start', async () => {
    await advanceTo('00:28:59');
    expect(services.haptics.playedEffects).toEqual([]);
    await advanceTo('00:29');
    expect(services.haptics.playedEffects).toEqual(['alert']);
  });

  test('is a notification when the app is in the background', async () => {
    await dispatchAndSettle(appBackgrounded());
    await advanceTo('00:29');

    expect(services.haptics.playedEffects).toEqual([]);
    expect(await services.notificationGateway.listScheduled()).toMatchObject([
      { kind: 'alert', firesAt: parseUtc('00:29') },
    ]);
  });

  test('follows a correction of the device clock', async () => {
    jest.setSystemTime(parseUtc('00:20'));
    await advanceTo('00:29');

    expect(services.haptics.playedEffects).toEqual(['alert']);
  });

  test('is cancelled when the timer is disarmed', async () => {
    await dispatchAndSettle(cruiseTimerStopped());
    await advanceTo('00:31');

    expect(services.haptics.playedEffects).toEqual([]);
    expect(await services.notificationGateway.listScheduled()).toEqual([]);
  });
});

describe('the live activity', () => {
  test('counts down to the next rotation and lists the remaining periods in UTC', async () => {
    await advanceTo('03:00');

    expect(getActivity()).toMatchObject({
      title: 'Crew rest · rotation 05:30 UTC',
      lines: ['03:00 – 05:30 UTC · First officer', '05:30 – 08:00 UTC · Captain'],
      endAt: parseUtc('05:30'),
      dismissAt: parseUtc('08:00'),
    });
  });

  test('ends once all periods are over', async () => {
    await advanceTo('07:59');
    expect(getActivity()).toBeDefined();
    await advanceTo('08:00');
    expect(getActivity()).toBeUndefined();
  });

  test('is started again on return to the foreground', async () => {
    services.liveActivity.activities.clear();
    await dispatchAndSettle(appForegrounded());

    expect(getActivity()).toBeDefined();
  });
});
