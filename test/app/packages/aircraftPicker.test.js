import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderAppWithHandbook,
  typeText,
} from '../../support/renderApp.js';

const HEADER_TEXT = 'X-SAMB · MSN 5678 · QRH 2027.1';

test.each(['1234', '01234', 'msn 1234', 'x-sama', ' XSAMA '])(
  'finds X-SAMA by "%s"',
  async (query) => {
    await renderAppWithHandbook();
    await pressText(HEADER_TEXT);

    await typeText('MSN or registration', query);

    expect(screen.getByRole('radio')).toHaveTextContent(/X-SAMA/);
  },
);

test('an open category follows a change of aircraft', async () => {
  await renderAppWithHandbook();
  await openTab('ABN');
  await pressText('Engines');

  await pressText(HEADER_TEXT);
  await pressText('X-SAMA');

  expect(await screen.findByText('REVERSER UNLOCKED')).toBeOnTheScreen();
  expect(screen.queryByText('ENGINE STALL')).toBeNull();
});

describe('with a checked item', () => {
  beforeEach(async () => {
    await renderAppWithHandbook();
    await openTab('CKL');
    await pressRole('checkbox', /Oxygen masks/);
    await pressText(HEADER_TEXT);
  });

  test('changing aircraft clears the check after a confirmation', async () => {
    await pressText('X-SAMA');
    await pressButton('Change aircraft');

    expect(await screen.findByRole('checkbox', { name: /Oxygen masks/ })).not.toBeChecked();
  });

  test('selecting the same aircraft keeps the check', async () => {
    await pressText('X-SAMB');

    expect(await screen.findByRole('checkbox', { name: /Oxygen masks/ })).toBeChecked();
  });
});
