import { launchPreview } from '../../dev/automation/launchPreview.js';
import {
  getRole,
  getText,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressLocator,
  pressText,
  waitForTapGuard,
} from '../../dev/automation/previewActions.js';

let preview;
let page;

beforeAll(async () => {
  preview = await launchPreview();
});

afterAll(() => preview.close());

beforeEach(async () => {
  page = await preview.openPage({ viewport: { width: 360, height: 640 } });
  await loadSampleHandbook(page);
});

afterEach(() => page.context().close());

test('Back from a link returns to the same scroll offset', async () => {
  await openTab(page, 'ABN');
  await pressText(page, 'Engines');
  await pressText(page, 'ENGINE STALL');
  const link = getRole(page, 'link', 'ONE ENGINE INOPERATIVE');
  await link.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await link.hover();
  const expectedBox = await link.boundingBox();

  await pressLocator(link);
  await getRole(page, 'heading', /ONE ENGINE INOPERATIVE/).waitFor();
  await pressButton(page, 'Back');
  await link.waitFor();

  expect(await link.boundingBox()).toEqual(expectedBox);
});

test('"Next" scrolls to the header of the next checklist', async () => {
  await openTab(page, 'CKL');
  for (const index of [0, 1, 2, 3]) await pressLocator(page.getByRole('checkbox').nth(index));

  await pressButton(page, 'Next: Before start');
  await waitForTapGuard(getRole(page, 'checkbox', /^Parking brake/));

  const aircraftBox = await getText(page, /MSN 5678/).boundingBox();
  const headerBox = await getRole(page, 'button', /^Before start/).boundingBox();
  expect(headerBox.y - aircraftBox.y).toBeGreaterThan(aircraftBox.height);
  expect(headerBox.y - aircraftBox.y).toBeLessThan(2 * aircraftBox.height);
});

test('dragging a tab reorders the bar', async () => {
  await openTab(page, 'SET');
  await pressText(page, 'Tab order and visibility');
  const handle = getRole(page, 'button', 'Reorder Emergency');
  await waitForTapGuard(handle);
  await handle.hover();
  const { x, y } = await handle.boundingBox();

  await page.mouse.down();
  // The row scales up once the drag has started.
  await page.waitForFunction(
    ([element, restingX]) => element.getBoundingClientRect().x !== restingX,
    [await handle.elementHandle(), x],
  );
  await page.mouse.move(x + 24, y + 104, { steps: 16 });
  await page.mouse.up();

  const firstTab = page.getByRole('tab').first();
  await firstTab.filter({ hasNotText: 'EMR' }).waitFor();
  expect(await firstTab.getAttribute('aria-label')).toBe('ABN, Abnormal procedures');
});
