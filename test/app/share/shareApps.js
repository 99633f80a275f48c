import { renderTwoApps } from '../../support/pairApps.js';
import { advanceTime, openTab, pressButton, pressText } from '../../support/renderApp.js';

const DISCOVERY_DURATION_MS = 4000;
const TRANSFER_DURATION_MS = 3000;

/** Launches two apps with HOT unlocked and the given stored states, and opens `tabId` in both. */
export async function renderAppsOnTab(tabId, captainState, firstOfficerState) {
  const apps = await renderTwoApps(
    { state: captainState, isHoldoverUnlocked: true },
    { state: firstOfficerState, isHoldoverUnlocked: true },
  );
  for (const app of [apps.captain, apps.firstOfficer]) await openTab(tabId, app);
  return apps;
}

/** Sends from the captain and leaves the offer open on the first officer's device. */
export async function sendToFirstOfficer({ captain, firstOfficer }) {
  for (const app of [captain, firstOfficer]) await pressButton(/^Share /, app);
  await advanceTime(DISCOVERY_DURATION_MS);
  await pressText('Send', captain);
  await advanceTime(TRANSFER_DURATION_MS);
}
