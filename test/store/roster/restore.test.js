import * as fc from 'fast-check';
import Papa from 'papaparse';
import { parseDayIndex } from '../../../domain/ftl/calendarDates.js';
import { listCumulativeTotals } from '../../../domain/ftl/rules/cumulativeLimits.js';
import { writeDutyExport } from '../../../domain/roster/export/writeDutyExport.js';
import { runSteps } from '../../../domain/roster/steps.js';
import { deleteDuty } from '../../../store/ftl/dutyThunks.js';
import { selectRoster } from '../../../store/ftl/rosterSelectors.js';
import { applyChanges, selectRosterData } from '../../../store/roster/importThunks.js';
import { catchFailure } from '../../domain/roster/readEvents.js';
import { DUTY_DATE, parseTime } from '../../fixtures/ftlDuties.js';
import { buildAimsEvent, buildEvent } from '../../fixtures/rosterFiles.js';
import { rosterArbitrary } from './rosterArbitrary.js';
import { createRosterStore, importIntoNewStore, PILOT_SETTINGS } from './rosterStore.js';

const ROSTER = [buildAimsEvent('07:00', ['9101 - FRA (0800) - OSL (1000)'])];

const exportDuties = (store) =>
  runSteps(writeDutyExport(selectRosterData(store.getState()), parseTime('12:00-5')));

function describeDevice({ getState }) {
  const { results, ledger } = selectRoster(getState(), '2027-01');
  return {
    ...selectRosterData(getState()),
    results,
    totals: listCumulativeTotals(ledger, parseDayIndex(DUTY_DATE)),
  };
}

/** Evaluates formulas, respells numbers, dates and times, drops needless quotes and sorts the rows. */
const createSpreadsheet = (delimiter, dateFormat) => (text) => {
  const convertCell = (cell) =>
    cell
      .replace(/^[=+@-].+/s, '#NAME?')
      .replace(/^\d+(e\d+)?$/, Number)
      .replace(/^\d+:\d\d$/, '$&:00')
      .replace(/^(\d{4})-0?(\d+)-0?(\d+)/, dateFormat)
      .replace(/^(\d+-\d+|\d+ Mar)$/, '02-Jan');
  const [header, ...rows] = Papa.parse(text, { skipEmptyLines: true }).data;
  return Papa.unparse([header, ...rows.map((cells) => cells.map(convertCell)).sort()], {
    delimiter,
  });
};

test.each([
  ['as it was shared', (text) => text],
  ['saved by an American spreadsheet', createSpreadsheet(',', '$2/$3/$1')],
  ['saved by a German spreadsheet', createSpreadsheet(';', '$3.$2.$1')],
])('an export %s gives a new device the same duties, totals and findings', (_name, saveAgain) => {
  const restoresAll = fc.property(rosterArbitrary, (changes) => {
    const [oldDevice, newDevice] = [createRosterStore({}), createRosterStore({})];
    oldDevice.dispatch(applyChanges(changes));

    newDevice.importFile(saveAgain(exportDuties(oldDevice)));

    expect(describeDevice(newDevice)).toEqual(describeDevice(oldDevice));
  });

  fc.assert(restoresAll, { seed: 12, numRuns: 40 });
});

test('a restore does not double a duty that has another id on this device', () => {
  const store = importIntoNewStore([buildAimsEvent('07:10', ['9101 - FRA (0800) - OSL (1000)'])]);

  store.importFile(exportDuties(importIntoNewStore(ROSTER)));

  expect(store.summarizeDuties()).toHaveLength(1);
});

test('a restore keeps an edit made after the export', () => {
  const store = importIntoNewStore(ROSTER);
  const text = exportDuties(store);

  store.editDuty(() => ({ augmentation: '3FC' }));

  expect(store.listChanges(text)).toEqual(['unchanged']);
});

test('an older export does not undo a roster change', () => {
  const store = importIntoNewStore(ROSTER);
  store.editDuty(() => ({ augmentation: '3FC' }));
  const laterRoster = [buildAimsEvent('07:00', ['9101 - FRA (0900) - OSL (1100)'])];
  const newDevice = importIntoNewStore(laterRoster);

  newDevice.importFile(exportDuties(store));
  newDevice.importFile(laterRoster);

  expect(newDevice.getDuty()).toMatchObject({
    augmentation: '3FC',
    sectors: [{ onBlocksAt: parseTime('11:00') }],
  });
});

test('an old export does not confirm the days since', () => {
  const text = exportDuties(createRosterStore({ ...PILOT_SETTINGS, knownFromDate: '2026-12-01' }));

  const { changes } = createRosterStore({}).reviewFile(text, { time: '12:00' });

  expect(changes.dutySettings.rosterGaps).toEqual([
    { firstDate: '2027-01-08', lastDate: '2027-01-11' },
  ]);
});

test.each([
  ['a removed row', /"sector".*\r\n/, '', { code: 'exportIncomplete' }],
  ['a renamed column', '"From"', '"Origin"', { code: 'exportIncomplete' }],
  ['an invalid time', '08:00', '8 o’clock', { code: 'exportRowInvalid', rowNumber: 3 }],
  ['an arrival before its departure', '10:00', '07:30', { code: 'exportRowInvalid', rowNumber: 2 }],
  [
    'an unknown field',
    '{""id""',
    '{""bonus"":1,""id""',
    { code: 'exportRowInvalid', rowNumber: 2 },
  ],
  ['a newer version', '""version"":1', '""version"":2', { code: 'exportTooNew' }],
])('an export with %s is refused', (_name, original, replacement, failure) => {
  const text = exportDuties(importIntoNewStore(ROSTER)).replace(original, replacement);

  expect(catchFailure(() => createRosterStore().reviewFile(text))).toEqual(failure);
});

describe('the next import after a restore', () => {
  const standbys = [0, 1, 2].map((day) => buildEvent('SBY', `08:00+${day}`, `16:00+${day}`));

  test('removes a duty that the roster has cancelled', () => {
    const store = importIntoNewStore(exportDuties(importIntoNewStore(standbys)));

    expect(store.listChanges(standbys.toSpliced(1, 1))).toEqual([
      'unchanged',
      'unchanged',
      'removed',
    ]);
  });

  test('leaves out a duty that the user had deleted', () => {
    const oldStore = importIntoNewStore(standbys);
    oldStore.dispatch(deleteDuty(oldStore.getDuty()));

    expect(importIntoNewStore(exportDuties(oldStore)).listChanges(standbys)[0]).toBe('leftOut');
  });
});
