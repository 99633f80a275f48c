// The fixture is what a device stored under format 1. Never regenerate it: add a migration.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { openTab, pressButton, pressText, renderApp, typeText } from '../../support/renderApp.js';

const FIXTURE_DIRECTORY = 'test/fixtures/storage-v1';
const readFixture = (path) =>
  readFileSync(`${FIXTURE_DIRECTORY}/${path}`, path.endsWith('.json') ? 'utf8' : null);

function launchFixture(stateFileName = 'state-on-duty.json', launchTime = '2027-01-06T19:05Z') {
  const services = createFakeServices();
  const packagePaths = readdirSync(`${FIXTURE_DIRECTORY}/packages`, { recursive: true })
    .map((path) => `packages/${path}`)
    .filter((path) => statSync(`${FIXTURE_DIRECTORY}/${path}`).isFile());
  for (const path of packagePaths) services.fileStorage.files.set(path, readFixture(path));
  services.fileStorage.files.set('state/1.json', readFixture(stateFileName));
  for (const [key, value] of Object.entries(JSON.parse(readFixture('secure-storage.json')))) {
    services.secureStorage.items.set(key, value);
  }

  services.notificationGateway.permission = 'granted';
  jest.setSystemTime(Date.parse(launchTime));
  return renderApp({ services });
}

test.each([
  ['EMR', 'EMERGENCY EVACUATION'],
  ['ABN', 'Hydraulics'],
  ['CAB', 'Equipment'],
  ['CKL', 'Complete'],
  ['CKL', '0.5° UP'],
  ['FTL', 'Max FDP 15:00'],
  ['HOT', 'Within holdover'],
  ['HOT', 'Light freezing rain'],
  ['ALT', '1003 hPa'],
  ['VER', 'Outdated'],
  ['SET', 'crew@night-air.example'],
  ['SET', 'Crosscheck F7C0'],
])('%s shows the stored "%s"', async (tabId, expectedText) => {
  await launchFixture();

  await openTab(tabId);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the stored step is marked', async () => {
  await launchFixture();

  expect(screen.getByRole('button', { name: /Parking brake/ })).toBeSelected();
});

test('the stored alarm is scheduled', async () => {
  const { services } = await launchFixture();

  expect(await services.notificationGateway.listScheduled()).toContainEqual(
    expect.objectContaining({ kind: 'alarm', at: Date.parse('2027-01-07T06:25Z') }),
  );
});

test('the stored search text finds a procedure', async () => {
  await launchFixture();
  await pressButton('Search');

  await typeText('Search procedures and ECAM', 'eng fire');

  expect(await screen.findByText('ENGINE FIRE')).toBeOnTheScreen();
});

test('the stored history gives the cumulative totals', async () => {
  await launchFixture('state-after-duty.json', '2027-01-07T09:00Z');
  await openTab('FTL');

  await pressText('Duty history');

  expect(screen.getByText('13:00 / 60 h')).toBeOnTheScreen();
});
