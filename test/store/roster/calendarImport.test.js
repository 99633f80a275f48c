import { buildSampleCalendarFile } from '../../../dev/sampleRoster/sampleCalendar.js';
import { LAST_DATE } from '../../../domain/ftl/calendarDates.js';
import { dutiesChanged } from '../../../store/ftl/dutiesSlice.js';
import { selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { deleteDuty } from '../../../store/ftl/dutyThunks.js';
import { selectRoster } from '../../../store/ftl/rosterSelectors.js';
import { storedDataDamaged } from '../../../store/lifecycleActions.js';
import { saveImport } from '../../../store/roster/importThunks.js';
import { parseTime } from '../../fixtures/ftlDuties.js';
import { buildEvent, readSample } from '../../fixtures/rosterFiles.js';
import { createRosterStore, importIntoNewStore, PILOT_SETTINGS } from './rosterStore.js';

const buildStandby = (day) => buildEvent('SBY', `08:00+${day}`, `16:00+${day}`);
const getSettings = (store) => selectDutySettings(store.getState());

const THREE_DAYS = [0, 1, 2].map(buildStandby);
const WITHOUT_SECOND_DAY = [0, 2].map(buildStandby);
const WITH_DENTIST = [...WITHOUT_SECOND_DAY, buildEvent('Dentist', '08:00+1', '09:00+1')];
const FLIGHT = buildEvent('LH 9101: FRA-OSL', '08:00', '10:00');
const calendar = { id: 'roster', title: 'Crew roster' };

test.each(['aims-local-base.ics', 'aims-utc.ics', 'condor.ics', 'swiss.ics'])(
  'importing %s twice changes nothing',
  (fileName) => {
    const store = importIntoNewStore(readSample(fileName), { reportLeadMinutes: 60 });

    expect(new Set(store.listChanges(readSample(fileName)))).toEqual(new Set(['unchanged']));
  },
);

describe('a duty whose event has vanished', () => {
  test('is removed while it lies ahead', () => {
    expect(importIntoNewStore(THREE_DAYS).listChanges(WITHOUT_SECOND_DAY)).toEqual([
      'unchanged',
      'unchanged',
      'removed',
    ]);
  });

  test('stays once it has started', () => {
    expect(
      importIntoNewStore(THREE_DAYS).listChanges(WITHOUT_SECOND_DAY, { time: '09:00+1' }),
    ).not.toContain('removed');
  });

  test('stays when a file does not reach its date', () => {
    expect(importIntoNewStore(THREE_DAYS).listChanges([buildStandby(0)])).toEqual(['unchanged']);
  });

  test('is removed from the end of a device calendar, and its day is no longer known', () => {
    const store = importIntoNewStore(THREE_DAYS, { calendar });

    store.importFile(THREE_DAYS.slice(0, 2), { calendar });

    expect(store.summarizeDuties()).toHaveLength(2);
    expect(getSettings(store).rosterGaps).toEqual([
      { firstDate: '2027-01-14', lastDate: LAST_DATE },
    ]);
  });

  test('is not asked about again once the user has kept it', () => {
    const store = importIntoNewStore(THREE_DAYS);
    const { duty } = store.reviewFile(WITHOUT_SECOND_DAY).entries.at(-1);

    store.importFile(WITHOUT_SECOND_DAY, { dutyAnswers: { [duty.id]: { isIncluded: true } } });
    store.importFile(WITHOUT_SECOND_DAY);

    expect(store.summarizeDuties()).toHaveLength(3);
  });
});

test('a duty that the user deleted stays out', () => {
  const store = importIntoNewStore([FLIGHT]);

  store.dispatch(deleteDuty(store.getDuty()));

  expect(store.listChanges([FLIGHT])).toEqual(['leftOut']);
});

test('a duty that damaged storage lost comes back', () => {
  const store = importIntoNewStore([FLIGHT]);

  store.dispatch(dutiesChanged({ deletedIds: [store.getDuty().id] }));
  store.dispatch(storedDataDamaged(['ftl']));

  expect(store.listChanges([FLIGHT])).toEqual(['new']);
});

test('a calendar without a duty cannot be saved', () => {
  const store = importIntoNewStore(THREE_DAYS, { calendar });

  expect(store.reviewFile([buildEvent('Dentist', '08:00')], { calendar }).changes).toBeNull();
});

test('the review names the findings that a change adds to another duty', () => {
  const store = importIntoNewStore(WITHOUT_SECOND_DAY);

  const { newFindings } = store.reviewFile([buildEvent('SIM', '18:00+1', '23:00+1')]);

  expect(newFindings).toMatchObject([
    { finding: { rule: 'minimumRest' }, result: { duty: { type: 'otherStandby' } } },
  ]);
});

describe('the next import remembers', () => {
  test('the meaning of a code', () => {
    const store = importIntoNewStore([buildEvent('FTGD', '08:00', '12:00')], {
      codeMeanings: [{ code: 'FTGD', type: 'ground' }],
    });

    expect(store.listChanges([buildEvent('FTGD', '08:00+30', '12:00+30')])).toEqual(['new']);
  });

  test('the standard report interval', () => {
    const store = importIntoNewStore([buildStandby(3)], { reportLeadMinutes: 75 });

    store.importFile([FLIGHT]);

    expect(store.summarizeDuties()[0]).toBe('flight 06:45, FRA 08:00 OSL 10:00');
  });

  test('that an event is no duty, without storing its title', () => {
    const [{ checksum }] = createRosterStore().reviewFile(WITH_DENTIST).unreadEvents;
    const store = importIntoNewStore(WITH_DENTIST, { dismissedChecksums: [checksum] });

    expect(store.reviewFile(WITH_DENTIST).unreadEvents).toEqual([]);
    expect(JSON.stringify(store.getState())).not.toContain('Dentist');
  });
});

describe('a departure from another airport than the last arrival', () => {
  const homeward = buildEvent('LH 9103: BGO-FRA', '08:00+1', '10:00+1');

  test('is asked about', () => {
    expect(createRosterStore().reviewFile([FLIGHT, homeward]).unreadEvents).toMatchObject([
      { title: 'OSL – BGO', failure: { code: 'sectorMissing' } },
    ]);
  });

  test('leaves the days between them unconfirmed', () => {
    expect(getSettings(importIntoNewStore([FLIGHT, homeward])).rosterGaps[0]).toEqual({
      firstDate: '2027-01-12',
      lastDate: '2027-01-13',
    });
  });

  test('is not asked about when a stored sector links them', () => {
    const store = importIntoNewStore([FLIGHT, buildEvent('LH 9102: OSL-BGO', '11:00', '12:00')]);

    expect(store.reviewFile([FLIGHT, homeward], { time: '20:00' }).unreadEvents).toEqual([]);
  });
});

test('the review of two years has the results that the saved roster has', () => {
  const store = createRosterStore({ ...PILOT_SETTINGS, homeBase: 'VIE' });
  const review = store.reviewFile(buildSampleCalendarFile(parseTime('12:00'), -730, -15));

  store.dispatch(saveImport(review));

  expect(review.entries.map(({ result }) => result)).toEqual(
    selectRoster(store.getState(), '2026-12').results,
  );
});

describe('an import confirms', () => {
  test('only the days that it covers', () => {
    expect(getSettings(importIntoNewStore(THREE_DAYS))).toMatchObject({
      knownFromDate: '2027-01-12',
      rosterGaps: [{ firstDate: '2027-01-15', lastDate: LAST_DATE }],
    });
  });

  test('no day between two files', () => {
    const store = importIntoNewStore(THREE_DAYS);

    store.importFile([buildStandby(30)]);

    expect(getSettings(store).rosterGaps[0]).toEqual({
      firstDate: '2027-01-15',
      lastDate: '2027-02-10',
    });
  });

  test.each([
    ['an unrecognised event', WITH_DENTIST],
    ['an unknown code after its last duty', [buildStandby(0), buildEvent('FTGD', '08:00+1')]],
    ['an all-day standby', [...WITHOUT_SECOND_DAY, buildEvent('SBY', '+1', '+2')]],
  ])('no day with %s', (_name, events) => {
    expect(getSettings(importIntoNewStore(events)).rosterGaps[0]).toEqual({
      firstDate: '2027-01-13',
      lastDate: '2027-01-13',
    });
  });

  test('no less than the user has already confirmed', () => {
    const store = createRosterStore({ ...PILOT_SETTINGS, knownFromDate: '2026-12-01' });

    store.importFile(THREE_DAYS);

    expect(getSettings(store)).toMatchObject({ knownFromDate: '2026-12-01', rosterGaps: [] });
  });
});
