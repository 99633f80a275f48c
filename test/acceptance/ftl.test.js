import { screen } from '@testing-library/react-native';
import { openSectorTimes } from '../app/ftl/openDutyTab.js';
import { buildDutyState } from '../fixtures/ftlDuties.js';
import {
  openTab,
  pressButton,
  pressKeys,
  pressText,
  renderAppWithoutData,
  restartApp,
} from '../support/renderApp.js';

async function enterReport(digits, sectorCount) {
  const app = await renderAppWithoutData({
    state: buildDutyState(null, { homeBase: 'Europe/Paris' }),
  });
  app.services.deviceTimeZone.timeZone = 'Europe/Paris';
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

  await openSectorTimes(4);
  await pressText(/^On /);
  await pressKeys('1915');
  await pressButton('Done');

  expect(screen.getByText('0:45 margin')).toBeOnTheScreen();
  expect(screen.getByLabelText('Margin scale: amber')).toBeOnTheScreen();
});

test('acceptance 8: a last sector 23:30–01:10 is on blocks the next day after reopening', async () => {
  const app = await enterReport('1800', 2);
  await openSectorTimes(2);
  await pressKeys('2330');
  await pressKeys('0110');
  await pressButton('Done');

  await restartApp(app);
  await openTab('FTL');

  expect(screen.getByText('23:30 – 01:10+1')).toBeOnTheScreen();
});
