import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderAppWithHandbook,
} from '../../support/renderApp.js';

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

test('Back from a link returns to the marked step', async () => {
  await openEngineStall();
  await pressButton(/Engine parameters/);
  await pressRole('link', 'ONE ENGINE INOPERATIVE');
  expect(await screen.findByRole('heading', { name: /ONE ENGINE INOPERATIVE/ })).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Engine parameters/ })).toBeSelected();
});

test('a bulletin opens with its sections expanded', async () => {
  await renderAppWithHandbook();
  await openTab('OEB');

  await pressButton(/radio altimeter/i);

  expect(screen.getByRole('button', { name: 'Reason for issue' })).toBeExpanded();
});
