import { screen } from '@testing-library/react-native';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createChecklistXml } from '../../support/documentXml.js';
import { openTab, pressText, renderAppWithHandbook } from '../../support/renderApp.js';

const MESSAGE = 'Timed steps need notifications to sound.';

test('selecting an aircraft shows no system prompt', async () => {
  const { services } = await renderAppWithHandbook();

  await pressText(/MSN 5678 · QRH/);
  await pressText('X-SAMA');

  expect(services.notificationGateway.calls).toEqual([]);
});

test('a tap on the bar in CKL shows the system prompt', async () => {
  const { services } = await renderAppWithHandbook();
  await openTab('CKL');

  await pressText(MESSAGE);

  expect(services.notificationGateway.permission).toBe('granted');
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('a handbook without timers has no bar', async () => {
  const documents = [createChecklistXml(createActionXml('Beacon'))];
  await renderAppWithHandbook({ zip: buildPackageZip({ documents }) });

  await openTab('CKL');

  expect(await screen.findByText('Beacon')).toBeOnTheScreen();
  expect(screen.queryByText(MESSAGE)).toBeNull();
});
