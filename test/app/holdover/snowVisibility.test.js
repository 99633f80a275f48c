// Expected values are read from Table 57 of the FAA Holdover Time Guidelines, Winter 2026-2027.
import { screen } from '@testing-library/react-native';
import { pressButton, pressRole, pressText } from '../../support/renderApp.js';
import { enterTemperature, renderHoldover, selectWeather } from './renderHoldover.js';

async function selectVisibility(period, bandText) {
  await selectWeather('Snow intensity from visibility');
  await pressRole('radio', period);
  await pressText(bandText);
}

test.each([
  ['Night', 'Moderate snow'],
  ['Day', 'Light snow'],
])('a visibility of 1600 m with %s selected gives %s', async (period, expectedWeather) => {
  await renderHoldover();

  await selectVisibility(period, 'Over 1,400 to 1,800 m');

  expect(screen.getByText(expectedWeather)).toBeOnTheScreen();
});

test('a visibility of 800 m by day becomes heavy snow above −1 °C', async () => {
  await renderHoldover({ oatC: -1 });
  await selectVisibility('Day', 'Over 600 to 1,000 m');

  await enterTemperature('0');

  expect(screen.getByText('None is published for heavy snow.')).toBeOnTheScreen();
});

test('a temperature that makes the snow heavy expires a running timer', async () => {
  await renderHoldover({ oatC: -1 });
  await selectVisibility('Day', 'Over 600 to 1,000 m');
  await pressButton('Start timer');

  await enterTemperature('0');

  expect(screen.getByText('No holdover time')).toBeOnTheScreen();
});

test('the intensity follows the table of the selected authority', async () => {
  await renderHoldover();
  await selectVisibility('Night', 'Over 1,000 to 1,400 m');

  await pressText('Tables');
  await pressText('Transport Canada');

  expect(screen.getByText('Heavy snow')).toBeOnTheScreen();
});

test('weather selected by name replaces the visibility', async () => {
  await renderHoldover({ oatC: -1 });
  await selectVisibility('Day', 'Over 600 to 1,000 m');
  await selectWeather('Freezing fog');

  await enterTemperature('0');

  expect(screen.getByText('Freezing fog')).toBeOnTheScreen();
});

test('the visibility table reopens on the selected period and row', async () => {
  await renderHoldover();
  await selectVisibility('Day', 'Over 1,400 to 1,800 m');

  await selectWeather('Snow intensity from visibility');

  expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Over 1,400 to 1,800 m' })).toBeChecked();
});

test('switching to night applies without selecting the row again', async () => {
  await renderHoldover();
  await selectVisibility('Day', 'Over 1,400 to 1,800 m');

  await selectWeather('Snow intensity from visibility');
  await pressRole('radio', 'Night');
  await pressButton('Close');

  expect(screen.getByText('Moderate snow')).toBeOnTheScreen();
  expect(screen.getByText('Over 1,400 to 1,800 m · night')).toBeOnTheScreen();
});
