import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressKeys,
  renderAppWithoutData,
  restartApp,
} from '../support/renderApp.js';

beforeEach(() => {
  // The device is at UTC+1.
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);
});

async function enterReport(digits, sectorCount) {
  const app = await renderAppWithoutData({ state: { duty: { homeBaseTimeZone: 'Europe/Paris' } } });
  await openTab('FTL');
  await pressButton('Enter report time');
  await pressKeys(digits);
  for (let count = 2; count < sectorCount; count += 1) await pressButton('More sectors');
  await pressButton('Done');
  return app;
}

test('acceptance 6: a report at 08:00 local with 4 sectors shows 20:00 local and a 12:00 FDP', async () => {
  await enterReport('800', 4);

  expect(screen.getByRole('button', { name: /Latest on-blocks/ })).toHaveTextContent(
    /Max FDP 12:00.*20:00Tue, local19:00 UTC/,
  );
});

test('acceptance 7: a margin of 45 minutes makes the scale amber', async () => {
  await enterReport('800', 4);

  await pressButton(/^Sector 4 on-blocks/);
  await pressKeys('1915');
  await pressButton('Done');

  expect(screen.getByText('0:45 margin')).toBeOnTheScreen();
  expect(screen.getByLabelText('Margin scale: amber')).toBeOnTheScreen();
});

test('acceptance 8: a last sector 23:30–01:10 is on blocks the next day after reopening', async () => {
  const app = await enterReport('1800', 2);
  await pressButton(/^Sector 2 off-blocks/);
  await pressKeys('2330');
  await pressKeys('0110');
  await pressButton('Done');

  await restartApp(app);
  await openTab('FTL');

  expect(screen.getByLabelText('Sector 2 off-blocks, Tue 12 Jan 23:30 local')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sector 2 on-blocks, Wed 13 Jan 01:10 local')).toHaveTextContent(
    '01:10+1',
  );
});
