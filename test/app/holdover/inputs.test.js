import { screen, userEvent } from '@testing-library/react-native';
import { DEFAULT_INPUTS } from '../../../domain/holdover/inputs.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units.js';
import { AEROCLEAR, LAUNCH } from '../../domain/holdover/fixtures.js';
import {
  advanceTime,
  pressButton,
  pressKeys,
  pressText,
  typeText,
} from '../../support/renderApp.js';
import {
  enterTemperature,
  renderHoldover,
  renderRunningTimer,
  selectWeather,
} from './renderHoldover.js';

test('the default inputs show no time and name the missing entries', async () => {
  await renderHoldover(DEFAULT_INPUTS);

  expect(screen.getByText('Select the fluid, temperature and weather.')).toBeOnTheScreen();
  expect(screen.queryByText(/\d min/)).toBeNull();
});

test('the first fluid takes one tap', async () => {
  await renderHoldover(DEFAULT_INPUTS);

  await pressText('Type IV');

  expect(screen.getByText('Type IV · Generic · 100/0')).toBeOnTheScreen();
});

test.each([
  [{ oatC: -11 }, /light freezing rain below −10 °C/],
  [{ weatherCondition: 'rainOnColdSoakedWing' }, /cold-soaked wing at 0 °C and below/],
  [{ ...AEROCLEAR, oatC: -17 }, /\(LOUT\) of −16 °C/],
])('%j shows the reason and blocks the timer', async (overrides, expectedReason) => {
  await renderHoldover(overrides);

  expect(screen.getByText('No holdover time')).toBeOnTheScreen();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(screen.getByLabelText('Start timer')).toBeDisabled();
});

test('the flaps switch selects and names the Appendix A table', async () => {
  await renderHoldover();

  await pressText('Flaps/slats deployed');

  expect(screen.getByText('11–23 min')).toBeOnTheScreen();
  expect(screen.getByText('FAA 2026-27 · Table ADJ-20')).toBeOnTheScreen();
});

test('a searched brand sets its own fluid type', async () => {
  await renderHoldover({ fluidType: 2 });

  await pressText('Fluid');
  await typeText('Search fluids', 'launch plus');
  await pressText('Safewing MP IV LAUNCH PLUS');

  expect(screen.getByText('FAA 2026-27 · Table 34')).toBeOnTheScreen();
});

test('the last selected brand is listed first', async () => {
  await renderHoldover();
  await pressText('Fluid');
  await pressText('ABC-S Plus');

  await pressText('Fluid');

  expect(screen.getAllByText(/^Type IV · [^·]+$/)[0]).toHaveTextContent(/Kilfrost/);
});

test('the weather picker shows the time of each condition', async () => {
  await renderHoldover();

  await pressText('Weather');

  expect(screen.getByRole('radio', { name: 'Moderate snow' })).toHaveTextContent(/25–55 min/);
  expect(screen.getByRole('radio', { name: 'Heavy snow' })).toHaveTextContent(/No time/);
});

test('a tablet shows the time of other weather without the picker', async () => {
  await renderHoldover({}, { isTablet: true });

  expect(screen.getByText('Moderate snow')).toBeOnTheScreen();
  expect(screen.getByText('25–55 min')).toBeOnTheScreen();
});

test('the weather picker says why it shows no times without a fluid', async () => {
  await renderHoldover({ fluidType: null });

  await pressText('Weather');

  expect(screen.getByText(/once the fluid and temperature are set/)).toBeOnTheScreen();
});

test('a time of over an hour is also shown as the tables print it', async () => {
  await renderHoldover({ weatherCondition: 'veryLightSnow' });

  expect(screen.getByText('1:50–2:15 h')).toBeOnTheScreen();
});

test('weather and temperature are cleared after an hour while HOT stays open', async () => {
  await renderHoldover();
  await enterTemperature('-4');
  await selectWeather('Light snow');

  await advanceTime(HOUR_MS + MINUTE_MS);

  expect(screen.getByText('Select the temperature and weather.')).toBeOnTheScreen();
});

test('ice pellets show the allowance time with its conditions', async () => {
  await renderHoldover({ ...LAUNCH, oatC: -11 });

  await selectWeather('Light ice pellets');

  expect(screen.getByText('Allowance time, not holdover')).toBeOnTheScreen();
  expect(screen.getByText('30 min')).toBeOnTheScreen();
  expect(screen.getByText('FAA 2026-27 · Table 56')).toBeOnTheScreen();
  expect(screen.getByText('Rotation speed of 115 kt or more.')).toBeOnTheScreen();
});

test.each([
  [{ authority: 'TC' }, /not compared with Transport Canada/],
  [{ authority: 'TC', fluidType: 1 }, /limited to the FAA value/],
  [{ fluidId: 'chemco-chemr-eg-iv' }, /qualification of ChemR EG IV has expired/],
  [{ weatherCondition: 'freezingFog', oatC: -24 }, /must not be used below −23 °C/],
])('%j shows the caution %s', async (overrides, expectedCaution) => {
  await renderHoldover(overrides);

  expect(screen.getByText(expectedCaution)).toBeOnTheScreen();
});

test('the tables are reported as out of date from 1 August 2027', async () => {
  jest.setSystemTime(new Date('2027-08-01T00:00:00Z'));

  await renderHoldover();

  expect(screen.getByText('These tables are out of date')).toBeOnTheScreen();
});

test('an implausible temperature shows no time until it is confirmed', async () => {
  await renderHoldover({ weatherCondition: 'freezingFog', oatC: 14 });

  expect(screen.getByText('Freezing fog at +14 °C?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start timer')).toBeDisabled();
});

test.each([
  ['Use −14 °C', '15–35 min'],
  ['Keep +14 °C', '75–135 min'],
])('the answer "%s" for freezing fog gives %s', async (answer, expectedTime) => {
  await renderHoldover({ weatherCondition: 'freezingFog', oatC: 14 });

  await pressText(answer);

  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});

test.each([
  ['0612', '3 min before the lower limit'],
  ['0619', '4 min past the lower limit'],
  ['0635', '5 min after expiry'],
])('a takeoff planned for %s is %s', async (digits, expectedText) => {
  await renderRunningTimer();

  await pressText('Planned takeoff');
  await pressKeys(digits);
  await pressButton('Set takeoff');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a double tap on the flaps switch turns it on', async () => {
  await renderHoldover();

  await pressText('Flaps/slats deployed');
  await userEvent.press(screen.getByRole('switch'));

  expect(screen.getByText('11–23 min')).toBeOnTheScreen();
});
