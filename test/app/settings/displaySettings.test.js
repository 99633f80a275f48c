import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../../../constants/colors.js';
import {
  openTab,
  pressRole,
  pressText,
  renderAppWithHandbook,
  renderAppWithoutData,
} from '../../support/renderApp.js';

test('keeps the screen awake while the setting is on', async () => {
  const { services } = await renderAppWithoutData();
  await openTab('SET');

  await pressRole('switch', 'Keep screen awake');

  expect(services.keepAwake.isActive).toBe(true);
});

test('releases the screen when the setting is turned off', async () => {
  const { services } = await renderAppWithoutData({ state: { settings: { keepAwake: true } } });
  await openTab('SET');

  await pressRole('switch', 'Keep screen awake');

  expect(services.keepAwake.isActive).toBe(false);
});

test('applies the light theme', async () => {
  await renderAppWithoutData();
  await openTab('SET');

  await pressText('Theme');
  await pressText('Light');

  expect(screen.getByText('Settings')).toHaveStyle({ color: LIGHT_COLORS.text });
});

test('enlarges procedure text', async () => {
  await renderAppWithHandbook();
  await openTab('SET');

  await pressText('Procedure text');
  await pressText('Largest');
  await openTab('EMR');

  expect(await screen.findByText('Parking brake')).toHaveStyle({ fontSize: 23 });
});
