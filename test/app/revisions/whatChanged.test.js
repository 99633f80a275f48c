import { screen } from '@testing-library/react-native';
import { FAKE_ACCOUNT } from '../../fakes/airlineServer.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildRevisionZip } from '../../support/buildRevisionZip.js';
import { publishRevision } from '../../support/publishOnFakeServer.js';
import {
  openTab,
  pressButton,
  pressText,
  renderAppWithHandbook,
  restartApp,
} from '../../support/renderApp.js';
import { runWithTimers } from '../../support/runWithTimers.js';

const UPDATE_READY_TEXT = 'Update ready: CX-200 QRH 2';

async function renderAppWithUpdate(manifestOptions) {
  const services = createFakeServices();
  await publishRevision(services, '2', manifestOptions);
  const state = { server: { account: FAKE_ACCOUNT } };
  const app = await renderAppWithHandbook({ services, zip: buildRevisionZip('1'), state });
  await openTab('SET');
  return app;
}

async function expectChangedLine() {
  expect(await screen.findByLabelText('Was: Revision 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Now: Revision 2')).toBeOnTheScreen();
}

test('compares a downloaded revision before it is installed', async () => {
  await renderAppWithUpdate();
  await pressText('Update ready');
  await pressButton('What changed');
  await expectChangedLine();
  expect(screen.getByText('CX-200 · QRH 1 to 2 · not installed')).toBeOnTheScreen();
});

test('compares a ZIP file before it is installed', async () => {
  const { services } = await renderAppWithHandbook({ zip: buildRevisionZip('1') });
  services.filePicker.fileBytes = await runWithTimers(buildRevisionZip('2'));
  await openTab('SET');
  await pressText('Installed packages');
  await pressText('Import ZIP');
  await pressText('See what changed');
  await expectChangedLine();
});

test('opens a changed procedure after an update, with a revision bar', async () => {
  await renderAppWithUpdate();
  await pressText(UPDATE_READY_TEXT);
  await pressText('EVACUATION');
  expect(await screen.findByLabelText('Revised')).toBeOnTheScreen();
});

test('opens again after a restart', async () => {
  const app = await renderAppWithUpdate();
  await pressText(UPDATE_READY_TEXT);
  await restartApp(app);
  await openTab('SET');
  await pressText('Installed packages');
  await pressText('What changed');
  await expectChangedLine();
});

test('shows the changes of other aircraft on request', async () => {
  await renderAppWithUpdate({ aircraft: [{ msn: '5678', registration: 'X-SAMB' }] });
  await pressText(UPDATE_READY_TEXT);
  await pressText('All aircraft');
  expect(await screen.findByText('Aircraft removed')).toBeOnTheScreen();
});

test('follows the choice of another aircraft when the update drops the selected MSN', async () => {
  await renderAppWithUpdate({ aircraft: [{ msn: '1234', registration: 'X-SAMA' }] });
  await pressText(UPDATE_READY_TEXT);
  await pressButton('Install now');
  await pressText('X-SAMA');
  expect(await screen.findByRole('radio', { name: 'MSN 1234' })).toBeChecked();
});
