import { screen } from '@testing-library/react-native';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createChecklistXml } from '../../support/documentXml.js';
import {
  openTab,
  pressButton,
  pressKeys,
  pressRole,
  pressText,
  renderAppWithHandbook,
  restartApp,
} from '../../support/renderApp.js';

async function enterCg(cgText) {
  const app = await renderAppWithHandbook();
  await openTab('CKL');
  await pressText('Takeoff CG / trim');
  await pressKeys(cgText);
  return app;
}

test.each(['16.9', '40.1'])('shows "CG out of range" for %s', async (cgText) => {
  await enterCg(cgText);

  expect(screen.getByText('CG out of range')).toBeOnTheScreen();
});

test('the CG survives a restart', async () => {
  await restartApp(await enterCg('25'));

  await openTab('CKL');

  expect(await screen.findByText('1.0° UP')).toBeOnTheScreen();
});

test('editing the CG unchecks its section', async () => {
  await enterCg('27');
  await pressRole('checkbox', /Pitch trim/);

  await pressKeys('.5');

  expect(screen.getByRole('checkbox', { name: /Pitch trim/ })).not.toBeChecked();
});

test('"Next sector" clears the CG', async () => {
  await enterCg('27');

  await pressButton('Next sector');
  await pressButton('Reset for next sector');
  await pressText('Takeoff CG / trim');

  expect(screen.getByText('Enter the CG')).toBeOnTheScreen();
});

test('says when the aircraft has no trim table', async () => {
  await renderAppWithHandbook({
    zip: buildPackageZip({ documents: [createChecklistXml('<trimCalculator/>')] }),
  });

  await openTab('CKL');

  expect(await screen.findByText('No trim data')).toBeOnTheScreen();
});
