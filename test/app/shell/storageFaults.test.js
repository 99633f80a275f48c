import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import {
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderApp,
  renderAppWithHandbook,
  restartApp,
} from '../../support/renderApp.js';
import { seedHandbook } from '../../support/seedHandbook.js';

const TRUNCATED_STATE = '{"settings":';

async function renderAppWithUnreadableState() {
  const services = createFakeServices();
  await seedHandbook(services);
  await services.fileStorage.writeFile('state/2.json', TRUNCATED_STATE);
  return renderApp({ services });
}

test('reports an unreadable state file', async () => {
  await renderAppWithUnreadableState();

  expect(screen.getByText('Saved data could not be read')).toBeOnTheScreen();
});

test('continues from the previous save and keeps the unreadable file', async () => {
  const { services } = await renderAppWithUnreadableState();

  await pressButton('Use the previous save');

  expect(await screen.findByText('EMERGENCY EVACUATION')).toBeOnTheScreen();
  expect([...services.fileStorage.files.values()]).toContain(TRUNCATED_STATE);
});

test('a check made with full storage is reported and saved by a retry', async () => {
  const app = await renderAppWithHandbook();
  await openTab('CKL');
  const writeSpy = jest
    .spyOn(app.services.fileStorage, 'writeFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressRole('checkbox', /Oxygen masks/);
  expect(screen.getByText(/Changes are not saved/)).toBeOnTheScreen();

  writeSpy.mockRestore();
  await pressText('Retry');
  await restartApp(app);
  await openTab('CKL');

  expect(await screen.findByRole('checkbox', { name: /Oxygen masks/ })).toBeChecked();
});

test('a document that failed to load opens after "Try again"', async () => {
  const { services } = await renderAppWithHandbook();
  jest.spyOn(services.fileStorage, 'readText').mockRejectedValueOnce(new Error('EIO'));
  await pressText('SMOKE / FUMES');
  expect(await screen.findByText('Handbook could not be read')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByText('Crew oxygen masks')).toBeOnTheScreen();
});
