import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressRole, pressText, restartApp } from '../../support/renderApp.js';
import { renderRunningTimer, resumeAppAt, selectWeather } from './renderHoldover.js';

const ENTRY_TITLE = '12 Jan 2027 06:00 UTC';

async function logTakeoff() {
  await pressButton('Stop and log');
  await pressButton('Takeoff');
}

async function openEntry() {
  await pressButton('Deicing log');
  await pressText(ENTRY_TITLE);
}

test('a treatment can be shared as text after a restart', async () => {
  const app = await renderRunningTimer({ weatherCondition: 'lightSnow' });
  await resumeAppAt('06:10:00');
  await pressRole('timer');
  await selectWeather('Moderate snow');
  await resumeAppAt('06:20:00');
  await logTakeoff();
  await restartApp(app);
  await openTab('HOT');

  await openEntry();
  await pressButton('Share as text');

  expect(app.services.systemShare.texts[0].text).toBe(`Deicing 12 Jan 2027 06:00 UTC

TREATMENT
Fluid: Type IV · Generic · 100/0
Final application began: 06:00 UTC
Holdover time: 25–55 min
Expiry: 06:55 UTC
Outcome: Takeoff
Timer stopped: 06:20 UTC

WEATHER
06:00 UTC: Light snow, −3 °C
  55–110 min · FAA 2026-27 · Table 20
06:10 UTC: Moderate snow, −3 °C
  25–55 min · FAA 2026-27 · Table 20

HOLDS
Hold 1: 06:10 UTC · after 10:00`);
});

test('the running treatment is listed as in progress', async () => {
  await renderRunningTimer();

  await openEntry();

  expect(screen.getByText('In progress')).toBeOnTheScreen();
});

test('a deleted entry returns with Undo', async () => {
  await renderRunningTimer();
  await logTakeoff();
  await openEntry();

  await pressButton('Delete entry');
  expect(screen.getByText('No treatments yet')).toBeOnTheScreen();

  await pressText('Undo');
  expect(screen.getByText(ENTRY_TITLE)).toBeOnTheScreen();
});
