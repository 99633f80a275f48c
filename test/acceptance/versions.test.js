import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  fireAndSettle,
  openTab,
  pressButton,
  renderAppWithoutData,
  typeText,
} from '../support/renderApp.js';

test('acceptance 11: with 2.0 installed and 2.1 in the store, pull to refresh shows the outdated badge', async () => {
  const { services } = await renderAppWithoutData();
  services.storeLookup.versions = { 123456789: '2.1' };
  await openTab('VER');
  await pressButton('Add record');
  await typeText('Name', 'Charts');
  await typeText('Installed version', '2.0');
  await typeText('Store ID', 'https://apps.apple.com/de/app/charts/id123456789');
  await pressButton('Save');
  expect(screen.queryByText('Outdated')).toBeNull();

  await fireAndSettle(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(screen.getByText('Outdated')).toBeOnTheScreen();
  expect(screen.getByText('Latest 2.1')).toBeOnTheScreen();
});
