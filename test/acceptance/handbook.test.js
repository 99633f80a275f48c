import { screen } from '@testing-library/react-native';
import { buildSampleZip } from '../../dev/samplePackage/buildSampleZip.js';
import {
  openTab,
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
