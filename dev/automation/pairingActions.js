// User actions on two preview tabs, shared by the end-to-end tests and the screenshot scenarios.
import { getRole, getText, openTab, pressButton, pressText } from './previewActions.js';

/** Opens another tab with its own storage, within Bluetooth range of `page`. */
export async function openOtherDevice(page) {
  const otherPage = await page.context().newPage();
  await otherPage.goto('/?device=other');
  return otherPage;
}

export async function openPairing(page) {
  await openTab(page, 'CKL');
  await pressButton(page, /^Sync status/);
}

export const waitForSync = (page) => getRole(page, 'button', 'Sync status: Synced').waitFor();

/** Pairs two tabs that have a handbook and leaves both on the checklists. */
export async function pairPages(showingPage, scanningPage) {
  const pages = [showingPage, scanningPage];
  for (const page of pages) await openPairing(page);
  await pressText(showingPage, 'Show my code');
  await pressText(scanningPage, 'Scan a code');
  for (const page of pages) await pressButton(page, 'Confirm pairing');
  for (const page of pages) {
    await getText(page, 'Connected now').waitFor();
    await pressButton(page, 'Back');
  }
}
