import * as fc from 'fast-check';
import { REFUSAL_TEXTS } from '../../../app/share/shareTexts.js';
import { DEFAULT_CRUISE_MARGINS } from '../../../domain/crewRest/restPlanSchema.js';
import { listSectorTimes } from '../../../domain/ftl/sectorTimes.js';
import { applyConditionChange } from '../../../domain/holdover/conditionChanges.js';
import { buildDutyPayload } from '../../../domain/share/dutyPayload.js';
import { buildHoldoverPayload } from '../../../domain/share/holdoverPayload.js';
import { encodeJson } from '../../../peer/radio/framing.js';
import { ATT_RESULT } from '../../../peer/radio/gatt.js';
import { selectRestPlan } from '../../../store/crewRest/crewRestSelectors.js';
import { saveDuty } from '../../../store/ftl/dutyThunks.js';
import { selectDutyEvaluation } from '../../../store/ftl/rosterSelectors.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { acceptDutyOffer, acceptHoldoverOffer } from '../../../store/share/offerThunks.js';
import { payloadRefused } from '../../../store/share/shareSlice.js';
import { createNightDuty, createPeriods, parseUtc } from '../../domain/crewRest/fixtures.js';
import {
  createConditions,
  createMetarChange,
  FAA,
  LAUNCH,
  SNOW_METAR,
} from '../../domain/holdover/fixtures.js';
import { copyAsJson, createCompanionPayload, NOW } from '../../domain/share/fixtures.js';
import { createFakeBluetoothNetwork } from '../../fakes/bluetoothNetwork.js';
import { buildDutyState } from '../../fixtures/ftlDuties.js';
import { runWithTimers } from '../../support/runWithTimers.js';
import { createForeignDevice, createSharingDevice } from '../../support/shareDevices.js';

const RUN_COUNT = 200;
const REPLACEMENT_VALUES = [
  undefined,
  null,
  true,
  false,
  0,
  1,
  2,
  -1,
  0.5,
  1e15,
  '',
  '1',
  [],
  [null],
  {},
];

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

function listPaths(value) {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceValue(payload, path, value) {
  const copy = copyAsJson(payload);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return encodeJson(copy);
}

const createValueMutationArbitrary = (payload) =>
  fc
    .noBias(
      fc.tuple(fc.constantFrom(...listPaths(payload)), fc.constantFrom(...REPLACEMENT_VALUES)),
    )
    .map(([path, value]) => replaceValue(payload, path, value));

/** Truncates the encoded `payload`, or replaces one byte or one JSON value. */
function createMutationArbitrary(payload) {
  const bytes = encodeJson(payload);
  const indexArbitrary = fc.noBias(fc.nat(bytes.length - 2));
  const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0123456789-.e')));
  return fc.oneof(
    indexArbitrary.map((index) => bytes.subarray(0, index + 1)),
    fc
      .tuple(indexArbitrary, byteArbitrary)
      .map(([index, byte]) => Buffer.from(bytes.with(index, byte))),
    { weight: 3, arbitrary: createValueMutationArbitrary(payload) },
  );
}

// `deliverBytes` resolves to whether the share was taken. A session carries only whole JSON with a type.
const SENDERS = {
  duty: {
    createArbitrary: (payload) =>
      createValueMutationArbitrary(payload).filter(
        (bytes) => JSON.parse(bytes).type === payload.type,
      ),
    deliverBytes: async (sender, bytes) =>
      (await sender.sendMessage('Receiver', JSON.parse(bytes))) === 'delivered',
  },
  holdover: {
    createArbitrary: createMutationArbitrary,
    deliverBytes: async (sender, bytes) =>
      (await sender.sendBytes('Receiver', bytes)) === ATT_RESULT.accepted,
  },
};

/** Sends mutations of `payload`. `expectCorrectReading(device, json)` checks each delivered one. */
async function checkMutations(kind, payload, expectCorrectReading) {
  const network = createFakeBluetoothNetwork({ chunkSize: 512, chunkDelayMs: 0 });
  const sender = createForeignDevice(network, kind);
  const receiver = await createSharingDevice(network, 'Receiver', kind, buildDutyState(null));
  const { createArbitrary, deliverBytes } = SENDERS[kind];
  const getUserData = () =>
    ['duties', 'crewRest', 'holdover'].map((name) => receiver.getState()[name]);
  const results = new Set();

  const property = fc.asyncProperty(createArbitrary(payload), async (bytes) => {
    receiver.dispatch(payloadRefused(null));
    const previousData = getUserData();
    const isDelivered = await runWithTimers(deliverBytes(sender, bytes));
    const { share, offers } = receiver.getState();
    results.add(isDelivered);

    expect(getUserData()).toEqual(previousData);
    if (isDelivered) {
      expectCorrectReading(receiver, JSON.parse(bytes));
    } else {
      expect(Object.keys(REFUSAL_TEXTS)).toContain(share.refusal);
      expect(offers[kind]).toBeNull();
    }
  });

  await fc.assert(property, { seed: 6, numRuns: RUN_COUNT, endOnFailure: true });
  expect(results).toEqual(new Set([true, false]));
}

function acceptHoldover({ dispatch, getState }, json) {
  dispatch(acceptHoldoverOffer());
  const { inputs, timer } = getState().holdover;
  const elapsedSeconds = (Date.now() - timer.startAt) / 1000;

  expect([json.temperature.c, null]).toContain(inputs.oatC);
  expect(inputs).toMatchObject({ authority: json.source, flapsDeployed: json.flapsExtended });
  expect(Math.abs(elapsedSeconds - json.timer.startedSecAgo)).toBeLessThan(2.1);
  return { inputs, timer };
}

test('a mutated duty is read as sent, or is refused by name and changes nothing', async () => {
  const payload = buildDutyPayload({
    senderName: 'Captain',
    duty: createNightDuty({ delay: { delayedReportAt: parseUtc('23:00', 12) } }),
    restPlan: { periods: createPeriods(), pattern: {}, cruiseMargins: DEFAULT_CRUISE_MARGINS },
  });

  await checkMutations('duty', payload, ({ dispatch, getState }, json) => {
    dispatch(acceptDutyOffer());
    const { undoAction } = selectNotice(getState());
    const { duty, periods } = selectRestPlan(getState());
    if (duty) {
      expect(listSectorTimes(duty.sectors)).toEqual(listSectorTimes(json.duty.sectors));
      expect(periods).toEqual(
        json.restPlan.periods.map((period) => ({ ...period, alarmOn: false })),
      );
      dispatch(saveDuty({ ...duty, needsConfirmation: false }));
      expect(selectDutyEvaluation(getState()).limitAt > duty.reportAt).toBe(
        json.duty.reportAt !== null,
      );
    }
    dispatch(undoAction);
  });
});

test('a mutated holdover is read as sent, or is refused by name and changes nothing', async () => {
  const share = {
    senderName: 'Captain',
    ...applyConditionChange(createConditions(LAUNCH), createMetarChange(SNOW_METAR), NOW),
    timer: {
      startAt: NOW - 300_000,
      holds: [NOW - 60_000],
      limits: { minMinutes: 10, maxMinutes: 20 },
      isAllowance: false,
    },
  };

  await checkMutations('holdover', buildHoldoverPayload(share, NOW), (receiver, json) => {
    const { inputs, timer } = acceptHoldover(receiver, json);
    expect(inputs).toMatchObject(json.crosscheck?.inputs ?? LAUNCH);
    expect(timer.limits?.maxMinutes ?? 0).toBeLessThanOrEqual(
      json.crosscheck?.timer.maxMinutes ?? Infinity,
    );
  });
});

test('a mutated companion payload never gives a fluid or condition that it does not name', async () => {
  await checkMutations('holdover', createCompanionPayload(), (receiver, json) => {
    const { fluidType, fluidId, dilution, weatherCondition } = acceptHoldover(
      receiver,
      json,
    ).inputs;
    const isFreezingRain = json.weather.condition === 'Light freezing rain';
    expect(weatherCondition).toBe(isFreezingRain ? 'lightFreezingRain' : null);
    if (fluidType === null) return;

    const { tableNumber } = FAA.tables.find((table) => table.fluidId === fluidId);
    expect(json.fluid).toMatchObject({
      typeId: fluidType,
      table: `${fluidType}-${tableNumber}`,
      ratio: `${dilution}/${100 - dilution}`,
    });
  });
});
