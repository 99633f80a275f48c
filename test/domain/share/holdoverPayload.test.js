import * as fc from 'fast-check';
import { listMissingInputs } from '../../../domain/holdover/inputs.js';
import {
  buildHoldoverPayload,
  readHoldoverPayload,
} from '../../../domain/share/holdoverPayload.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { createConditions, FREEZING_RAIN_INPUTS, inputsArbitrary } from '../holdover/fixtures.js';
import { COMPANION_SEASONS, copyAsJson, createCompanionPayload, NOW } from './fixtures.js';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 500 };
const LAUNCH_PLUS = { fluidType: 4, fluidId: 'clariant-safewing-mp-iv-launch-plus', dilution: 75 };
const TIMER = {
  startAt: NOW - 5 * MINUTE_MS,
  holds: [NOW - 61_234],
  limits: { minMinutes: 9, maxMinutes: 20 },
  isAllowance: true,
};

const completeInputsArbitrary = inputsArbitrary.filter(
  (inputs) => listMissingInputs(inputs).length === 0,
);

const createPayload = (inputs, timer = TIMER) =>
  copyAsJson(
    buildHoldoverPayload({ senderName: 'Captain', ...createConditions(inputs), timer }, NOW),
  );

const readCompanionShare = (overrides) =>
  readHoldoverPayload(createCompanionPayload(overrides), NOW).share;

const readCompanionFluid = (overrides) =>
  readCompanionShare({ fluid: { ...createCompanionPayload().fluid, ...overrides } }).inputs;

describe('between two Crosscheck devices', () => {
  test('every input, hold and limit arrives unchanged', () => {
    const property = fc.property(completeInputsArbitrary, (inputs) => {
      expect(readHoldoverPayload(createPayload(inputs), NOW + 40).share).toMatchObject({
        inputs,
        timer: TIMER,
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([-10, 10])(
    'the elapsed time is kept on a clock that differs by %i minutes',
    (offsetMinutes) => {
      const receivedAt = NOW + offsetMinutes * MINUTE_MS;

      expect(readHoldoverPayload(createPayload(), receivedAt).share.timer.startAt).toBe(
        receivedAt - 5 * MINUTE_MS,
      );
    },
  );

  test('a newer extension is refused, since it may hold shorter limits', () => {
    const payload = { ...createPayload(), crosscheck: { v: 3 } };

    expect(readHoldoverPayload(payload, NOW)).toEqual({ failure: { code: 'localOutdated' } });
  });

  test('the first extension is refused, since it lacks the visibility', () => {
    const payload = { ...createPayload(), crosscheck: { v: 1 } };

    expect(readHoldoverPayload(payload, NOW)).toEqual({ failure: { code: 'remoteOutdated' } });
  });

  test('an unlisted fluid is refused instead of read as the generic one', () => {
    expect(readHoldoverPayload(createPayload({ fluidId: 'new-brand' }), NOW)).toEqual({
      failure: { code: 'invalidValues' },
    });
  });
});

describe('to the companion app', () => {
  test('the payload has the keys of the protocol', () => {
    expect(
      createPayload({ ...LAUNCH_PLUS, authority: 'TC', oatC: -5, flapsDeployed: true }),
    ).toMatchObject({
      type: 'noice.share',
      v: 1,
      db: COMPANION_SEASONS,
      source: 'TCA',
      weather: { condition: 'Light freezing rain' },
      temperature: { c: -5, value: -5, unit: 'C' },
      fluid: { typeId: 4, table: '4-34', entryTempC: { lower: -8, upper: -3 }, ratio: '75/25' },
      flapsExtended: true,
      timer: { state: 'running', startedSecAgo: 300, holdMarksSec: [238.766] },
    });
  });

  test('a condition with no published title is omitted', () => {
    expect(createPayload({ weatherCondition: 'lightSnow' }).weather).toEqual({});
  });

  test('a fluid in an open-ended row is omitted, since its bounds are not published', () => {
    expect(createPayload({ ...LAUNCH_PLUS, oatC: -3 }).fluid).toBeNull();
  });

  test('a Type I fluid is omitted, since its table does not identify the surface', () => {
    expect(createPayload({ fluidType: 1, oatC: -5 }).fluid).toBeNull();
  });

  test('the protocol keys name the same fluid and condition, or none', () => {
    const getFluid = ({ fluidType, fluidId, dilution }) => [fluidType, fluidId, dilution];
    const property = fc.property(completeInputsArbitrary, (inputs) => {
      const { crosscheck, ...payload } = createPayload(inputs);
      const receivedInputs = readHoldoverPayload(payload, NOW).share.inputs;

      expect([getFluid(inputs), [null, null, null]]).toContainEqual(getFluid(receivedInputs));
      expect([inputs.weatherCondition, null]).toContain(receivedInputs.weatherCondition);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('from the companion app', () => {
  test('a published condition and a listed fluid are matched', () => {
    expect(readCompanionShare()).toMatchObject({
      inputs: { ...FREEZING_RAIN_INPUTS, ...LAUNCH_PLUS, oatC: -5 },
      timer: { startAt: NOW - 300_000, holds: [NOW - 209_500] },
    });
  });

  test('freezing drizzle is matched', () => {
    const { inputs } = readCompanionShare({ weather: { condition: 'Freezing drizzle' } });

    expect(inputs.weatherCondition).toBe('freezingDrizzle');
  });

  test('a paused timer keeps counting', () => {
    expect(
      readCompanionShare({ timer: { state: 'paused', startedSecAgo: 60 } }).timer.startAt,
    ).toBe(NOW - MINUTE_MS);
  });

  test('optional keys can be null and unknown keys are ignored', () => {
    const share = readCompanionShare({
      sender: null,
      fluid: null,
      weather: { condition: null },
      timer: { state: 'idle', startedSecAgo: null, holdMarksSec: null },
      stand: 'B12',
    });

    expect(share).toMatchObject({ senderName: 'Nearby device', timer: null });
  });

  test('an unpublished condition keeps the start and is left to the user', () => {
    expect(readCompanionShare({ weather: { condition: 'Light snow' } })).toMatchObject({
      inputs: { weatherCondition: null },
      timer: { startAt: NOW - 300_000 },
    });
  });

  test.each([
    { table: '4-99' },
    { table: '4-1' },
    { typeId: 2 },
    { ratio: '60/40' },
    { entryTempC: { lower: -7, upper: -3 } },
  ])('a fluid with %j is left to the user', (overrides) => {
    expect(listMissingInputs(readCompanionFluid(overrides))).toEqual(['fluidType', 'dilution']);
  });

  test('the surface of a Type I fluid is left to the user', () => {
    expect(
      listMissingInputs(readCompanionFluid({ typeId: 1, table: '1-2', ratio: '100/0' })),
    ).toEqual(['surface']);
  });

  test.each([
    [{ c: -3.3333333, value: 26, unit: 'F' }, -3.3],
    [{ c: -3.04, value: -3, unit: 'C' }, -3.04],
    [{ c: -5, value: -5, unit: 'F' }, null],
    [{ c: -80, value: -80, unit: 'C' }, null],
  ])('the temperature %j is read as %p', (temperature, expectedC) => {
    expect(readCompanionShare({ temperature }).inputs.oatC).toBe(expectedC);
  });

  test.each([
    [{ type: 'other' }, 'unreadable'],
    [{ v: 2 }, 'localOutdated'],
    [{ db: { FAA: '2026-27', TCA: '2025-26' } }, 'differentSeasons'],
    [{ timer: { state: 'running' } }, 'invalidValues'],
    [{ timer: { state: 'running', startedSecAgo: -60 } }, 'invalidValues'],
    [{ flapsExtended: null }, 'invalidValues'],
  ])('a payload with %j is refused as %s', (overrides, code) => {
    expect(readHoldoverPayload(createCompanionPayload(overrides), NOW)).toEqual({
      failure: { code },
    });
  });
});
