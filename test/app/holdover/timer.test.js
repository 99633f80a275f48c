import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../domain/time/units.js';
import {
  openTab,
  pressButton,
  pressKeys,
  pressRole,
  pressText,
  renderAppWithoutData,
  restartApp,
} from '../../support/renderApp.js';
import {
  enterTemperature,
  renderHoldover,
  renderRunningTimer,
  resumeAppAt,
  selectWeather,
} from './renderHoldover.js';

async function enterStart(buttonName, digits) {
  await pressButton(buttonName);
  await pressKeys(digits);
  await pressButton('Set start');
}

test.each([
  ['06:14:59', 'Within holdover'],
  ['06:15:00', 'Past lower limit'],
  ['06:30:00', 'Holdover expired'],
])('at %s the timer reads "%s"', async (clockTime, expectedLabel) => {
  await renderRunningTimer();

  await resumeAppAt(clockTime);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('the timer and its holds survive a restart', async () => {
  const app = await renderRunningTimer();
  await pressRole('timer');

  await restartApp(app, 10 * MINUTE_MS);
  await openTab('HOT');

  expect(screen.getByRole('timer')).toHaveTextContent(/^19:5\d$/);
  expect(screen.getByText('Hold 1')).toBeOnTheScreen();
});

test('Stop clears the timer only after the confirmation', async () => {
  await renderRunningTimer();

  await pressButton('Stop');
  await pressButton('Cancel');
  expect(screen.getByRole('timer')).toBeOnTheScreen();

  await pressButton('Stop');
  await pressButton('Stop timer');
  expect(screen.queryByRole('timer')).toBeNull();
});

test('a confirmed "New treatment" offers a new timer after expiry', async () => {
  await renderRunningTimer();
  await resumeAppAt('06:31:00');

  await pressText('New treatment');
  await pressButton('Clear timer');

  expect(screen.getByLabelText('Start timer')).toBeEnabled();
});

test('a longer lower limit applies only after a confirmed "Correct entry"', async () => {
  await renderRunningTimer();

  await enterTemperature('-4');
  expect(screen.getByText('15–25 min')).toBeOnTheScreen();

  await pressText('Correct entry');
  await pressButton('Recalculate');
  expect(screen.getByText('20–25 min')).toBeOnTheScreen();
});

test('a change to heavy snow expires the timer and gives the reason', async () => {
  await renderRunningTimer();

  await selectWeather('Heavy snow');

  expect(screen.getByText('Holdover expired')).toBeOnTheScreen();
  expect(screen.getByText('None is published for heavy snow.')).toBeOnTheScreen();
});

test('the start can be set back across midnight', async () => {
  jest.setSystemTime(new Date('2027-01-12T00:05:00Z'));
  await renderRunningTimer();

  await enterStart('Start 00:05', '2355');

  expect(screen.getByText('00:25 UTC')).toBeOnTheScreen();
});

test('a future start is refused', async () => {
  await renderHoldover();

  await enterStart('Began earlier', '0601');

  expect(screen.getByText('Enter a UTC time in the past 12 hours.')).toBeOnTheScreen();
});

test('a later start applies only after a confirmation', async () => {
  const { services } = await renderRunningTimer();
  await resumeAppAt('06:10:00');

  await enterStart('Start 06:00', '0605');
  expect(services.liveActivity.activities.get('holdover').lines).toContain('Expires 06:30 UTC');

  await pressButton('Correct entry');
  expect(screen.getByText('06:35 UTC')).toBeOnTheScreen();
});

test('refused notifications are reported on the screen', async () => {
  const { services } = await renderHoldover();
  services.notificationGateway.promptResult = 'denied';

  await pressButton('Start timer');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('the strip on another tab opens HOT', async () => {
  await renderRunningTimer();
  await openTab('CKL');

  await pressText(/^(30:00|29:5\d) left$/);

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('EMR has no strip', async () => {
  await renderRunningTimer();

  await openTab('EMR');

  expect(screen.queryByText(/\d left$/)).toBeNull();
});

test('an expired timer stays in the strip', async () => {
  await renderRunningTimer();
  await openTab('CKL');

  await resumeAppAt('06:30:00');

  expect(screen.getByText('Holdover expired')).toBeOnTheScreen();
});

test('an expired timer has no strip while HOT is locked', async () => {
  const timer = { startAt: Date.now(), holds: [], limits: { minMinutes: 15, maxMinutes: 30 } };
  await renderAppWithoutData({ state: { holdover: { timer } } });
  await openTab('CKL');

  await resumeAppAt('06:30:00');

  expect(screen.queryByText('Holdover expired')).toBeNull();
});
