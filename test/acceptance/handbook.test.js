import { screen, within } from '@testing-library/react-native';
import { buildSampleZip } from '../../dev/samplePackage/buildSampleZip.js';
import {
  fireAndSettle,
  openTab,
  pressRole,
  pressKeys,
  pressText,
  renderApp,
  renderAppWithHandbook,
} from '../support/renderApp.js';
import { runWithTimers } from '../support/runWithTimers.js';

test('acceptance 1: a fresh install imports a ZIP, lists the aircraft and shows the evacuation', async () => {
  const zipBytes = await runWithTimers(buildSampleZip());
  const { services } = await renderApp();
  services.filePicker.fileBytes = zipBytes;

  await pressText('Import ZIP');
  expect(await screen.findByText(/MSN 1234/)).toBeOnTheScreen();
  await pressText(/MSN 5678/);

  expect(await screen.findByText('EMERGENCY EVACUATION')).toBeOnTheScreen();
});

test('acceptance 2: a procedure limited to MSN 1234 is absent from ABN for MSN 5678', async () => {
  await renderAppWithHandbook({ msn: '5678' });

  await openTab('ABN');
  await pressText('Engines');

  expect(await screen.findByText('ENGINE STALL')).toBeOnTheScreen();
  expect(screen.queryByText('REVERSER UNLOCKED')).toBeNull();
});

test('acceptance 5: a CG of 27.5 between 25 = 1.0 UP and 30 = 0.0 gives 0.5 UP', async () => {
  await renderAppWithHandbook();

  await openTab('CKL');
  await pressText('Takeoff CG / trim');
  await pressKeys('27.5');

  expect(screen.getByText('0.5° UP')).toBeOnTheScreen();
});

test('acceptance 12: with 8 tabs enabled a phone shows 6, and a long press on SET lists the other 2', async () => {
  await renderAppWithHandbook();
  await openTab('SET');
  await pressText('Tab order and visibility');
  for (const title of ['Engineering bulletins', 'Altitude', 'Versions', 'Cabin']) {
    await pressRole('switch', `Show ${title}`);
  }
  expect(screen.getAllByRole('tab')).toHaveLength(6);

  await fireAndSettle(screen.getByRole('tab', { name: /^SET/ }), 'longPress');

  const overflowTabs = within(screen.getByLabelText('Enabled tabs')).getAllByRole('link');
  expect(overflowTabs).toHaveLength(2);
  expect(overflowTabs[0]).toHaveAccessibleName('OPS, Operational data');
  expect(overflowTabs[1]).toHaveAccessibleName('SOP, Standard procedures');
});
