// User actions on a Playwright page, shared by the end-to-end tests and the screenshot scenarios.
// Screens under the current one stay in the document, so every locator filters for visibility.
import { buildStateFiles } from '../../test/support/storedState.js';

export const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();

export const getRole = (page, role, name) => page.getByRole(role, { name, exact: true }).last();

/** Playwright would also wait for a control that ignores taps, but it scrolls the page meanwhile. */
export async function waitForTapGuard(locator) {
  const acceptsTaps = (element) => getComputedStyle(element).pointerEvents !== 'none';
  await locator.page().waitForFunction(acceptsTaps, await locator.elementHandle());
}

export async function pressLocator(locator, clickOptions) {
  // Chromium can limit a tab behind another to one frame a second.
  await locator.page().bringToFront();
  await waitForTapGuard(locator);
  await locator.click(clickOptions);
}

export const pressText = (page, text) => pressLocator(getText(page, text));

export const pressButton = (page, name) => pressLocator(getRole(page, 'button', name));

/** Each of `challenges` is the start of an item's text. */
export async function checkItems(page, ...challenges) {
  for (const challenge of challenges) {
    await pressLocator(getRole(page, 'checkbox', new RegExp(`^(Skipped )?${challenge}`)));
  }
}

export const waitForCheck = (page, challenge) =>
  page.getByRole('checkbox', { name: new RegExp(`^${challenge}`), checked: true }).waitFor();

/** `answerText` is the answer and the start of the condition, such as "No: If in flight". */
export const answerCondition = (page, answerText) =>
  pressLocator(getRole(page, 'radio', new RegExp(`^${answerText}`)));

const KEY_LABELS = { '.': 'Decimal point', '-': 'Plus or minus' };

export async function pressKeys(page, text) {
  for (const key of text) await pressButton(page, KEY_LABELS[key] ?? key);
}

/** Opens a tab from the bar, or from the long-press menu when it is not in the bar. */
export async function openTab(page, tabId) {
  const name = new RegExp(`^${tabId},`);
  const settingsTab = getRole(page, 'tab', /^SET,/);
  await settingsTab.waitFor();
  if (await getRole(page, 'tab', name).isVisible()) return pressLocator(getRole(page, 'tab', name));
  await pressLocator(settingsTab, { delay: 900 });
  return pressLocator(getRole(page, 'link', name));
}

/** Sends the app to the background, waits for the save that this starts, and launches it again. */
export async function restartApp(page) {
  await page.bringToFront();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.waitForFunction(() => window.previewServices.fileStorage.getPendingCount() === 0);
  await page.reload();
}

/** Starts the app again from a stored state that holds only `slices`. */
export async function reloadWithState(page, slices) {
  await getText(page, 'Import ZIP').waitFor();
  await page.evaluate(
    async (files) => {
      const { fileStorage } = window.previewServices;
      // Keeps a save of the running app from superseding this state.
      fileStorage.moveFile = () => new Promise(() => {});
      for (const file of files) await fileStorage.writeFile(...file);
    },
    buildStateFiles(slices, 1000),
  );
  await page.reload();
}

/** In the open file dialog, picks `content` as the file `name`, or else the sample of that name. */
export function pickFile(page, name, content) {
  if (!content) return pressText(page, name);
  return page
    .getByLabel('File on this computer')
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Imports `zipBytes`, or the sample package, from a screen that offers "Import ZIP". */
export async function importZip(page, zipBytes) {
  await pressText(page, 'Import ZIP');
  await pickFile(page, 'sample-package.zip', zipBytes);
}

/** Goes from first launch to the EMR tab of MSN 5678. */
export async function loadSampleHandbook(page) {
  await importZip(page);
  await pressText(page, 'X-SAMB');
  await getText(page, 'EMERGENCY EVACUATION').waitFor();
}

/** Answers the FTL tab's first two questions. Without a duty, the report editor then opens. */
export async function answerDutySetup(page) {
  await pressButton(page, 'Flight crew');
  await pressButton(page, /^On .* time$/);
}
