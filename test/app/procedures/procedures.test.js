import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml } from '../../support/documentXml.js';
import {
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderAppWithHandbook,
} from '../../support/renderApp.js';
import { seedHandbook } from '../../support/seedHandbook.js';

async function openEngineStall(options) {
  await renderAppWithHandbook(options);
  await openTab('ABN');
  await pressText('Engines');
  await pressButton(/ENGINE STALL/);
}

test('a category counts only the applicable procedures', async () => {
  await renderAppWithHandbook();

  await openTab('ABN');

  expect(await screen.findByRole('button', { name: /Engines/ })).toHaveTextContent(/Engines4/);
});

test('each procedure collapses on its own', async () => {
  await openEngineStall();
  await pressButton(/HIGH ENGINE VIBRATION/);

  await pressButton(/ENGINE STALL/);

  expect(screen.getByRole('button', { name: /ENGINE STALL/ })).toBeCollapsed();
  expect(screen.getByRole('button', { name: /HIGH ENGINE VIBRATION/ })).toBeExpanded();
});

test('a tablet keeps the categories beside the procedure', async () => {
  await openEngineStall({ isTablet: true });

  expect(screen.getByText('Memory items')).toBeOnTheScreen();
  expect(screen.getByText('Hydraulics')).toBeOnTheScreen();
});

test('Back from a link returns to the checked step', async () => {
  await openEngineStall();
  await pressText('Engine parameters');
  await pressRole('link', 'ONE ENGINE INOPERATIVE');
  expect(await screen.findByRole('heading', { name: /ONE ENGINE INOPERATIVE/ })).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByRole('checkbox', { name: /Engine parameters/ })).toBeChecked();
});

test('a bulletin opens with its sections expanded', async () => {
  await renderAppWithHandbook();
  await openTab('OEB');

  await pressButton(/radio altimeter/i);

  expect(screen.getByRole('button', { name: 'Reason for issue' })).toBeExpanded();
});

test("a change of aircraft type replaces an open category with the new type's categories", async () => {
  const services = createFakeServices();
  const documents = ['Propeller', 'Carburettor'].map(
    (name) =>
      `<document id="${name}" tab="ABN" category="${name}" title="${name} fault">${createActionXml('Land')}</document>`,
  );
  await seedHandbook(services, { zip: buildPackageZip({ aircraftType: 'C172', documents }) });
  await openEngineStall({ services });

  await pressText(/MSN 5678 · QRH/);
  await pressText('C172');
  await pressText('X-SAMA');

  expect(await screen.findByText('Propeller')).toBeOnTheScreen();
});
