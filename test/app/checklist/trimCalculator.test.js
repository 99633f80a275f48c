import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../domain/time/units.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createChecklistXml } from '../../support/documentXml.js';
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

test.each([
  ['no CG', ''],
  ['a CG out of range', '40.1'],
])('refuses the trim check with %s', async (_description, cgText) => {
  await enterCg(cgText);

  await pressRole('checkbox', /Pitch trim/);

  expect(screen.getByRole('checkbox', { name: /Pitch trim/ })).not.toBeChecked();
  expect(screen.getByText('Enter a CG within the table first.')).toBeOnTheScreen();
});

test('the request for a CG closes when one is entered', async () => {
  await enterCg('');
  await pressRole('checkbox', /Pitch trim/);

  await pressKeys('27');

  expect(screen.queryByText('Enter a CG within the table first.')).toBeNull();
});

test('the trim check completes its section with a CG in range', async () => {
  await enterCg('27');

  await pressRole('checkbox', /Pitch trim/);

  expect(screen.getByText('Complete')).toBeOnTheScreen();
});

test('the trim check needs no CG when the aircraft has no trim table', async () => {
  const section = createChecklistXml(`<trimCalculator/>${createActionXml('Pitch trim')}`);
  await renderAppWithHandbook({ zip: buildPackageZip({ documents: [section] }) });
  await openTab('CKL');

  await pressRole('checkbox', /Pitch trim/);

  expect(screen.getByText('Complete')).toBeOnTheScreen();
});

test('a CG that is 13 hours old raises a question', async () => {
  await restartApp(await enterCg('27'), 13 * HOUR_MS);

  await openTab('CKL');

  expect(await screen.findByText('CG from an earlier flight?')).toBeOnTheScreen();
});
