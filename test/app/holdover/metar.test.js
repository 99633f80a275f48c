import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../domain/time/units.js';
import { LAUNCH, SNOW_METAR } from '../../domain/holdover/fixtures.js';
import { pressButton, pressText, restartApp, typeText } from '../../support/renderApp.js';
import { renderHoldover, renderRunningTimer, selectWeather } from './renderHoldover.js';

async function pasteText({ services }, text) {
  services.clipboard.text = text;
  await pressText(/^Paste (METAR|new)$/);
}

test('with the fluid of the day before, a timer runs within 8 taps of the launch', async () => {
  const app = await renderRunningTimer(LAUNCH);
  await restartApp(app, DAY_MS);
  app.services.clipboard.text = SNOW_METAR.replace('120550Z', '130550Z');
  const tappedLabels = ['HOT', 'Paste METAR', 'Day', 'Use this METAR', 'Start timer'];

  for (const label of tappedLabels) await pressText(label);

  expect(screen.getByText('Within holdover')).toBeOnTheScreen();
  expect(screen.getByText('1,200 m · day')).toBeOnTheScreen();
  expect(tappedLabels.length).toBeLessThanOrEqual(8);
});

test('a pasted report shows its age and the reasoning', async () => {
  await pasteText(await renderHoldover(), SNOW_METAR);

  expect(screen.getByText('METAR · 10 min old')).toBeOnTheScreen();
  expect(
    screen.getByText(
      'Reported as light. At 1,200 m by night it counts as moderate snow (Table 57).',
    ),
  ).toBeOnTheScreen();
});

test('a pasted report changes nothing without the confirmation', async () => {
  await pasteText(await renderHoldover(), SNOW_METAR);

  await pressButton('Close');

  expect(screen.getByText('15–30 min')).toBeOnTheScreen();
});

test('the report is read with the selected authority', async () => {
  await pasteText(await renderHoldover({ authority: 'TC' }), SNOW_METAR);

  await pressButton('Use this METAR');

  expect(screen.getByText('None is published for heavy snow.')).toBeOnTheScreen();
});

test('without guidance, the selected weather and the temperature apply as one change', async () => {
  const app = await renderRunningTimer({ weatherCondition: 'lightSnow' });
  await pasteText(app, SNOW_METAR.replace('-SN BR', '-FZDZ FZFG'));

  await pressText('Freezing drizzle');

  expect(screen.getByText('25–60 min')).toBeOnTheScreen();
});

describe('an old report', () => {
  beforeEach(async () => {
    await pasteText(await renderHoldover({ oatC: null }), SNOW_METAR.replace('0550Z', '0350Z'));
  });

  test('cannot be used and shows no time', () => {
    expect(screen.queryByText('Use this METAR')).toBeNull();
    expect(screen.queryByText(/\d–\d+ min/)).toBeNull();
  });

  test('leads to entering the temperature and the weather', async () => {
    await pressButton('Enter the weather');
    await pressButton('3');
    await pressButton('−3 °C');
    await pressText('Moderate snow');

    expect(screen.getByText('25–55 min')).toBeOnTheScreen();
  });

  test('applies with a caution after the pilot has checked its values', async () => {
    await pressText('Checked, still the same');
    await pressButton('Use this METAR');

    expect(screen.getByText('25–45 min')).toBeOnTheScreen();
    expect(screen.getByText('Old report, checked as still the same')).toBeOnTheScreen();
  });
});

test('snow in a mixture without guidance still shows its intensity', async () => {
  await pasteText(await renderHoldover(), SNOW_METAR.replace('BR', 'BCFG'));

  expect(
    screen.getByText(/At 1,200 m by night the snowfall counts as moderate snow/),
  ).toBeOnTheScreen();
});

test('the confirmation names weather that was entered after the report', async () => {
  const app = await renderHoldover();
  await selectWeather('Heavy snow');

  await pasteText(app, SNOW_METAR);

  expect(screen.getByText('Replaces a later entry: heavy snow')).toBeOnTheScreen();
});

test('a TAF is refused by name', async () => {
  await pasteText(await renderHoldover(), 'TAF LOWW 120530Z 1206/1312 32012KT 3000 -SN');

  expect(screen.getByText('This is a TAF, not a METAR')).toBeOnTheScreen();
});

test('the pilot selects among the reports of several airports', async () => {
  await pasteText(
    await renderHoldover(),
    `${SNOW_METAR}\nCYYZ 120600Z 05016KT 1SM -SN M09/M10 A2982`,
  );

  await pressText('CYYZ');
  await pressButton('Use this METAR');

  expect(screen.getByText('−9 °C')).toBeOnTheScreen();
});

test('a report can be typed when the clipboard cannot be read', async () => {
  const { services } = await renderHoldover();
  services.clipboard.readText = () => Promise.reject(new Error('The clipboard is unavailable'));

  await pressText('Paste METAR');
  await typeText('METAR text', SNOW_METAR.toLowerCase());
  await pressButton('Use this METAR');

  expect(screen.getByText('25–45 min')).toBeOnTheScreen();
});
