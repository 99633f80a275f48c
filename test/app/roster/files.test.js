import { screen } from '@testing-library/react-native';
import { buildDutyState } from '../../fixtures/ftlDuties.js';
import { buildViennaBlock } from '../../fixtures/ftlRoster.js';
import { buildAimsEvent, buildCalendar, buildEvent } from '../../fixtures/rosterFiles.js';
import { readStoredState } from '../../support/storedState.js';
import { expectText, tapInOrder } from '../ftl/openDutyTab.js';
import { openWithCalendar, pickFile, readAllStoredText, VIENNA_STATE } from './importActions.js';

async function openFile(text) {
  const app = await openWithCalendar(VIENNA_STATE);
  await pickFile(app, text);
  return app;
}

test('a file with nothing recognised says so, and cannot be saved', async () => {
  await openFile(buildCalendar(buildEvent('Dentist', '09:00', '10:00')));

  expectText('No duty was recognised');
  expect(screen.queryByText('Save roster')).toBeNull();
});

test('a duty that repeats without end is refused with its cause', async () => {
  await openFile(
    buildCalendar(buildEvent('SBY', '08:00', '12:00', { lines: ['RRULE:FREQ=DAILY'] })),
  );

  expectText('A duty repeats without end');
});

test('one of several other airlines can be chosen as positioning', async () => {
  const lines = [
    '9101 - VIE (0800) - OSL (1000)',
    'XX1 - OSL (1100) - FRA (1300)',
    'YY2 - FRA (1400) - VIE (1500)',
  ];
  await openFile(buildCalendar(buildAimsEvent('07:00', lines)));

  await tapInOrder(['Not on all', 'YY', 'Done']);

  // The FDP now ends after 6:00 of its 13:00.
  expectText('7:00');
});

test('times without a zone are saved only once the zone is chosen', async () => {
  await openFile(buildCalendar(buildEvent('SIM', '08:00', '12:00', { zone: null })));
  expect(screen.getByRole('button', { name: 'Choose the time zone first' })).toBeDisabled();

  await tapInOrder(['UTC / Zulu', 'Save roster']);

  expectText('09:00–13:00');
});

test('an all-day standby takes the typed hours', async () => {
  await openFile(buildCalendar(buildEvent('SBY', '+1', '+2')));

  await tapInOrder(['Enter times', ...'600', 'Next', ...'1400', 'Done', 'Save roster']);

  expectText('06:00–14:00');
});

test('a code that was read as a day off can be corrected', async () => {
  await openFile(buildCalendar(buildEvent('L', '12:00', '20:00')));

  await tapInOrder(['Days off and leave', 'L', 'Airport standby', 'Save roster']);

  expectText('13:00–21:00');
});

test('a logbook’s ambiguous date is asked about', async () => {
  await openFile('Date,TotalTime\n04/11/2026,1.5');

  await tapInOrder(['11 Apr 2026']);

  expectText('April 2026');
});

test('a logbook day that a later export lacks can be removed', async () => {
  const buildLogbook = (date) => `Date,TotalTime\n2026-11-01,1.0\n${date},2.0\n2026-11-30,1.0`;
  const app = await openFile(buildLogbook('2026-11-17'));
  await tapInOrder(['Save flight hours']);

  await pickFile(app, buildLogbook('2026-11-18'));
  await tapInOrder(['Remove 1 day that this file lacks', 'Save flight hours']);

  const { dayTotals } = await readStoredState(app.services);
  expect(dayTotals['2026-11'].map(({ date }) => date)).toEqual([
    '2026-11-01',
    '2026-11-18',
    '2026-11-30',
  ]);
});

test('a damaged file is refused, and none of its text reaches the storage or the error log', async () => {
  const app = await openFile(buildCalendar(buildEvent('SIM', '08:00', '12:00'), 'Dentist at nine'));

  expectText('The calendar file is damaged');
  expect(`${readAllStoredText(app)} ${await app.services.logger.readLines()}`).not.toMatch(
    /Dentist|SIM/,
  );
});

test('an export restores the duties on a new device without the setup questions', async () => {
  const oldApp = await openWithCalendar(buildDutyState(buildViennaBlock(0), { homeBase: 'VIE' }));
  await tapInOrder(['Roster', 'Import and export', 'Export all duties']);
  oldApp.unmount();

  await pickFile(await openWithCalendar({}), oldApp.services.systemShare.files[0].content);
  await tapInOrder(['Restore']);

  expectText('January 2027 · Vienna time');
  expectText('VIE CDG VIE FCO VIE');
});
