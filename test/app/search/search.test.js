import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressRole,
  renderAppWithHandbook,
  typeText,
} from '../../support/renderApp.js';

async function searchFromTab(tabId, query) {
  await renderAppWithHandbook();
  await openTab(tabId);
  await pressButton('Search');
  await typeText('Search procedures and ECAM', query);
}

test.each(['EMR', 'ABN', 'OPS', 'CKL', 'SOP', 'OEB', 'CAB'])(
  '"eng fire" finds ENGINE FIRE from %s',
  async (tabId) => {
    await searchFromTab(tabId, 'eng fire');

    expect((await screen.findAllByRole('link'))[0]).toHaveTextContent(/ENGINE FIRE/);
  },
);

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
