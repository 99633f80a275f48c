import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../domain/time/units.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createChecklistXml } from '../../support/documentXml.js';
import {
  advanceTime,
  openTab,
  pressButton,
  pressText,
  renderAppWithHandbook,
  restartApp,
} from '../../support/renderApp.js';

const findStep = (name) => screen.findByRole('button', { name });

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

describe('on return to EMR after a step was marked in another procedure', () => {
  beforeEach(async () => {
    await renderAppWithHandbook();
    await pressText('SMOKE / FUMES');
    await pressButton(/Crew oxygen masks/);
    await openTab('CKL');
    await openTab('EMR');
  });

  test('EVAC is open', () => {
    expect(screen.getByRole('radio', { name: 'EVAC' })).toBeChecked();
  });

  test('"Resume" opens the marked step', async () => {
    await pressText('Resume');

    expect(await findStep(/Crew oxygen masks/)).toBeSelected();
  });

  test('"Resume" stays after another tap on the tab', async () => {
    await openTab('EMR');

    expect(screen.getByText('Resume')).toBeOnTheScreen();
  });
});

test('a tap on the active EMR tab opens EVAC even with a marked step', async () => {
  await renderAppWithHandbook();
  await pressText('SMOKE / FUMES');
  await pressButton(/Crew oxygen masks/);

  await openTab('EMR');

  expect(screen.getByRole('radio', { name: 'EVAC' })).toBeChecked();
});

test('a marked step survives a restart', async () => {
  const app = await renderAppWithHandbook();
  await pressButton(/Parking brake/);

  await restartApp(app);

  expect(await findStep(/Parking brake/)).toBeSelected();
});

test('a marked step is gone after 12 hours', async () => {
  const app = await renderAppWithHandbook();
  await pressButton(/Parking brake/);

  await restartApp(app, 13 * HOUR_MS);

  expect(await findStep(/Parking brake/)).not.toBeSelected();
});

test('a marked step is gone after 12 hours in an app that stays open', async () => {
  await renderAppWithHandbook();
  await pressButton(/Parking brake/);

  await advanceTime(12 * HOUR_MS);

  expect(await findStep(/Parking brake/)).not.toBeSelected();
});

test('says when the package has no evacuation procedure', async () => {
  await renderAppWithHandbook({
    zip: buildPackageZip({ documents: [createChecklistXml(createActionXml('Beacon'))] }),
  });

  expect(screen.getByText('No evacuation procedure')).toBeOnTheScreen();
});
