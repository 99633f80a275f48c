import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SECOND_MS } from '../../../domain/time/units.js';
import { buildDuty, buildDutyState, parseTime } from '../../fixtures/ftlDuties.js';
import { advanceTime, pressButton, renderAppWithoutData } from '../../support/renderApp.js';
import { expectText, openDutyTab, openSectorTimes, tapInOrder } from './openDutyTab.js';

// The limit is 21:00, so the margin is 1:00.
const DUTY = buildDuty({
  sectorTimes: [
    ['09:00', '14:00'],
    ['14:45', '20:00'],
  ],
});

function openDutyAt(time, duties = DUTY, settings) {
  jest.setSystemTime(parseTime(time));
  return openDutyTab(duties, settings);
}

test.each([
  ['08:30', ['Delay', ...'0955', 'Done']],
  ['08:30', ['Delay', ...'55', 'Done']],
  ['09:55', ['Off-blocks now']],
  ['07:00', ['09:00 – 14:00', ...'0955', 'Done']],
])('at %s, the taps %j turn a margin of 1:00 into an amber 0:05', async (time, names) => {
  await openDutyAt(time);

  const tapCount = await tapInOrder(names);

  expectText('0:05 margin');
  expect(screen.getByLabelText('Margin scale: amber')).toBeOnTheScreen();
  expect(tapCount).toBeLessThanOrEqual(6);
});

test('"On-blocks now" follows "Off-blocks now" and moves the next sector', async () => {
  await openDutyAt('09:00');
  await pressButton('Off-blocks now');
  jest.setSystemTime(parseTime('14:20'));

  await pressButton('On-blocks now');

  expectText('15:05 – 20:20');
});

test('the margin shrinks while an on-blocks is overdue', async () => {
  await openDutyAt('09:00');
  await pressButton('Off-blocks now');

  jest.setSystemTime(parseTime('15:15'));
  await advanceTime(SECOND_MS);

  expectText('0:15 over the limit');
  expectText('If on blocks now. As entered: 1:00 margin.');
});

test('a running duty says when its latest off-blocks has passed unrecorded', async () => {
  await openDutyAt('10:01');

  expectText('Latest off-blocks was 10:00 LHR');
});

test('a later sector is delayed from its menu', async () => {
  await openDutyAt('08:30');

  await tapInOrder(['Sector 2 menu', 'Delay', '+0:30']);

  expectText('0:30 margin');
});

test('a delay can be undone', async () => {
  await openDutyAt('08:30');

  await tapInOrder(['Delay', '+0:30', 'Undo']);

  expectText('1:00 margin');
});

test('a remaining sector shows its latest off-blocks with and without discretion', async () => {
  await openDutyAt('08:30');

  expect(screen.getByHintText('Edits the times of sector 2')).toHaveTextContent(
    /15:45latest off-blocksdiscretion 17:45/,
  );
});

test('a delay shows what it does to the next duty', async () => {
  await openDutyAt('08:30', [DUTY, buildDuty({ day: 1, report: '09:20' })]);

  await tapInOrder(['Delay', '+0:15']);

  expectText('Wednesday’s rest is 0:10 short');
  expectText('After this delay · Earliest report 09:30 LHR · ORO.FTL.235(a)');
});

test('used discretion gives a report to share', async () => {
  const { services } = await openDutyAt('21:40');

  await tapInOrder(['On-blocks now', 'Share the report']);

  expect(services.systemShare.texts[0].text).toContain('Discretion used: 0:40');
});

test('a report that the system cannot share shows the failure', async () => {
  const { services } = await openDutyAt('21:40');
  jest.spyOn(services.systemShare, 'shareText').mockRejectedValue(new Error('No activity'));

  await tapInOrder(['On-blocks now', 'Share the report']);

  expectText('Crosscheck ran into a fault');
});

describe('typed sector times', () => {
  test('are in UTC when the user chooses so', async () => {
    await openDutyAt('07:00', buildDuty({ route: 'CDG ATH', sectorTimes: [[]] }), {
      isUtcEntry: true,
    });

    await tapInOrder(['Enter sector times', ...'09001200', 'Done']);

    expectText('Block 3:00');
  });

  test('name the previous time when they are before it', async () => {
    await openDutyAt('07:00', buildDuty());

    await tapInOrder(['Enter sector times', ...'0750']);

    expectText('Enter a time after the previous one, Tue 08:00 LHR.');
  });

  test('bring later sectors back when a typing error is corrected', async () => {
    await openDutyAt('07:00');
    await openSectorTimes(1);

    await tapInOrder([...'1900', 'Previous', ...'0900', 'Done']);

    expectText('14:45 – 20:00');
  });

  test('can be cleared one by one', async () => {
    await openDutyAt('07:00');
    await openSectorTimes(2);

    await tapInOrder(['Next', 'Clear', 'Done']);

    expectText('14:45 – ––:––');
  });
});

describe('the sector menu', () => {
  beforeEach(async () => {
    await openDutyAt('07:00');
    await pressButton('Sector 2 menu');
  });

  test.each([
    [['Insert a sector before'], 'Max FDP 12:30'],
    [['Delete sector'], '7:00 margin'],
    [['Delete sector', 'Undo'], '1:00 margin'],
    [['Mark as positioning'], '7:00 margin'],
    [['Carry the crew rest'], 'Block 5:15 · Crew rest'],
  ])('%j shows "%s"', async (names, expectedText) => {
    await tapInOrder(names);

    expectText(expectedText);
  });
});

test('a typed delay survives turning the tablet', async () => {
  jest.setSystemTime(parseTime('08:30'));
  await renderAppWithoutData({ state: buildDutyState(DUTY), isTablet: true });
  await tapInOrder([/^FTL,/, 'Delay', ...'55']);

  const window = { width: 820, height: 1180, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));

  expectText(/^55 min later/);
});
