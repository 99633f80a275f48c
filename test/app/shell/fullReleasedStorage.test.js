// A device in daily use: an augmented duty with alarms, a year of history, a running holdover
// timer, a paired device, three packages and edits that wait for the server.
import { screen } from '@testing-library/react-native';
import { createFixtureServices } from '../../support/releasedStorage.js';
import { openTab, pressButton, pressText, renderApp, restartApp } from '../../support/renderApp.js';

/** The second launch reads what the first one has saved in the current format. */
async function launchFixtureTwice() {
  const services = createFixtureServices('storage-v1-full');
  services.airlineServer.errorCode = 'unreachable';
  jest.setSystemTime(Date.parse('2027-01-08T19:25Z'));
  return restartApp(await renderApp({ services }));
}

test.each([
  ['EMR', ['EVACUATION', 'X-SAMB · MSN 5678 · QRH 2027.1']],
  ['CKL', ['Complete 8 Jan 19:20 UTC', '1 of 2', '1 check came from the other device']],
  [
    'HOT',
    [
      '65–110 min',
      'Type IV · ABC-S Plus · 100/0',
      '−4 °C',
      'Moderate snow',
      '19:21 UTC · after 4:30',
    ],
  ],
  ['ALT', ['−18 °C', '996 hPa', '12,500 m']],
  ['VER', ['Latest 5.2', 'Installed 8.0', 'Manuals', 'Weather', 'Waiting to upload']],
  ['SET', ['pilot@airline.example', 'Update coming', 'Right tablet', 'Light', 'Large', '10 min']],
  ['FTL', ['Max FDP 17:00', '3:00 margin', '29:45', '92:15', '257:30']],
])('%s shows its stored values', async (tabId, expectedTexts) => {
  await launchFixtureTwice();

  await openTab(tabId);

  expect(expectedTexts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
});

test('the running holdover timer is logged when it ends', async () => {
  await launchFixtureTwice();
  await openTab('HOT');

  await pressButton('Stop and log');
  await pressButton('Takeoff');
  await pressButton('Deicing log');
  await pressText('8 Jan 2027 19:16 UTC');

  expect(screen.getByText(/65–110 min · FAA 2026-27 · Table \d+/)).toBeOnTheScreen();
});

test('the procedure with the marked step can be resumed', async () => {
  await launchFixtureTwice();

  expect(await screen.findByText(/^PACK FAULT is not complete/)).toBeOnTheScreen();
});

test('both stored alarms are scheduled', async () => {
  const { services } = await launchFixtureTwice();

  const entries = await services.notificationGateway.listScheduled();

  expect(entries.map(({ firesAt }) => firesAt)).toEqual(
    expect.arrayContaining([Date.parse('2027-01-09T04:15Z'), Date.parse('2027-01-09T07:50Z')]),
  );
});

test('both installed packages and the downloaded one stay on the device', async () => {
  const { services } = await launchFixtureTwice();

  expect(await services.fileStorage.listDirectory('packages')).toHaveLength(3);
});
