import { screen } from '@testing-library/react-native';
import { buildDuty, buildDutyState, buildRecord, parseTime } from '../../fixtures/ftlDuties.js';
import {
  openTab,
  pressButton,
  pressKeys,
  pressText,
  renderAppWithoutData,
} from '../../support/renderApp.js';
import { openDutyTab } from './openDutyTab.js';

const AUGMENTED_DUTY = buildDuty({
  augmentation: '4FC',
  facilityClass: 1,
  sectorTimes: [['09:00', '22:00', { carriesCrewRest: true }]],
});

test('the result opens the calculation with its paragraph references', async () => {
  await openDutyTab(buildDuty({ localOffsetMinutes: 60 }));

  await pressText('Latest on-blocks');

  expect(screen.getByText('08:00 reference time (UTC+1), 2 sectors')).toBeOnTheScreen();
  expect(screen.getByText('ORO.FTL.205(b)(1) Table 2')).toBeOnTheScreen();
});

test('each option shows its time or the reason that it is not allowed', async () => {
  await openDutyTab(buildDuty());

  expect(screen.getByLabelText('Extension, 22:00 local, If rostered')).toBeOnTheScreen();
  expect(screen.getByLabelText('Split duty, not allowed, No 3:00 break')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discretion, 23:00 local, Commander')).toBeOnTheScreen();
});

test('a rostered extension raises the maximum', async () => {
  await openDutyTab(buildDuty());

  await pressText('Extension');
  await pressText('Rostered with an extension');

  expect(screen.getByText('Max FDP 14:00')).toBeOnTheScreen();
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

  await pressText('Split duty');
  await pressText('Accommodation');

  expect(screen.getByText('Max FDP 15:00')).toBeOnTheScreen();
});

test('11 sectors show no limit', async () => {
  await openDutyTab(buildDuty({ sectorTimes: Array(11).fill([]) }));

  expect(screen.getByText('11 sectors are not allowed')).toBeOnTheScreen();
  expect(screen.queryByText('Latest on-blocks')).toBeNull();
});

test('a cumulative breach is named and turns the scale red', async () => {
  const history = [1, 2, 3, 4, 5].map((dayCount) => buildRecord(dayCount, { dutyMinutes: 660 }));

  await openDutyTab(buildDuty({ sectorTimes: [['09:00', '14:00']] }), { history });

  expect(screen.getByText('Duty over 60 h in 7 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Margin scale: red')).toBeOnTheScreen();
});

test('a cumulative breach is named on a duty of positioning only', async () => {
  const history = [1, 2, 3, 4, 5].map((dayCount) => buildRecord(dayCount, { dutyMinutes: 660 }));
  const sectorTimes = [['09:00', '14:00', { isPositioning: true }]];

  await openDutyTab(buildDuty({ sectorTimes }), { history });

  expect(screen.getByText('Duty over 60 h in 7 days')).toBeOnTheScreen();
});

test('a report within the minimum rest names the earliest report', async () => {
  const rest = {
    startAt: parseTime('21:00-1'),
    earliestReportAt: parseTime('09:00'),
    offsetMinutes: 0,
  };

  await openDutyTab(buildDuty(), { history: [buildRecord(1, { rest })] });

  expect(screen.getByText(/the earliest report or standby is Tue 09:00 local/)).toBeOnTheScreen();
});

test('a report far from home base shows a limit only after the acclimatisation answer', async () => {
  await openDutyTab(buildDuty({ report: '11:00', localOffsetMinutes: -300 }), {
    homeBaseTimeZone: 'Europe/Paris',
  });
  expect(screen.queryByText('Latest on-blocks')).toBeNull();

  await pressText('Under 48 h');

  expect(screen.getByText('Max FDP 11:00')).toBeOnTheScreen();
});

test('an augmented crew sees the basic limit and what planned rest would give', async () => {
  await openDutyTab(AUGMENTED_DUTY);

  expect(screen.getByText('Max FDP 13:00')).toBeOnTheScreen();
  expect(screen.getByText(/No rest is planned yet.*Wed 02:00 local/)).toBeOnTheScreen();
});

test('planned rest periods give the in-flight rest maximum', async () => {
  const periods = [
    ['reliefCrew', '10:00', '15:00'],
    ['landingCrew', '15:00', '21:00'],
  ].map(([role, start, end]) => ({
    id: role,
    role,
    crewLabel: role,
    startAt: parseTime(start),
    endAt: parseTime(end),
    alarmOn: false,
  }));

  await renderAppWithoutData({
    state: { ...buildDutyState(AUGMENTED_DUTY), crewRest: { periods } },
  });
  await openTab('FTL');

  expect(screen.getByText('Max FDP 18:00')).toBeOnTheScreen();
});

test('cabin crew extend their limit by planning cabin rest from the result', async () => {
  await openDutyTab({ ...AUGMENTED_DUTY, crewType: 'CC', cabinFacilityClass: 3 });

  await pressText('Plan cabin rest');
  await pressButton('Plan crew rest');
  await pressButton('Split the cruise');
  await pressButton('Back');

  expect(screen.getByText('Max FDP 16:00')).toBeOnTheScreen();
});

describe('a received duty with every line checked', () => {
  beforeEach(async () => {
    await openDutyTab(buildDuty({ needsConfirmation: true }));
    for (const title of ['Report time', 'Acclimatisation', 'Standby', 'Rest']) {
      await pressText(title);
    }
  });

  test('shows a limit only after the confirmation', async () => {
    expect(screen.queryByText('Latest on-blocks')).toBeNull();

    await pressButton('Show my limit');

    expect(screen.getByText('Max FDP 13:00')).toBeOnTheScreen();
  });

  test('needs a new check of a changed report time', async () => {
    await pressButton('Change my details');
    await pressKeys('730');
    await pressButton('Done');

    expect(screen.getByLabelText('Show my limit')).toBeDisabled();
  });
});
