import { screen } from '@testing-library/react-native';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createEvacuationXml } from '../../support/documentXml.js';
import {
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderAppWithHandbook,
  typeText,
} from '../../support/renderApp.js';

async function searchFromTab(tabId, query) {
  await renderAppWithHandbook();
  await openTab(tabId);
  await pressButton('Search');
  await typeText('Search procedures and ECAM', query);
}

test.each(['EMR', 'ABN', 'CKL', 'SOP'])('"eng fire" finds ENGINE FIRE from %s', async (tabId) => {
  await searchFromTab(tabId, 'eng fire');

  expect((await screen.findAllByRole('link'))[0]).toHaveTextContent(/ENGINE FIRE/);
});

test('a result opens its procedure', async () => {
  await searchFromTab('EMR', 'fire eng');

  await pressRole('link', /ENGINE FIRE/);

  expect(await screen.findByText('ECAM · ENG 1(2) FIRE')).toBeOnTheScreen();
});

test('a body match shows the matching line', async () => {
  await searchFromTab('ABN', 'violently');

  expect(await screen.findByText(/Doors can open violently/)).toBeOnTheScreen();
});

test('a procedure of another MSN is not a result', async () => {
  await searchFromTab('ABN', 'reverser unlocked');

  const results = await screen.findAllByRole('link');
  expect(results).toHaveLength(1);
  expect(results[0]).toHaveTextContent(/HIGH ENGINE VIBRATION/);
});

test('says when nothing matches', async () => {
  await searchFromTab('ABN', 'zebra (*');

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

test('a body match opens its document at the matching line', async () => {
  const body = `${'<text>Filler</text>'.repeat(200)}<text>Line above</text><text>Stow the raft</text>`;
  await renderAppWithHandbook({ zip: buildPackageZip({ documents: [createEvacuationXml(body)] }) });
  await pressButton('Search');
  await typeText('Search procedures and ECAM', 'raft');

  await pressRole('link', /Stow the raft/);

  expect(await screen.findByText('Line above')).toBeOnTheScreen();
});

test('the empty screen lists the procedures with memory items', async () => {
  await searchFromTab('ABN', '');

  expect(await screen.findByRole('link', { name: /ENGINE FIRE/ })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: /FUEL LEAK/ })).toBeNull();
});

test('the empty screen starts with the procedure that was opened last', async () => {
  await renderAppWithHandbook();
  await openTab('ABN');
  await pressText('Fuel');
  await pressText('FUEL LEAK');

  await pressButton('Search');

  await screen.findByText('Recent');
  expect(screen.getAllByRole('link')[0]).toHaveTextContent(/FUEL LEAK/);
});
