import { screen } from '@testing-library/react-native';
import { buildDayTotal, buildDuty, buildFlight } from '../../fixtures/ftlDuties.js';
import { pressButton, pressText } from '../../support/renderApp.js';
import { expectText, openDutyTab, openRoster, tapInOrder } from './openDutyTab.js';

const buildDayDuty = (day, report = '08:00') => buildFlight(day, 'LHR LHR', report, '17:30');

test('a five-day block of two sectors a day takes at most 115 taps', async () => {
  await openRoster(null);
  const dayTaps = ['New duty', ...'0800', 'Done', ...'0900110012001400', 'Done'];

  const tapCount = await tapInOrder(Array(5).fill(dayTaps).flat());

  expect(screen.getAllByText('7:00')).toHaveLength(5);
  expect(tapCount).toBeLessThanOrEqual(115);
});

test('a duty is copied to another day', async () => {
  await openDutyTab(buildDayDuty(0));

  await tapInOrder(['Copy to another day', 'Thu 14 Jan 2027', 'Roster']);

  expect(screen.getAllByText('08:00–18:00')).toHaveLength(2);
});

test('a finding shows on its row, and opens its reading and its duty', async () => {
  await openRoster([buildDayDuty(0), buildDayDuty(1, '05:50')]);
  expectText('Rest −0:10');

  await pressText('Wednesday’s rest is 0:10 short');
  expectText(/^Rest is also due before standby/);
  await pressButton('Open that duty');

  expectText(/^Tomorrow 05:50/);
});

test('an old duty without times does not shift today’s totals', async () => {
  await openRoster(buildDuty({ day: -20 }), { dayTotals: [buildDayTotal(-1)] });

  expectText('52:00');
});

test('a past duty opens from the earlier days', async () => {
  await openRoster([buildDayDuty(-3, '09:00'), buildDayDuty(0)]);

  await tapInOrder(['Show 11 earlier days', '09:00–18:00']);

  expectText(/^Sat 9 Jan 09:00/);
});

test('free days count as rest once the user confirms that the roster is complete', async () => {
  await openRoster([buildDayDuty(0), buildDayDuty(3)]);

  await tapInOrder([/^Not checked/, 'All are entered', 'Fri 1 Jan 2027', 'Close']);

  expectText('Recovery rest 62:00');
});

test('opening balances reduce the hours left in 12 months', async () => {
  await openRoster(null);

  await tapInOrder([
    'Enter opening balances',
    'December 2026',
    ...'7230',
    'Month before',
    ...'8000',
    'Done',
  ]);

  expectText('847:30');
});

test('an opening balance without minutes is refused', async () => {
  await openRoster(null);

  await tapInOrder(['Enter opening balances', 'December 2026', ...'45', 'Done']);

  expectText('Enter hours and minutes, up to 200:00');
});

describe('a day total', () => {
  const dayTotals = [buildDayTotal(0)];

  test('is added from the totals', async () => {
    await openRoster(null);

    await tapInOrder(['Enter opening balances', 'Add a day total', ...'930', 'Save']);

    expectText('50:30');
  });

  test('is edited from its row', async () => {
    await openRoster(null, { dayTotals });

    await tapInOrder(['Day total', ...'1000', 'Save']);

    expectText('50:00');
  });

  test('is refused with more flight time than duty time', async () => {
    await openRoster(null, { dayTotals });

    await tapInOrder(['Day total', 'Flight 0:00', ...'900', 'Save']);

    expectText('Flight time cannot exceed duty time.');
  });

  test('can be restored after its deletion', async () => {
    await openRoster(null, { dayTotals });

    await tapInOrder(['Day total', 'Delete day', 'Undo']);

    expectText('Duty 8:00 · Flight 0:00');
  });
});
