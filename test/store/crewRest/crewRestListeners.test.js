import { moveReport } from '../../../domain/ftl/reportTimes.js';
import { DAY_MS } from '../../../domain/time/units.js';
import { createAppStore } from '../../../store/createAppStore.js';
import { armCruiseTimer, toggleRestAlarm } from '../../../store/crewRest/alarmThunks.js';
import { disarmCruiseTimer, editRestPeriods } from '../../../store/crewRest/crewRestThunks.js';
import { deleteDuty, saveDuty } from '../../../store/ftl/dutyThunks.js';
import { selectDuty } from '../../../store/ftl/dutyViewSlice.js';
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
  await dispatchAndSettle(saveDuty(createNightDuty()));
  await dispatchAndSettle(editRestPeriods(createPeriods()));
});

afterEach(() => {
  store.dispatch(appClosed());
});

const listAlarmTimes = async () =>
  (await services.notificationGateway.listScheduled()).map(({ firesAt }) => firesAt);

describe('an alarm', () => {
  const getDuty = () => selectDuty(store.getState());
  const moveToTomorrow = (duty) => moveReport(duty, duty.reportAt + DAY_MS, 0);

  beforeEach(() => dispatchAndSettle(toggleRestAlarm('captain', true)));

  test('is cancelled with its duty', async () => {
    await dispatchAndSettle(deleteDuty(getDuty()));

    expect(await listAlarmTimes()).toEqual([]);
  });

  test('returns when the deletion of its duty is undone', async () => {
    await dispatchAndSettle(deleteDuty(getDuty()));
    await dispatchAndSettle(selectNotice(store.getState()).undoAction);

    expect(await listAlarmTimes()).toEqual([parseUtc('07:55')]);
  });

  test('follows its duty to tomorrow', async () => {
    await dispatchAndSettle(saveDuty(moveToTomorrow(getDuty())));

    expect(await listAlarmTimes()).toEqual([parseUtc('07:55', 14)]);
  });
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
    await dispatchAndSettle(disarmCruiseTimer());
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
