import { screen } from '@testing-library/react-native';
import { buildDuty, buildRecord, parseTime } from '../../fixtures/ftlDuties.js';
import { pressButton, pressKeys, pressRole, pressText } from '../../support/renderApp.js';
import { readStoredState } from '../../support/storedState.js';
import { openDutyTab } from './openDutyTab.js';

beforeEach(() => {
  // The device is at UTC.
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
});

async function openHistory(history) {
  await openDutyTab(null, { history });
  await pressButton('Duty history');
}

test('closing a duty records it with post-flight duty and the discretion used', async () => {
  await openDutyTab(buildDuty({ sectorTimes: [['09:00', '21:40']] }));

  await pressText('Close duty');
  await pressButton('Record in history');
  await pressButton('Duty history');

  expect(screen.getByText('Duty 14:10 · Flight 12:40 · Discretion 0:40')).toBeOnTheScreen();
});

test('a new duty after a discarded what-if leaves the history empty', async () => {
  const { services } = await openDutyTab(buildDuty({ sectorTimes: [['09:00', '12:00']] }));

  await pressButton('New duty');
  await pressButton('Discard without recording');
  await pressKeys('1400');
  await pressButton('Done');

  expect(screen.getByText(/^Today 14:00 local/)).toBeOnTheScreen();
  expect((await readStoredState(services)).duty.history).toEqual([]);
});

test('a duty with missing sector times cannot be recorded', async () => {
  await openDutyTab(buildDuty());

  await pressText('Close duty');

  expect(screen.getByText(/first enter all its sector times/)).toBeOnTheScreen();
  expect(screen.queryByText('Record in history')).toBeNull();
});

test('resting away moves the earliest next report', async () => {
  await openDutyTab(buildDuty({ sectorTimes: [['09:00', '17:00']] }));

  await pressText('Minimum rest');
  await pressText('Away');
  await pressText('Same as the report, UTC');
  await pressButton('Done');

  expect(screen.getByText('Wed 13 Jan 03:30 (UTC)')).toBeOnTheScreen();
});

test('an added day sets the date from which history is recorded', async () => {
  await openHistory([]);

  await pressButton('Add a past day');
  await pressButton('Previous week');
  await pressKeys('932');
  await pressButton('Save');

  expect(screen.getByText(/History is recorded from 5 Jan 2027/)).toBeOnTheScreen();
});

test('an edited day changes the totals', async () => {
  await openHistory([buildRecord(1)]);

  await pressText('Mon 11 Jan 2027');
  await pressKeys('932');
  await pressButton('Save');

  expect(screen.getByText('9:32 / 60 h')).toBeOnTheScreen();
});

test('another duty time on a closed duty reports that its rest is no longer checked', async () => {
  const rest = {
    startAt: parseTime('21:00-1'),
    earliestReportAt: parseTime('09:00'),
    offsetMinutes: 0,
  };
  await openHistory([buildRecord(1, { rest })]);

  await pressText('Mon 11 Jan 2027');
  await pressKeys('932');
  await pressButton('Save');

  expect(screen.getByText(/minimum rest after this duty is no longer checked/)).toBeOnTheScreen();
});

test('a day with more flight time than duty time is refused', async () => {
  await openHistory([buildRecord(1)]);

  await pressText('Mon 11 Jan 2027');
  await pressRole('radio', /^Flight/);
  await pressKeys('900');
  await pressButton('Save');

  expect(screen.getByText('Flight time cannot exceed duty time.')).toBeOnTheScreen();
});

test('a deleted day can be restored', async () => {
  await openHistory([buildRecord(1)]);

  await pressText('Mon 11 Jan 2027');
  await pressText('Delete day');
  expect(screen.getByText('No duties recorded')).toBeOnTheScreen();

  await pressText('Undo');
  expect(screen.getByText('Mon 11 Jan 2027')).toBeOnTheScreen();
});

test('three years of history render only the first rows', async () => {
  await openHistory(Array.from({ length: 1095 }, (_, index) => buildRecord(index + 1)));

  expect(screen.getAllByText(/^Duty 8:00/).length).toBeLessThan(50);
});
