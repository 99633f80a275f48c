import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../domain/time/units.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createChecklistXml } from '../../support/documentXml.js';
import { openTab, pressText, renderAppWithHandbook, restartApp } from '../../support/renderApp.js';

const findStep = (name) => screen.findByRole('checkbox', { name });

test('one tap switches to the emergency landing procedure', async () => {
  await renderAppWithHandbook();

  await pressText('EMER LANDING');

  expect(screen.getByText('EMERGENCY LANDING')).toBeOnTheScreen();
});

test('the EMR tab opens EVAC from another tab', async () => {
  await renderAppWithHandbook();
  await pressText('SMOKE / FUMES');
  await openTab('CKL');

  await openTab('EMR');

  expect(screen.getByRole('radio', { name: 'EVAC' })).toBeChecked();
});

describe('on return to EMR after a step was checked in another procedure', () => {
  beforeEach(async () => {
    await renderAppWithHandbook();
    await pressText('SMOKE / FUMES');
    await pressText('Crew oxygen masks');
    await openTab('CKL');
    await openTab('EMR');
  });

  test('EVAC is open', () => {
    expect(screen.getByRole('radio', { name: 'EVAC' })).toBeChecked();
  });

  test('"Resume" opens that procedure', async () => {
    await pressText('Resume');

    expect(await findStep(/Crew oxygen masks/)).toBeChecked();
  });

  test('"Resume" stays after another tap on the tab', async () => {
    await openTab('EMR');

    expect(screen.getByText('Resume')).toBeOnTheScreen();
  });
});

test('a tap on the active EMR tab opens EVAC even with a checked step', async () => {
  await renderAppWithHandbook();
  await pressText('SMOKE / FUMES');
  await pressText('Crew oxygen masks');

  await openTab('EMR');

  expect(screen.getByRole('radio', { name: 'EVAC' })).toBeChecked();
});

test('a checked step survives a restart', async () => {
  const app = await renderAppWithHandbook();
  await pressText('Parking brake');

  await restartApp(app);

  expect(await findStep(/Parking brake/)).toBeChecked();
});

test('asks about a check after 12 hours', async () => {
  const app = await renderAppWithHandbook();
  await pressText('Parking brake');

  await restartApp(app, 13 * HOUR_MS);

  expect(screen.getByText('Checks from an earlier flight?')).toBeOnTheScreen();
});

test('a stray check is undone with one tap', async () => {
  await renderAppWithHandbook();
  await pressText('Parking brake');

  await pressText('Parking brake');
  await openTab('CKL');

  expect(screen.queryByText('Resume')).toBeNull();
});

test('opens the first emergency procedure of a package without an evacuation', async () => {
  const documents = [
    `<document id="fire" tab="EMR" title="FIRE">${createActionXml('Mixture')}</document>`,
  ];

  await renderAppWithHandbook({ zip: buildPackageZip({ documents }) });

  expect(screen.getByText('Mixture')).toBeOnTheScreen();
});

test('says when the package has no evacuation procedure', async () => {
  await renderAppWithHandbook({
    zip: buildPackageZip({ documents: [createChecklistXml(createActionXml('Beacon'))] }),
  });

  expect(screen.getByText('No evacuation procedure')).toBeOnTheScreen();
});
