import { screen } from '@testing-library/react-native';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import {
  buildRestState,
  createNightDuty,
  createPeriods,
  parseUtc,
} from '../../domain/crewRest/fixtures.js';
import { openTab, pressButton, pressRole, renderAppWithoutData } from '../../support/renderApp.js';

export async function openCrewRest() {
  await openTab('FTL');
  await pressButton('Crew rest');
}

/** Launches the app at the UTC `time` of the night duty and opens the crew rest card. */
export async function renderCrewRest({
  time = '00:10',
  day,
  duty = createNightDuty(),
  periods = createPeriods(),
  cruiseTimer = null,
} = {}) {
  jest.setSystemTime(parseUtc(time, day));
  const app = await renderAppWithoutData({ state: buildRestState(duty, { periods, cruiseTimer }) });
  await openCrewRest();
  return app;
}

export const getAlarmToggle = (crewLabel) =>
  screen.getByRole('switch', { name: `Alarm for ${crewLabel}` });

export const pressAlarmToggle = (crewLabel) => pressRole('switch', `Alarm for ${crewLabel}`);

export const listScheduledTimes = ({ notificationGateway }) =>
  [...notificationGateway.entries.values()].map(({ firesAt }) => formatClockTime(firesAt)).sort();
