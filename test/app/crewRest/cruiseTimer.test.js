import { screen } from '@testing-library/react-native';
import { AppText } from '../../../components/AppText.js';
import { HOUR_MS, SECOND_MS } from '../../../domain/time/units.js';
import {
  advanceTime,
  fireAndSettle,
  pressButton,
  pressText,
  restartApp,
} from '../../support/renderApp.js';
import {
  listScheduledTimes,
  openCrewRest,
  pressAlarmToggle,
  renderCrewRest,
} from './renderCrewRest.js';

jest.mock('../../../components/AppText.js', () => ({
  AppText: jest.fn(jest.requireActual('../../../components/AppText.js').AppText),
}));

const renderRunningTimer = (time = '02:18') =>
  renderCrewRest({ time, cruiseTimer: { isArmed: true } });

async function listTextsRenderedByTick() {
  AppText.mockClear();
  await advanceTime(SECOND_MS);
  return AppText.mock.calls.map(([{ children }]) => children);
}

test('an armed timer starts by itself at the planned start', async () => {
  await renderCrewRest({ time: '00:29:50' });
  await pressButton('Arm for 00:30');
  await advanceTime(15 * SECOND_MS);

  expect(screen.getByText('Started 00:30')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/^0:0[5-7]$/);
});

test('an armed timer says when the nudge needs the app open', async () => {
  const { services } = await renderCrewRest();
  services.notificationGateway.promptResult = 'denied';
  await pressButton('Arm for 00:30');

  expect(screen.getByText(/keep Crosscheck open/)).toBeOnTheScreen();
});

test('a late start redivides the rest up to the same end and moves the alarms', async () => {
  const { services } = await renderCrewRest({ time: '01:00' });
  await pressAlarmToggle('Relief pilot');
  await pressButton('Start now');

  expect(screen.getByText('05:40 – 08:00')).toBeOnTheScreen();
  expect(listScheduledTimes(services)).toEqual(['03:15']);
});

test('rest that is planned for the next day cannot start now', async () => {
  await renderCrewRest({ day: 12 });

  expect(screen.getByText('The rest is planned from 13 Jan 00:30 UTC.')).toBeOnTheScreen();
  expect(screen.queryByText('Start now')).toBeNull();
});

test('undo after a start restores the planned periods', async () => {
  await renderCrewRest({ time: '01:00' });
  await pressButton('Start now');
  await pressText('Undo');

  expect(screen.getByText('00:30 – 03:00')).toBeOnTheScreen();
});

test('an alarm set after a start withdraws the undo, which would remove it', async () => {
  await renderCrewRest({ time: '01:00' });
  await pressButton('Start now');
  await pressAlarmToggle('Relief pilot');

  expect(screen.queryByText('Undo')).toBeNull();
});

test('only a long press stops the timer', async () => {
  await renderRunningTimer();

  await pressButton('Press and hold to stop');
  expect(screen.getByRole('timer')).toBeOnTheScreen();

  await fireAndSettle(screen.getByText('Press and hold to stop'), 'longPress');
  expect(screen.queryByRole('timer')).toBeNull();
});

test('undo resumes a stopped timer', async () => {
  await renderRunningTimer();
  await fireAndSettle(screen.getByText('Press and hold to stop'), 'longPress');
  await pressText('Undo');

  expect(screen.getByText('Started 00:30')).toBeOnTheScreen();
});

test('the timer stops with the last period', async () => {
  await renderRunningTimer('07:59:55');
  await advanceTime(10 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('7:30:00');
});

test('the timer includes the time for which the app was closed', async () => {
  const app = await renderCrewRest({ time: '01:00' });
  await pressButton('Start now');

  await restartApp(app, 2 * HOUR_MS);
  await openCrewRest();

  expect(screen.getByRole('timer')).toHaveTextContent(/^2:00:0\d$/);
});

test('a tick renders only the timer readout', async () => {
  await renderRunningTimer();

  expect(await listTextsRenderedByTick()).toEqual(['1:48:01']);
});

test('a tick at a full minute renders only the time readouts', async () => {
  await renderRunningTimer('02:18:59');

  // The first is the readout of the duty screen under this one.
  expect((await listTextsRenderedByTick()).sort()).toEqual(['11:11 left', '1:49:00', 'in 41 min']);
});

test('ticks persist nothing', async () => {
  const { services } = await renderRunningTimer('02:18:50');
  await advanceTime(2 * SECOND_MS);
  const writeFile = jest.spyOn(services.fileStorage, 'writeFile');

  await advanceTime(20 * SECOND_MS);

  expect(writeFile).not.toHaveBeenCalled();
});
