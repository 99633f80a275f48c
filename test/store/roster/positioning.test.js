import { buildAimsEvent, buildEvent } from '../../fixtures/rosterFiles.js';
import { createRosterStore, importIntoNewStore } from './rosterStore.js';

const MIXED_DUTY = buildAimsEvent('07:00', [
  '9101 - FRA (0800) - OSL (1000)',
  'XX9102 - OSL (1100) - FRA (1300)',
]);
const ANSWER = { carrierMeanings: [{ carrier: 'XX', isPositioning: true }] };

describe('another carrier’s number', () => {
  test('is asked about among bare numbers', () => {
    expect(createRosterStore().reviewFile([MIXED_DUTY]).carriers).toEqual([
      { carrier: 'XX', isPositioning: null, sectorCount: 1 },
    ]);
  });

  test('is not asked about where every number has a prefix', () => {
    const flight = buildEvent('DE9101 FRA-OSL', '08:00', '10:00');

    expect(createRosterStore().reviewFile([flight]).carriers).toEqual([]);
  });

  test('is operated without an answer', () => {
    expect(importIntoNewStore([MIXED_DUTY]).getDuty().sectors[1].isPositioning).toBe(false);
  });

  test('becomes positioning in a duty that was saved before the answer', () => {
    const store = importIntoNewStore([MIXED_DUTY]);

    store.importFile([MIXED_DUTY], ANSWER);

    expect(store.summarizeDuties()).toEqual([
      'flight 07:00, FRA 08:00 OSL 10:00, DH OSL 11:00 FRA 13:00',
    ]);
  });

  test('is remembered for the next import', () => {
    const store = importIntoNewStore([MIXED_DUTY], ANSWER);

    store.importFile([buildEvent('XX9103 FRA-MUC', '08:00+2', '09:00+2')]);

    expect(store.summarizeDuties()[1]).toBe('positioning ?, DH FRA 08:00+2 MUC 09:00+2');
  });
});

describe('positioning to a simulator and back', () => {
  const events = [
    buildEvent('DH LH 9101: FRA-MUC', '05:00', '06:00'),
    buildEvent('SIM', '08:00', '13:00'),
    buildEvent('DH LH 9102: MUC-FRA', '15:00', '16:00'),
  ];
  const reviewDay = () => createRosterStore().reviewFile(events, { reportLeadMinutes: 60 });

  test('is no overlap', () => {
    expect(reviewDay().newFindings).toEqual([]);
  });

  test('counts the whole day as duty once', () => {
    expect(reviewDay().ledger.sumMinutes('dutyMinutes', { firstDay: 0, lastDay: Infinity })).toBe(
      12 * 60 + 30,
    );
  });
});
