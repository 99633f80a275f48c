import { keepSchedule, recordActualTime, retimeSectors } from '../../../domain/ftl/delays.js';
import { replaceSectors } from '../../../domain/ftl/editSectors.js';
import { saveDuty } from '../../../store/ftl/dutyThunks.js';
import { buildDuty, parseTime } from '../../fixtures/ftlDuties.js';
import { buildAimsEvent, buildEvent } from '../../fixtures/rosterFiles.js';
import { createRosterStore, importIntoNewStore } from './rosterStore.js';

const OUTBOUND = '9101 - FRA (0800) - OSL (1000)';
const INBOUND = '9102 - OSL (1100) - FRA (1300)';
const ROSTER = [buildAimsEvent('07:00', [OUTBOUND, INBOUND])];
const LATER_RETURN = [buildAimsEvent('07:00', [OUTBOUND, '9102 - OSL (1200) - FRA (1400)'])];
const LATER_RETURN_SUMMARY = 'flight 07:00, FRA 08:00 OSL 10:00, OSL 12:00 FRA 14:00';

const delayReturn =
  (time) =>
  ({ sectors }) => ({
    sectors: retimeSectors(keepSchedule(sectors), {
      timeIndex: 2,
      instant: parseTime(time),
      minTurnaroundMinutes: 45,
    }),
  });

/** Imports ROSTER, edits its duty, and imports `events`. */
function refreshAfterEdit(getChanges, events, options) {
  const store = importIntoNewStore(ROSTER);
  store.editDuty(getChanges);
  store.importFile(events, options);
  return store;
}

test('a time that the user recorded outlasts the roster’s actual time', () => {
  const recordOffBlocks = ({ sectors }) => ({
    sectors: recordActualTime(sectors, {
      timeIndex: 0,
      now: parseTime('08:10'),
      minTurnaroundMinutes: 45,
    }),
  });
  const events = [buildAimsEvent('07:00', ['9101 - FRA (A0812) - OSL (A1005)', INBOUND])];

  expect(refreshAfterEdit(recordOffBlocks, events, { time: '10:30' }).summarizeDuties()).toEqual([
    'flight 07:00, FRA 08:10 OSL 10:05, OSL 11:00 FRA 13:00',
  ]);
});

test.each([
  ['11:30', 'OSL 12:00 FRA 14:00'],
  ['12:30', 'OSL 12:30 FRA 14:30'],
])('of a delay to %s and a retiming to 12:00, the later counts', (time, sector) => {
  expect(refreshAfterEdit(delayReturn(time), LATER_RETURN).summarizeDuties()[0]).toContain(sector);
});

test('the crew and an edited report survive a retiming', () => {
  const edits = { augmentation: '3FC', postFlightMinutes: 20, reportAt: parseTime('07:10') };

  expect(refreshAfterEdit(() => edits, LATER_RETURN).getDuty()).toMatchObject(edits);
});

test('positioning that was marked in the review survives a retiming', () => {
  const store = createRosterStore();
  const [{ duty }] = store.reviewFile(ROSTER).entries;
  store.importFile(ROSTER, {
    dutyAnswers: { [duty.id]: { positioningBySectorId: { [duty.sectors[1].id]: true } } },
  });

  store.importFile(LATER_RETURN);

  expect(store.summarizeDuties()[0]).toContain('DH OSL 12:00');
});

test('a sector that the user deleted stays deleted', () => {
  const deleteOutbound = (duty) => replaceSectors(duty, duty.sectors.slice(1));

  expect(refreshAfterEdit(deleteOutbound, LATER_RETURN).summarizeDuties()).toEqual([
    'flight 07:00, OSL 12:00 FRA 14:00',
  ]);
});

test('a sector that the roster adds follows a delayed one', () => {
  const events = [buildAimsEvent('07:00', [OUTBOUND, INBOUND, '9103 - FRA (1400) - MUC (1500)'])];

  expect(refreshAfterEdit(delayReturn('12:30'), events).summarizeDuties()[0]).toContain(
    'FRA 14:30, FRA 14:30 MUC 15:30',
  );
});

test('crew rest and its alarm move with their sector', () => {
  const period = {
    id: 'rest',
    startAt: parseTime('11:30'),
    endAt: parseTime('12:00'),
    alarmOn: true,
  };
  const planRest = ({ sectors, restPlan }) => ({
    sectors: sectors.with(1, { ...sectors[1], carriesCrewRest: true }),
    restPlan: { ...restPlan, periods: [period] },
  });

  expect(refreshAfterEdit(planRest, LATER_RETURN).getDuty().restPlan.periods).toEqual([
    { ...period, startAt: parseTime('12:30'), endAt: parseTime('13:00') },
  ]);
});

test('another route replaces the sectors', () => {
  const store = importIntoNewStore(ROSTER);

  store.importFile([buildAimsEvent('06:00', ['9105 - FRA (0700) - LIS (1000)'])]);

  expect(store.summarizeDuties()).toEqual(['flight 06:00, FRA 07:00 LIS 10:00']);
});

test('the report and a flown sector stay when their events vanish during the duty', () => {
  const store = importIntoNewStore(ROSTER, { reportLeadMinutes: 60 });

  store.importFile([buildEvent('9102 OSL-FRA', '12:00', '14:00')], { time: '10:30' });

  expect(store.summarizeDuties()).toEqual([LATER_RETURN_SUMMARY]);
});

test.each([
  ['follows a retiming', '12:00-1', '09:00'],
  ['stays once it has passed', '07:30', '07:00'],
])('a filled report %s', (_name, time, report) => {
  const store = importIntoNewStore([buildEvent('DE9101 FRA-HER', '08:00', '11:00')], {
    reportLeadMinutes: 60,
  });

  store.importFile([buildEvent('DE9101 FRA-HER', '10:00', '13:00')], { time });

  expect(store.summarizeDuties()).toEqual([`flight ${report}, FRA 10:00 HER 13:00`]);
});

describe('a duty that the user typed', () => {
  function importOverTypedDuty(fields, time) {
    const store = createRosterStore();
    store.dispatch(saveDuty(buildDuty(fields)));
    store.importFile(LATER_RETURN, { time });
    return store;
  }
  const typedTimes = {
    report: '07:15',
    sectorTimes: [
      ['08:00', '10:00'],
      ['11:00', '13:00'],
    ],
  };

  test('is completed, not doubled', () => {
    expect(importOverTypedDuty({ report: '07:00' }, '07:30').summarizeDuties()).toEqual([
      LATER_RETURN_SUMMARY,
    ]);
  });

  test('takes the stricter times while it is a plan', () => {
    expect(importOverTypedDuty(typedTimes, '12:00-1').summarizeDuties()).toEqual([
      LATER_RETURN_SUMMARY,
    ]);
  });

  test('keeps its times once it is flown', () => {
    expect(importOverTypedDuty(typedTimes, '12:00+1').summarizeDuties()).toEqual([
      'flight 07:15, FRA 08:00 OSL 10:00, OSL 11:00 FRA 13:00',
    ]);
  });

  test('keeps its crew rest', () => {
    const periods = [
      { id: 'rest', startAt: parseTime('08:30'), endAt: parseTime('09:00'), alarmOn: true },
    ];
    const fields = {
      report: '07:00',
      sectorTimes: [[null, null, { carriesCrewRest: true }], []],
      restPlan: { periods, cruiseTimer: null },
    };

    expect(importOverTypedDuty(fields, '12:00-1').getDuty().restPlan.periods).toEqual(periods);
  });
});
