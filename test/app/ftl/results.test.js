import { screen } from '@testing-library/react-native';
import { buildDayTotal, buildDuty, parseTime } from '../../fixtures/ftlDuties.js';
import { pressText } from '../../support/renderApp.js';
import { expectText, openDutyTab, tapInOrder } from './openDutyTab.js';

test('the result opens the calculation with its paragraph references', async () => {
  await openDutyTab(buildDuty());

  await pressText('Latest on-blocks');

  expectText('08:00 London time, 2 sectors');
  expectText('ORO.FTL.205(b)(1) Table 2');
});

test('each option shows its time or the reason that it is not allowed', async () => {
  await openDutyTab(buildDuty());

  expect(screen.getByLabelText('Extension, 22:00 LHR, If rostered')).toBeOnTheScreen();
  expect(screen.getByLabelText('Split duty, not allowed, No 3:00 break')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discretion, 23:00 LHR, Commander')).toBeOnTheScreen();
});

test('a rostered extension raises the maximum', async () => {
  await openDutyTab(buildDuty());

  await tapInOrder(['Extension', 'Rostered with an extension', 'Done']);

  expectText('Max FDP 14:00');
});

test('accommodation during a long stop raises the maximum', async () => {
  await openDutyTab(
    buildDuty({
      sectorTimes: [
        ['09:00', '11:00'],
        ['15:30', '18:00'],
      ],
    }),
  );

  await tapInOrder(['Split duty', 'Suitable accommodation', 'Done']);

  expectText('Max FDP 15:00');
});

test('11 sectors show a finding in place of a limit', async () => {
  await openDutyTab(buildDuty({ sectorTimes: Array(11).fill([]) }));

  expectText('Your 11 sectors are not allowed');
  expect(screen.queryByText('Latest on-blocks')).toBeNull();
});

test('a cumulative breach is named and turns the scale red', async () => {
  const dayTotals = [-1, -2, -3, -4, -6].map((day) => buildDayTotal(day, { dutyMinutes: 700 }));

  await openDutyTab(buildDuty({ sectorTimes: [['09:00', '11:00']] }), { dayTotals });

  expectText('Your duty time is 1:50 over 60 h in 7 days');
  expect(screen.getByLabelText('Margin scale: red')).toBeOnTheScreen();
});

test('a call-out after the end of standby can be joined with it from the finding', async () => {
  jest.setSystemTime(parseTime('07:30'));
  await openDutyTab([
    buildDuty({ type: 'otherStandby', report: '00:00', end: '07:00' }),
    buildDuty(),
  ]);

  await tapInOrder(['Your rest is 11:00 short', 'Join with the home standby before it']);

  expectText('Max FDP 11:00');
});

describe('a long flight', () => {
  const buildLongFlight = (fields) => buildDuty({ sectorTimes: [['09:00', '22:00']], ...fields });

  test.each([
    [{ augmentation: '3FC' }, ['Plan rest'], 'Max FDP 15:00'],
    [{ augmentation: 'none' }, ['4 pilots'], 'Max FDP 16:00'],
    [{ crewType: 'CC' }, ['3 pilots', 'Plan rest', 'Split the cruise'], 'Max FDP 15:00'],
  ])('of %j has the augmented limit after the taps %j', async (fields, names, expectedText) => {
    await openDutyTab(buildLongFlight(fields));

    await tapInOrder(names);

    expectText(expectedText);
  });

  test('returns to the limit for two pilots with Undo', async () => {
    await openDutyTab(buildLongFlight());

    await tapInOrder(['3 pilots', 'Undo']);

    expectText('Max FDP 13:00');
  });
});

test('"Plan rest" asks for the cruise while the sectors have no times', async () => {
  await openDutyTab(buildDuty({ augmentation: '3FC' }));

  await pressText('Plan rest');

  expectText('Cruise time for rest');
});

test('a received duty needs a new check of a changed report time', async () => {
  await openDutyTab(buildDuty({ needsConfirmation: true }));
  await tapInOrder(['Report time', 'Acclimatisation', 'Standby', 'Rest']);

  await tapInOrder(['Change my details', ...'0730', 'Done']);

  expect(screen.getByRole('button', { name: 'Show my limit' })).toBeDisabled();
});
