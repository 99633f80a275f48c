import { EMPTY_REST_PLAN } from '../../../domain/crewRest/restPlanSchema.js';
import { shiftDuty } from '../../../domain/ftl/reportTimes.js';
import { DAY_MS } from '../../../domain/time/units.js';
import { selectRestPlan } from '../../../store/crewRest/crewRestSelectors.js';
import { unassignedPlanChanged } from '../../../store/crewRest/crewRestSlice.js';
import { clearRestPlan } from '../../../store/crewRest/crewRestThunks.js';
import { showDuty } from '../../../store/ftl/dutyThunks.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { createNightDuty, createPeriods, parseUtc } from '../../domain/crewRest/fixtures.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildDutyState } from '../../fixtures/ftlDuties.js';
import { launchStore } from '../../support/launchStore.js';
import { runWithTimers } from '../../support/runWithTimers.js';
import { seedStoredState } from '../../support/storedState.js';

const TONIGHT = createNightDuty({
  restPlan: {
    periods: createPeriods({ captain: { alarmOn: true } }),
    cruiseTimer: { isArmed: true },
  },
});
const TOMORROW = { ...shiftDuty(TONIGHT, DAY_MS), id: 'tomorrow' };

let services;
let store;

const advanceTo = (time, day) => jest.advanceTimersByTimeAsync(parseUtc(time, day) - Date.now());
const getActivity = () => services.liveActivity.activities.get('crewRest');
const listScheduledTimes = () =>
  [...services.notificationGateway.entries.values()].map(({ firesAt }) => firesAt).sort();

beforeEach(async () => {
  jest.useFakeTimers({ now: parseUtc('00:10') });
  services = createFakeServices();
  services.notificationGateway.permission = 'granted';
  await seedStoredState(services, buildDutyState([TONIGHT, TOMORROW]));
  store = await runWithTimers(launchStore(services));
  store.dispatch(showDuty('tomorrow'));
  await advanceTo('00:11');
});

test('each duty has its nudge and its alarm', () => {
  expect(listScheduledTimes()).toEqual([
    parseUtc('00:29'),
    parseUtc('07:55'),
    parseUtc('00:29', 14),
    parseUtc('07:55', 14),
  ]);
});

test('clearing one plan leaves the notifications of the other', async () => {
  store.dispatch(clearRestPlan());
  await advanceTo('00:12');

  expect(listScheduledTimes()).toEqual([parseUtc('00:29'), parseUtc('07:55')]);
});

test('a dropped alarm is reported although another duty has one for the same role', () => {
  store.dispatch(clearRestPlan());

  expect(selectNotice(store.getState()).code).toBe('restAlarmDropped');
});

test('the open app nudges once before each plan', async () => {
  await advanceTo('00:30', 14);

  expect(services.haptics.playedEffects).toEqual(['alert', 'alert']);
});

test('an opened duty shows its own plan while one without a duty is pending', () => {
  store.dispatch(unassignedPlanChanged({ ...EMPTY_REST_PLAN, periods: createPeriods() }));

  expect(selectRestPlan(store.getState()).duty.id).toBe('tomorrow');
});

describe('the live activity', () => {
  test('follows the next plan and not the shown duty', () => {
    expect(getActivity().endAt).toBe(parseUtc('00:30'));
  });

  test('is absent between the plans', async () => {
    await advanceTo('18:29');

    expect(getActivity()).toBeUndefined();
  });

  test('returns 6 hours before the second plan', async () => {
    await advanceTo('18:30');

    expect(getActivity().endAt).toBe(parseUtc('00:30', 14));
  });
});
