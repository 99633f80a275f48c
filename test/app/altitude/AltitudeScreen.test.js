import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../domain/time/units.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import {
  advanceTime,
  openTab,
  pressButton,
  pressKeys,
  pressText,
  renderAppWithoutData,
  restartApp,
  setAppState,
} from '../../support/renderApp.js';

async function openAltitude(locationFields) {
  const services = createFakeServices();
  Object.assign(services.location, locationFields);
  const app = await renderAppWithoutData({ services });
  await openTab('ALT');
  return { app, location: services.location };
}

async function enterNumber(buttonName, keys) {
  await pressButton(buttonName);
  await pressKeys(keys);
  await pressText('Done');
}

const emitFix = (location) =>
  act(() => location.emitFix({ altitudeMetres: 11_140, accuracyMetres: 7.2 }));

describe('table', () => {
  test('shows 35,530 ft for FL350 at ISA +5 and QNH 1003', async () => {
    await openAltitude();

    await pressButton(/^ISA deviation/);
    await pressKeys('5');
    await pressButton('+5 °C');
    await enterNumber(/^QNH/, '1003');

    expect(screen.getByLabelText(/^FL350/)).toHaveTextContent(/35,530$/);
  });

  test('shows 12,500 m as FL411 with an RVSM marker', async () => {
    await openAltitude();

    await pressText('Metric');

    expect(screen.getByLabelText(/^12,500 m/)).toHaveTextContent(/FL411.*RVSM/);
  });

  test('reads a QNH of 2962 as 29.62 inHg', async () => {
    await openAltitude();

    await enterNumber(/^QNH/, '2962');

    expect(screen.getByText('29.62 inHg')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^FL050.*true altitude 4,731 ft/)).toBeOnTheScreen();
  });

  test('shows the age of an old input', async () => {
    const { app } = await openAltitude();
    await enterNumber(/^QNH/, '1003');

    await restartApp(app, 3 * DAY_MS);
    await openTab('ALT');

    expect(screen.getByText('Entered 3 days ago')).toBeOnTheScreen();
  });

  test('keeps the maximum altitude after a restart', async () => {
    const { app } = await openAltitude();
    await enterNumber('Maximum altitude', '25000');

    await restartApp(app);
    await openTab('ALT');

    expect(screen.getAllByText(/^FL\d+$/)[0]).toHaveTextContent('FL250');
  });
});

describe('GPS', () => {
  test('shows a fix in feet and metres with its accuracy', async () => {
    const { location } = await openAltitude();

    emitFix(location);

    expect(screen.getByText('36,549')).toBeOnTheScreen();
    expect(screen.getByText('11,140 m')).toBeOnTheScreen();
    expect(screen.getByText('Fix ±8 m')).toBeOnTheScreen();
  });

  test('clears the readout 5 s after the last fix', async () => {
    const { location } = await openAltitude();
    emitFix(location);
    await advanceTime(3000);
    emitFix(location);

    await advanceTime(4999);
    expect(screen.getByText('36,549')).toBeOnTheScreen();
    await advanceTime(1);

    expect(screen.queryByText('36,549')).toBeNull();
    expect(screen.getByText('Searching')).toBeOnTheScreen();
  });

  test.each([
    ['another tab opens', () => openTab('EMR')],
    ['the app enters the background', () => setAppState('background')],
  ])('stops when %s', async (_event, hideScreen) => {
    const { location } = await openAltitude();
    expect(location.watchers.size).toBe(1);

    await hideScreen();

    expect(location.watchers.size).toBe(0);
  });

  test('shows no earlier fix on return to the tab', async () => {
    const { location } = await openAltitude();
    emitFix(location);

    await openTab('EMR');
    await openTab('ALT');

    expect(screen.getByText('Searching')).toBeOnTheScreen();
  });

  test('starts after the user allows location', async () => {
    const { location } = await openAltitude({ access: 'requestable' });

    await pressText('Allow location');

    expect(location.watchers.size).toBe(1);
  });

  test('offers the device settings after a refusal', async () => {
    const { location } = await openAltitude({
      access: 'requestable',
      accessAfterRequest: 'denied',
    });

    await pressText('Allow location');
    await pressText('Open device settings');

    expect(location.hasOpenedSettings).toBe(true);
  });

  test('starts on return from granting permission in the device settings', async () => {
    const { location } = await openAltitude({ access: 'denied' });

    await setAppState('background');
    location.access = 'granted';
    await setAppState('active');

    expect(location.watchers.size).toBe(1);
  });

  test('reports a device without a location provider', async () => {
    await openAltitude({ watchAltitude: () => Promise.reject(new Error('No provider')) });

    expect(screen.getByText('No GPS')).toBeOnTheScreen();
  });
});
