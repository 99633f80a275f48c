import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../domain/time/units.js';
import {
  openTab,
  pressButton,
  pressKeys,
  pressText,
  renderAppWithoutData,
  restartApp,
  typeText,
} from '../../support/renderApp.js';

async function openColdView() {
  await openTab('ALT');
  await pressText('Cold temperature');
}

async function enterNumber(rowTitle, keys) {
  await pressText(rowTitle);
  await pressKeys(keys);
  await pressText('Done');
}

async function renderApproach() {
  const app = await renderAppWithoutData();
  await openColdView();
  await enterNumber('Aerodrome elevation', '1907');
  await enterNumber('Aerodrome temperature', '-12');
  await pressText('Add altitude');
  await pressKeys('5000');
  await pressText('FAF');
  await pressText('Done');
  return app;
}

test('a named altitude shows its correction and the altitude to fly', async () => {
  await renderApproach();

  expect(screen.getByLabelText(/^Final approach fix/)).toHaveTextContent(
    '5,000Final approach fix+2805,280',
  );
});

test('a height above the limit of the method is flagged', async () => {
  await renderApproach();

  await enterNumber('Add altitude', '9000');

  expect(screen.getByLabelText(/^published 9,000/)).toHaveTextContent(
    /Outside the method’s limits/,
  );
});

test('the temperature of an earlier flight gives no altitude to fly', async () => {
  await restartApp(await renderApproach(), 4 * HOUR_MS);

  await openColdView();

  expect(screen.getByText('Entered 4 h 0 min ago')).toBeOnTheScreen();
  expect(screen.queryByText('5,280')).toBeNull();
});

test('a saved approach opens after a restart and asks for the temperature', async () => {
  const app = await renderApproach();
  await pressText('Saved approaches');
  await typeText('Name of this approach', 'Sample 26');
  await pressButton('Save approach');
  await pressText('Saved approaches');
  await pressText('New approach');
  await enterNumber('Aerodrome elevation', '600');
  await enterNumber('Aerodrome temperature', '-2');
  await restartApp(app);
  await openColdView();

  await pressText('Saved approaches');
  await pressText('Sample 26');

  expect(screen.getByText('5,000')).toBeOnTheScreen();
  expect(screen.getByText('Enter the aerodrome temperature to see what to fly.')).toBeOnTheScreen();
});

test('a temperature that adds nothing offers the other sign', async () => {
  await renderApproach();
  await enterNumber('Aerodrome temperature', '-');

  await pressText('Use −12 °C');

  expect(screen.getByText('5,280')).toBeOnTheScreen();
});

test('after a restart during the approach, ALT opens on the altitudes to fly', async () => {
  await restartApp(await renderApproach());

  await openTab('ALT');

  expect(screen.getByText('5,280')).toBeOnTheScreen();
});
