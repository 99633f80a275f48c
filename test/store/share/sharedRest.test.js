import { EMPTY_REST_PLAN } from '../../../domain/crewRest/restPlanSchema.js';
import { splitCruise } from '../../../domain/crewRest/splitCruise.js';
import { toggleRestAlarm } from '../../../store/crewRest/alarmThunks.js';
import { selectUnassignedPlan } from '../../../store/crewRest/crewRestSlice.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { restPlanChosen } from '../../../store/share/offersSlice.js';
import { acceptDutyOffer } from '../../../store/share/offerThunks.js';
import {
  buildRestState,
  createNightDuty,
  createPeriods,
  createRange,
  parseUtc,
} from '../../domain/crewRest/fixtures.js';
import { launchReceiver } from './receiveDuty.js';

const EARLIER_END = { endAt: parseUtc('05:15') };
const OWN_PERIODS = createPeriods({ firstOfficer: { alarmOn: true } });
const SHARED_PLAN = {
  periods: createPeriods({ firstOfficer: EARLIER_END, captain: { alarmOn: true } }),
};
const MERGED_PERIODS = createPeriods({ firstOfficer: { ...EARLIER_END, alarmOn: true } });

const launchWithRest = (duty, periods = OWN_PERIODS) =>
  launchReceiver(buildRestState(duty, { periods }));

test('the rest and the alarm that the receiver planned stay', async () => {
  const receiver = await launchWithRest(createNightDuty());

  expect(receiver.acceptShare(createNightDuty(), SHARED_PLAN).restPlan.periods).toEqual(
    OWN_PERIODS,
  );
});

test('a receiver who chooses the shared rest keeps their alarm and gets no other', async () => {
  const receiver = await launchWithRest(createNightDuty());

  receiver.receiveOffer(createNightDuty(), SHARED_PLAN);
  receiver.dispatch(restPlanChosen(true));
  receiver.dispatch(acceptDutyOffer());

  expect(receiver.getDuty().restPlan.periods).toEqual(MERGED_PERIODS);
});

test('received rest follows the next share, with its alarm', async () => {
  const receiver = await launchWithRest(null, []);
  receiver.acceptShare(createNightDuty(), { periods: createPeriods() });
  await receiver.dispatch(toggleRestAlarm('firstOfficer', true));

  expect(receiver.acceptShare(createNightDuty(), SHARED_PLAN).restPlan.periods).toEqual(
    MERGED_PERIODS,
  );
});

test('a share without rest removes none', async () => {
  const receiver = await launchWithRest(createNightDuty());

  expect(receiver.acceptShare(createNightDuty()).restPlan.periods).toEqual(OWN_PERIODS);
});

test('the pilots’ rest does not replace that of the cabin', async () => {
  const cabinPeriods = splitCruise('twoCabinGroups', createRange('02:00', '06:00'));
  const receiver = await launchWithRest(createNightDuty({ crewType: 'CC' }), cabinPeriods);

  expect(receiver.acceptShare(null, SHARED_PLAN).restPlan.periods).toEqual(cabinPeriods);
});

test('a longer limit from shared rest is withheld until it is confirmed', async () => {
  const receiver = await launchWithRest(createNightDuty({ augmentation: 'none' }), []);

  receiver.acceptShare(createNightDuty(), SHARED_PLAN);
  expect(receiver.getEvaluation().limitAt).toBeNull();

  receiver.confirmDuty();
  expect(receiver.getEvaluation().limitAt).toBe(parseUtc('13:30'));
});

test('rest without a duty joins the receiver’s duty of that time', async () => {
  const receiver = await launchWithRest(createNightDuty());

  expect(receiver.acceptShare(null, SHARED_PLAN)).toMatchObject({
    id: 'duty',
    restPlan: { periods: MERGED_PERIODS },
  });
});

test('rest without a duty is stored without one when the receiver has none', async () => {
  const receiver = await launchWithRest(null);

  receiver.acceptShare(null, SHARED_PLAN);

  expect(selectUnassignedPlan(receiver.getState()).periods).toEqual(MERGED_PERIODS);
});

describe('rest that the receiver planned without a duty', () => {
  let receiver;

  beforeEach(async () => {
    receiver = await launchWithRest(null);
    receiver.acceptShare(createNightDuty());
  });

  test('moves into the shared duty', () => {
    expect(receiver.getDuty().restPlan.periods).toEqual(OWN_PERIODS);
    expect(selectUnassignedPlan(receiver.getState())).toEqual(EMPTY_REST_PLAN);
  });

  test('returns on undo', () => {
    receiver.dispatch(selectNotice(receiver.getState()).undoAction);

    expect(selectUnassignedPlan(receiver.getState()).periods).toEqual(OWN_PERIODS);
  });
});
