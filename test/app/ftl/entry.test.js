import { screen } from '@testing-library/react-native';
import { buildDuty, parseTime } from '../../fixtures/ftlDuties.js';
import {
  fireAndSettle,
  pressButton,
  pressKeys,
  pressRole,
  pressText,
} from '../../support/renderApp.js';
import { openDutyTab } from './openDutyTab.js';

const TWO_SECTOR_DUTY = buildDuty({
  localOffsetMinutes: 60,
  sectorTimes: [
    ['09:00', '10:30'],
    ['11:10', '12:40'],
  ],
});

const openReport = () => pressText(/^Today 08:00/);
const pressInTopSheet = (label) => fireAndSettle(screen.getAllByLabelText(label).at(-1), 'press');
// A nested sheet is rendered before the footer of its parent.
const finishTopSheet = () => fireAndSettle(screen.getAllByLabelText('Done')[0], 'press');

async function enterRowTime(title, digits) {
  await pressText(title);
  for (const digit of digits) await pressInTopSheet(digit);
  await finishTopSheet();
}

describe('the report editor', () => {
  beforeEach(async () => {
    await openDutyTab(TWO_SECTOR_DUTY);
    await openReport();
  });

  test('reads 815 as 08:15', async () => {
    await pressKeys('815');
    await pressButton('Done');

    expect(screen.getByText('Today 08:15 local · 2 pilots · Acclimatised')).toBeOnTheScreen();
  });

  test('refuses 2460', async () => {
    await pressKeys('2460');

    expect(screen.getByText('Enter a time from 00:00 to 23:59')).toBeOnTheScreen();
    expect(screen.getByLabelText('Done')).toBeDisabled();
  });

  test('keeps a typed time when it is closed by mistake', async () => {
    await pressKeys('745');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByText('07:45')).toBeOnTheScreen();
  });

  test('moves the sectors to tomorrow only after asking', async () => {
    await pressRole('radio', 'Tomorrow');
    await pressButton('Done');
    await pressButton('Move 24:00 later');

    expect(screen.getByLabelText('Sector 1 off-blocks, Wed 13 Jan 09:00 local')).toBeOnTheScreen();
  });

  test('keeps local clock times when the report zone is corrected', async () => {
    await pressText('Time zone');
    await pressText('Zone where you report');
    await pressText('UTC+2');
    await finishTopSheet();
    await finishTopSheet();

    expect(screen.getByText('19:00 UTC')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sector 1 off-blocks, Tue 12 Jan 09:00 local')).toBeOnTheScreen();
  });

  test('reduces the maximum after airport standby', async () => {
    await pressText('Delay or standby');
    await pressText('Airport');
    await enterRowTime('Standby from', '200');
    await finishTopSheet();
    await finishTopSheet();

    expect(screen.getByText('Max FDP 10:00')).toBeOnTheScreen();
  });

  test('starts the FDP at a delayed report', async () => {
    await pressText('Delay or standby');
    await enterRowTime('Delayed to', '1030');
    await finishTopSheet();
    await finishTopSheet();
    await pressButton('Move 2:30 later');

    expect(screen.getByText('22:30 UTC')).toBeOnTheScreen();
  });
});

test('a new duty takes the offset that the device has on the report date', async () => {
  const offsetSpy = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockImplementation(function getOffset() {
      return this.getTime() < parseTime('01:00+1') ? -60 : -120;
    });
  await openDutyTab(null, { homeBaseTimeZone: 'Europe/Paris' });

  await pressButton('Enter report time');
  await pressKeys('800');
  await pressRole('radio', 'Tomorrow');

  expect(screen.getByText('Wed 13 Jan, local (UTC+2) · 06:00 UTC')).toBeOnTheScreen();
  offsetSpy.mockRestore();
});

describe('sector times', () => {
  test('follow one another without a tap between them', async () => {
    await openDutyTab(buildDuty());

    await pressText('Enter sector times');
    await pressKeys(['0900', '1030', '1110', '1240'].join(''));
    await pressButton('Done');

    expect(screen.getAllByText('1:30')).toHaveLength(2);
  });

  test('are typed in UTC when the user chooses so', async () => {
    await openDutyTab(TWO_SECTOR_DUTY, { isUtcEntry: true });

    await pressButton(/^Sector 2 on-blocks/);
    await pressKeys('1900');
    await pressButton('Done');

    expect(screen.getByText('1:00 margin')).toBeOnTheScreen();
  });

  test('offer to move the later sectors after an overlapping delay', async () => {
    await openDutyTab(TWO_SECTOR_DUTY);

    await pressButton(/^Sector 1 on-blocks/);
    await pressKeys('1130');
    await pressButton('Move 1:00 later');

    expect(screen.getByLabelText('Sector 2 on-blocks, Tue 12 Jan 13:40 local')).toBeOnTheScreen();
  });

  test('name the previous time when a typed time is before it', async () => {
    await openDutyTab(TWO_SECTOR_DUTY);

    await pressButton(/^Sector 2 off-blocks/);
    await pressKeys('1020');

    expect(
      screen.getByText('Enter a time after the previous one, Tue 10:30 local.'),
    ).toBeOnTheScreen();
  });
});

describe('the sector menu', () => {
  beforeEach(async () => {
    await openDutyTab(TWO_SECTOR_DUTY);
    await pressButton('Sector 2 menu');
  });

  test('inserts a sector', async () => {
    await pressText('Insert a sector before');

    expect(screen.getByLabelText('Sector 3 off-blocks, Tue 12 Jan 11:10 local')).toBeOnTheScreen();
  });

  test('deletes a sector with an undo', async () => {
    await pressText('Delete sector');
    expect(screen.queryByText('11:10')).toBeNull();

    await pressText('Undo');
    expect(screen.getByText('11:10')).toBeOnTheScreen();
  });

  test('excludes a positioning sector from the margin', async () => {
    await pressText('Mark as positioning');

    expect(screen.getByText('10:30 margin')).toBeOnTheScreen();
  });

  test('assigns the crew rest', async () => {
    await pressText('Carry the crew rest');

    expect(screen.getByText('Carries the crew rest')).toBeOnTheScreen();
  });
});
