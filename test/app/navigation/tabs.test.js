import { screen } from '@testing-library/react-native';
import * as ChecklistSectionsModule from '../../../app/checklist/ChecklistSections.js';
import { buildPackageZip, formatAttributes } from '../../support/buildPackageZip.js';
import {
  fireAndSettle,
  openTab,
  pressRole,
  pressText,
  renderAppWithHandbook,
  renderAppWithoutData,
  restartApp,
} from '../../support/renderApp.js';

const getBarTabIds = () =>
  screen
    .getAllByRole('tab')
    .map((tab) => tab.props.accessibilityLabel.split(',')[0])
    .join(' ');

async function openTabOrder() {
  const app = await renderAppWithoutData();
  await openTab('SET');
  await pressText('Tab order and visibility');
  return app;
}

test('a phone starts with six tabs', async () => {
  await renderAppWithHandbook();

  expect(getBarTabIds()).toBe('EMR ABN CKL FTL HOT SET');
});

test('a tablet shows eleven tabs when a custom tab makes twelve', async () => {
  await renderAppWithHandbook({ isTablet: true });

  expect(getBarTabIds()).toBe('EMR ABN OPS CKL SOP OEB ALT FTL HOT VER SET');
});

test('a tab that is not in the bar highlights SET', async () => {
  await renderAppWithHandbook();

  await openTab('ALT');

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(/^SET,/);
});

test('a new tab order survives a restart', async () => {
  const app = await openTabOrder();

  await fireAndSettle(screen.getByTestId('tab-order-list'), 'reorder', { from: 5, to: 0 });
  await restartApp(app);

  expect(getBarTabIds()).toBe('OPS EMR ABN CKL FTL SET');
});

test('EMR stays in the bar when it is moved to the end', async () => {
  await openTabOrder();

  await fireAndSettle(screen.getByTestId('tab-order-list'), 'reorder', { from: 0, to: 10 });

  expect(getBarTabIds()).toBe('ABN CKL FTL HOT SET EMR');
});

test('hiding a tab brings the next one into the bar', async () => {
  await openTabOrder();

  await pressRole('switch', 'Show Holdover');

  expect(getBarTabIds()).toBe('EMR ABN CKL FTL OPS SET');
});

test('a custom tab opens from its row in settings', async () => {
  await renderAppWithHandbook();
  await openTab('SET');

  await pressRole('link', 'CAB, Cabin');

  expect(await screen.findByText('Equipment')).toBeOnTheScreen();
});

test.each(['7', 'Home', '__proto__', 'Cabin & galley, aft', 'ÉTOPS/2'])(
  'a custom tab with the id "%s" opens its document',
  async (tab) => {
    const attributes = formatAttributes({ id: 'custom', tab, title: 'Galley' });
    const documents = [`<document ${attributes}><text>Stow the carts.</text></document>`];
    await renderAppWithHandbook({ zip: buildPackageZip({ documents }) });

    await openTab(tab.toUpperCase());

    expect(await screen.findByText('Stow the carts.')).toBeOnTheScreen();
  },
);

test('a rendering error in one tab leaves EMR working', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(ChecklistSectionsModule, 'ChecklistSections').mockImplementation(() => {
      throw new Error('Injected rendering error');
    }),
  ];
  await renderAppWithHandbook();
  await openTab('CKL');
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();

  await openTab('EMR');

  expect(await screen.findByText('EMERGENCY EVACUATION')).toBeOnTheScreen();
  spies.forEach((spy) => spy.mockRestore());
});
