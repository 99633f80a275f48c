import { pairApps, renderTwoApps } from '../../support/pairApps.js';
import { advanceTime, fireAndSettle } from '../../support/renderApp.js';

const getFirstItem = (app) => app.getAllByRole('checkbox')[0];

async function pressOnBothDevices(delayMs) {
  const { captain, firstOfficer } = await renderTwoApps();
  await pairApps({ captain, firstOfficer });
  await fireAndSettle(getFirstItem(captain), 'press');
  await advanceTime(delayMs);
  expect(getFirstItem(firstOfficer)).toBeChecked();
  await fireAndSettle(getFirstItem(firstOfficer), 'press');
  return getFirstItem(firstOfficer);
}

test('an item that both pilots tap within a second stays checked', async () => {
  expect(await pressOnBothDevices(800)).toBeChecked();
});

test("a later tap unchecks the other pilot's check", async () => {
  expect(await pressOnBothDevices(2000)).not.toBeChecked();
});
