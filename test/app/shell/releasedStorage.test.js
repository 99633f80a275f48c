import { screen } from '@testing-library/react-native';
import { createFixtureServices, readFixtureFile } from '../../support/releasedStorage.js';
import { openTab, pressButton, pressText, renderApp, typeText } from '../../support/renderApp.js';

function launchFixture(stateFileName = 'state-on-duty.json', launchTime = '2027-01-06T19:05Z') {
  const services = createFixtureServices('storage-v1');
  services.fileStorage.files.set('state/1.json', readFixtureFile('storage-v1', stateFileName));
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

test('the marked step is the next item, and no step is checked', async () => {
  await launchFixture();

  expect(screen.getByHintText('Next item')).toHaveTextContent(/Parking brake/);
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

test('the stored alarm is scheduled', async () => {
  const { services } = await launchFixture();

  expect(await services.notificationGateway.listScheduled()).toContainEqual(
    expect.objectContaining({ kind: 'alarm', firesAt: Date.parse('2027-01-07T06:25Z') }),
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

  await pressText('Roster');

  expect(screen.getByText('47:00')).toBeOnTheScreen();
});
