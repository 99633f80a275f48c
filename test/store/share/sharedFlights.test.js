import * as fc from 'fast-check';
import { keepSchedule, retimeSectors } from '../../../domain/ftl/delays.js';
import { dutySchema } from '../../../domain/ftl/dutySchema.js';
import { shiftDuty } from '../../../domain/ftl/reportTimes.js';
import { listSectorTimes } from '../../../domain/ftl/sectorTimes.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time/units.js';
import { dutiesChanged } from '../../../store/ftl/dutiesSlice.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { acceptDutyOffer } from '../../../store/share/offerThunks.js';
import { buildDuty, buildDutyState, checkDuties, parseTime } from '../../fixtures/ftlDuties.js';
import { formatSectorTimes, launchReceiver } from './receiveDuty.js';

const OUTBOUND = ['09:00', '11:00'];
const INBOUND = ['12:00', '14:00'];

const buildRotation = (fields) =>
  buildDuty({ route: 'LHR VIE LHR', sectorTimes: [OUTBOUND, INBOUND], ...fields });

const buildArrival = (onBlocks, fields) =>
  buildRotation({ sectorTimes: [OUTBOUND, ['12:00', onBlocks]], ...fields });

function delayDeparture(duty, time) {
  const change = { timeIndex: 0, instant: parseTime(time), minTurnaroundMinutes: 60 };
  return { ...duty, sectors: retimeSectors(keepSchedule(duty.sectors), change) };
}

async function acceptOnto(ownDuties, sharedDuty) {
  const receiver = await launchReceiver(buildDutyState(ownDuties));
  receiver.acceptShare(sharedDuty);
  return receiver;
}

test.each([
  ['typed with its report alone', buildDuty({ report: '07:15' })],
  ['typed without airports', buildRotation({ route: undefined })],
  ['imported without a report', buildRotation({ report: null })],
  ['imported with older times', shiftDuty(buildRotation(), -240 * MINUTE_MS)],
  ['planned to another airport before a diversion', buildRotation({ route: 'LHR BTS LHR' })],
])('the same flight %s is updated and not doubled', async (_name, ownDuty) => {
  const duties = (await acceptOnto(ownDuty, buildRotation())).listDuties();

  expect(duties.map((duty) => [duty.id, formatSectorTimes(duty)])).toEqual([
    [ownDuty.id, '09:00 11:00 12:00 14:00'],
  ]);
});

test.each([
  ['the same flight yesterday', buildRotation({ day: -1 })],
  ['last night’s duty without an end', buildDuty({ day: -1, report: '20:00' })],
  ['another flight at the same time', buildDuty({ route: 'LHR JFK', sectorTimes: [['09:30']] })],
  ['a standby', buildDuty({ type: 'otherStandby', report: '06:00', end: '16:00' })],
])('a share leaves %s unchanged', async (_name, ownDuty) => {
  expect((await acceptOnto(ownDuty, buildRotation())).listDuties()).toEqual([
    ownDuty,
    expect.objectContaining({ id: 'offer-1' }),
  ]);
});

test('a re-dated share keeps the recorded day and shows the short rest after it', async () => {
  const yesterday = buildArrival('20:30', { day: -1 });
  const receiver = await acceptOnto(null, yesterday);
  receiver.confirmDuty();

  receiver.acceptShare(shiftDuty(yesterday, DAY_MS));

  expect(checkDuties(receiver.listDuties()).map(({ violations }) => violations)).toEqual([
    [],
    ['minimumRest'],
  ]);
});

describe('sharing again after one time has changed', () => {
  const personalFields = {
    reportAt: parseTime('07:30'),
    facilityClass: 2,
    standby: { type: 'other', startAt: parseTime('05:00') },
    acclimatisation: { type: 'unknown', timeZone: null, elapsedMinutes: null },
    postFlightMinutes: 45,
    restLocation: null,
  };
  let receiver;

  beforeEach(async () => {
    const senderFields = { augmentation: '3FC', facilityClass: 1, restLocation: 'away' };
    receiver = await acceptOnto(null, buildRotation(senderFields));
    receiver.confirmDuty(personalFields);
    receiver.acceptShare(buildArrival('14:40', senderFields));
  });

  test('updates the time', () => {
    expect(formatSectorTimes(receiver.getDuty())).toBe('09:00 11:00 12:00 14:40');
  });

  test('keeps the personal details', () => {
    expect(receiver.getDuty()).toMatchObject(personalFields);
  });

  test('needs no new confirmation', () => {
    expect(receiver.getDuty().needsConfirmation).toBe(false);
  });

  test('can be undone', () => {
    receiver.dispatch(selectNotice(receiver.getState()).undoAction);

    expect(receiver.listDuties().map(formatSectorTimes)).toEqual(['09:00 11:00 12:00 14:00']);
  });
});

test('undo removes a duty that a share has added', async () => {
  const receiver = await acceptOnto(null, buildRotation());

  receiver.dispatch(selectNotice(receiver.getState()).undoAction);

  expect(receiver.listDuties()).toEqual([]);
});

test.each([
  ['a delay', delayDeparture(buildRotation(), '10:00'), '10:00 12:00 13:00 15:00'],
  [
    'an actual time',
    buildRotation({ sectorTimes: [['10:30', '12:30', { isOffBlocksActual: true }], []] }),
    '10:30 12:30 12:30 14:30',
  ],
  [
    'a further sector',
    buildDuty({ route: 'LHR VIE LHR CDG', sectorTimes: [OUTBOUND, INBOUND, ['15:00', '16:00']] }),
    '09:00 11:00 12:00 14:00 15:00 16:00',
  ],
  [
    'a third sector without times',
    buildDuty({ sectorTimes: [[], [], []] }),
    '09:00 11:00 12:00 14:00 none none',
  ],
])('%s that only the receiver has stays', async (_name, ownDuty, expectedTimes) => {
  expect(formatSectorTimes((await acceptOnto(ownDuty, buildRotation())).getDuty())).toBe(
    expectedTimes,
  );
});

test('a sector before the receiver joins the crew is not added', async () => {
  const ownDuty = buildDuty({ report: '11:00', route: 'VIE LHR', sectorTimes: [INBOUND] });

  expect(formatSectorTimes((await acceptOnto(ownDuty, buildArrival('14:20'))).getDuty())).toBe(
    '12:00 14:20',
  );
});

test('the sender’s positioning does not change a sector that the receiver operates', async () => {
  const sharedDuty = buildRotation({
    sectorTimes: [OUTBOUND, [...INBOUND, { isPositioning: true }]],
  });

  expect((await acceptOnto(buildRotation(), sharedDuty)).getDuty().sectors[1].isPositioning).toBe(
    false,
  );
});

test('an offer names the finding that its times would clear', async () => {
  const receiver = await launchReceiver(
    buildDutyState([buildArrival('20:30'), buildRotation({ day: 1 })]),
  );

  expect(receiver.receiveOffer(buildRotation()).clearedFindings).toMatchObject([
    { finding: { rule: 'minimumRest' } },
  ]);
});

test('a duty that awaits confirmation still shows that it exceeds its limit', async () => {
  expect((await acceptOnto(null, buildArrival('21:30'))).getEvaluation()).toMatchObject({
    limitAt: null,
    violations: ['fdp'],
  });
});

describe('any share onto any own duty of that day', () => {
  const sectorArbitrary = fc.record({
    groundMinutes: fc.integer({ min: 30, max: 90 }),
    blockMinutes: fc.integer({ min: 40, max: 150 }),
    knownTimes: fc.constantFrom([0, 1], [0, 1], [0, 1], [0], [1], []),
    isPositioning: fc.constantFrom(false, false, false, true),
  });
  const dutyArbitrary = fc
    .record({
      report: fc.constantFrom('05:00', '06:15', '07:00'),
      crewType: fc.constantFrom('FC', 'CC'),
      route: fc.constantFrom(undefined, 'LHR DUB LHR DUB LHR', 'LHR LIS LHR EDI LHR'),
      plannedExtension: fc.boolean(),
      flightCrewReportDifferenceMinutes: fc.constantFrom(0, 30),
      flights: fc.array(sectorArbitrary, { minLength: 1, maxLength: 4 }),
    })
    .map(({ flights, ...fields }) => {
      let instant = parseTime(fields.report);
      const sectorTimes = flights.map(
        ({ groundMinutes, blockMinutes, knownTimes, isPositioning }, sectorIndex) => [
          ...[groundMinutes, blockMinutes].map((minutes, index) => {
            instant += minutes * MINUTE_MS;
            return knownTimes.includes(index) ? formatClockTime(instant) : null;
          }),
          { isPositioning: isPositioning && sectorIndex > 0 },
        ],
      );
      return buildDuty({ ...fields, id: 'own', sectorTimes });
    });

  async function checkShares(expectOutcome) {
    const receiver = await launchReceiver(buildDutyState(null));
    const property = fc.property(dutyArbitrary, dutyArbitrary, (ownDuty, sharedDuty) => {
      const deletedIds = receiver.listDuties().map(({ id }) => id);
      receiver.dispatch(dutiesChanged({ saved: [ownDuty], deletedIds }));
      const { clearedFindings } = receiver.receiveOffer(sharedDuty);
      receiver.dispatch(acceptDutyOffer());
      const result = checkDuties(receiver.listDuties()).find(({ duty }) => duty.id === 'own');
      expectOutcome({ previousResult: checkDuties([ownDuty])[0], result, clearedFindings });
    });
    fc.assert(property, { seed: 3, numRuns: 200 });
  }

  test('never shows a later limit', () =>
    checkShares(({ previousResult, result }) => {
      expect(result.limitAt ?? 0).toBeLessThanOrEqual(previousResult.limitAt);
    }));

  test('clears only the findings that the offer names', () =>
    checkShares(({ previousResult, result, clearedFindings }) => {
      expect([...result.violations, ...clearedFindings.map(({ finding }) => finding.rule)]).toEqual(
        expect.arrayContaining(previousResult.violations),
      );
    }));

  test('gives a valid duty whose times are in order', () =>
    checkShares(({ result: { duty } }) => {
      const instants = [duty.reportAt, ...listSectorTimes(duty.sectors)].filter(Boolean);

      expect(dutySchema.isValidSync(duty, { strict: true })).toBe(true);
      expect(instants).toEqual([...instants].sort((first, second) => first - second));
    }));
});
