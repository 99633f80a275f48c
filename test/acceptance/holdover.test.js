import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices.js';
import {
  advanceTime,
  openTab,
  pressButton,
  pressKeys,
  pressRole,
  pressText,
  renderAppWithoutData,
} from '../support/renderApp.js';
import { seedEntitlement } from '../support/seedEntitlement.js';

test('acceptance 10: with Type IV in light freezing rain at −3 °C, a tap lists a hold and the countdown continues', async () => {
  const services = createFakeServices();
  await seedEntitlement(services);
  await renderAppWithoutData({ services });
  await openTab('HOT');
  await pressText('Type IV');
  await pressText('Weather');
  await pressText('Light freezing rain');
  await pressText('Temperature');
  await pressKeys('-3');
  await pressButton('Done');
  expect(screen.getByText('15–30 min')).toBeOnTheScreen();

  await pressButton('Start timer');
  await advanceTime(65_000);
  await pressRole('timer');

  expect(screen.getByText('Hold 1')).toBeOnTheScreen();
  expect(screen.getByText('06:01 UTC · after 1:05')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('13:55');

  await advanceTime(10_000);

  expect(screen.getByRole('timer')).toHaveTextContent('13:45');
});
