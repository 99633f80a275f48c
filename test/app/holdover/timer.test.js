import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { LAUNCH } from '../../domain/holdover/fixtures.js';
import {
  openTab,
  pressButton,
  pressKeys,
  pressRole,
  pressText,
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
  ['06:30:00', 'Expired 0:00 ago · tap to mark a time'],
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

  expect(screen.getByRole('timer')).toHaveTextContent(/^4:5\d$/);
  expect(screen.getByText('Hold 1')).toBeOnTheScreen();
});

test('Stop clears the timer only after the confirmation', async () => {
  await renderRunningTimer();

  await pressButton('Stop and log');
  await pressButton('Cancel');
  expect(screen.getByRole('timer')).toBeOnTheScreen();

  await pressButton('Stop and log');
  await pressButton('Takeoff');
  expect(screen.queryByRole('timer')).toBeNull();
});

test('a confirmed "New treatment" offers a new timer after expiry', async () => {
  await renderRunningTimer();
  await resumeAppAt('06:31:00');

  await pressText('Log takeoff or new treatment');
  await pressButton('New treatment');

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

  expect(screen.getByText('No holdover time')).toBeOnTheScreen();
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

  await pressText(/^(15:00|14:5\d) left$/);

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('EMR shows no countdown', async () => {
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

test.each(['EMR', 'CKL', 'HOT'])('one tap on %s silences the expiry alarm', async (tabId) => {
  const { services } = await renderRunningTimer();
  await openTab(tabId);
  await resumeAppAt('06:31:00');

  await pressText('Dismiss');

  expect(await services.notificationGateway.listScheduled()).toEqual([]);
});

test('a dismissed expiry shows only on the timer, also after a restart', async () => {
  const app = await renderRunningTimer();
  await resumeAppAt('06:31:00');
  await pressText('Dismiss');

  await restartApp(app);
  await openTab('HOT');

  expect(screen.queryByText('Dismiss')).toBeNull();
  expect(screen.getByText('Holdover expired')).toBeOnTheScreen();
});

test('looking at another fluid type leaves the timer and the brand alone', async () => {
  await renderRunningTimer(LAUNCH);
  const expectedRange = screen.getByText(/^\d+–\d+ min$/).props.children;

  await pressText('Fluid');
  await pressText('Type III');
  await pressText('Type IV');
  await pressButton('Done');

  expect(screen.getByText(expectedRange)).toBeOnTheScreen();
  expect(screen.getByText('Type IV · Safewing MP IV LAUNCH · 100/0')).toBeOnTheScreen();
});

test('an undo that adds time applies after its confirmation', async () => {
  await renderRunningTimer();
  await selectWeather('Heavy snow');

  await pressText('Undo');
  expect(screen.getByText('No holdover time')).toBeOnTheScreen();

  await pressButton('Undo change');
  expect(screen.getByText('Within holdover')).toBeOnTheScreen();
});

test('an expired allowance asks for a new treatment', async () => {
  await renderRunningTimer({ ...LAUNCH, weatherCondition: '-PL', oatC: -11 });

  await resumeAppAt('06:31:00');
  await pressText('Dismiss');

  expect(screen.getByText('Allowance expired')).toBeOnTheScreen();
  expect(screen.getByText('A new treatment is required before takeoff.')).toBeOnTheScreen();
});

describe('with two holds', () => {
  async function renderTwoHolds() {
    await renderRunningTimer();
    await pressRole('timer');
    await resumeAppAt('06:05:00');
    await pressRole('timer');
  }

  test('the card shows only the latest', async () => {
    await renderTwoHolds();

    expect(screen.getByText(/^Hold \d$/)).toHaveTextContent('Hold 2');
  });

  test('one can be removed', async () => {
    await renderTwoHolds();

    await pressText('Hold 2');
    await pressButton('Remove hold 2');

    expect(screen.getByText(/ · after /)).toHaveTextContent(/^06:00 UTC/);
  });
});
