import { pairApps, renderTwoApps } from '../../support/pairApps.js';
import {
  advanceTime,
  fireAndSettle,
  openTab,
  pressKeys,
  pressText,
} from '../../support/renderApp.js';

let captain;
let firstOfficer;

const getFirstItem = (app) => app.getAllByRole('checkbox')[0];
// The sidebar's row comes first.
const getHeader = (app, name) => app.getAllByRole('button', { name }).at(-1);

async function enterBothCgs(secondCgText) {
  await fireAndSettle(getHeader(captain, /^Takeoff CG/), 'press');
  await pressKeys('27.5', captain);
  await pressText('Pitch trim', captain);
  await advanceTime(3000);
  await pressKeys(secondCgText, firstOfficer);
  // The first step delivers the keys, and the second ends the pause for typing.
  await advanceTime(3000);
  await advanceTime(3000);
}

beforeEach(async () => {
  ({ captain, firstOfficer } = await renderTwoApps());
  await pairApps({ captain, firstOfficer });
});

test.each([
  [800, true],
  [2000, false],
])('an item that both pilots tap %i ms apart ends checked: %s', async (delayMs, isChecked) => {
  await fireAndSettle(getFirstItem(captain), 'press');
  await advanceTime(delayMs);

  await fireAndSettle(getFirstItem(firstOfficer), 'press');

  expect(getFirstItem(firstOfficer).props.accessibilityState.checked).toBe(isChecked);
});

test('a header that both pilots tap 0.3 s apart ends open', async () => {
  await fireAndSettle(getHeader(captain, /^Taxi/), 'press');
  await advanceTime(300);
  expect(getHeader(firstOfficer, /^Taxi/)).toBeExpanded();

  await fireAndSettle(getHeader(firstOfficer, /^Taxi/), 'press');

  expect(getHeader(firstOfficer, /^Taxi/)).toBeExpanded();
});

test('different CGs warn on both devices and leave the trim incomplete', async () => {
  await enterBothCgs('37.5');

  for (const app of [captain, firstOfficer]) {
    expect(app.getByText('The two CGs differ')).toBeOnTheScreen();
    expect(app.queryByText('Complete')).toBeNull();
  }
});

test('the same CG from the second pilot agrees and keeps the check', async () => {
  await enterBothCgs('27.5');

  for (const app of [captain, firstOfficer]) {
    expect(app.getByText('Both CGs agree')).toBeOnTheScreen();
    expect(getHeader(app, /^Takeoff CG/)).toHaveTextContent(/Complete/);
  }
});

test("the other pilot's procedure opens only with a tap", async () => {
  await openTab('EMR', captain);
  await pressText('SMOKE / FUMES', captain);
  await advanceTime(3000);
  expect(firstOfficer.queryByText('Crew oxygen masks')).toBeNull();

  await pressText('Captain has SMOKE / FUMES open', firstOfficer);

  expect(firstOfficer.getByText('Crew oxygen masks')).toBeOnTheScreen();
});
