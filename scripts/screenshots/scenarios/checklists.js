import {
  getRole,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressKeys,
} from '../../../dev/automation/previewActions.js';

const toggleSection = (page, title) => pressButton(page, new RegExp(`^${title}`));
const checkItem = (page, name) => getRole(page, 'checkbox', name).click();

export const checklists = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openTab(page, 'CKL');
    for (const index of [0, 1, 2, 3]) await page.getByRole('checkbox').nth(index).click();
    await capture('checklists-complete');
    await pressButton(page, 'Next: Before start');
    await checkItem(page, /^Parking brake/);
    await checkItem(page, /^Windows/);
    await capture('checklists-skipped');
    await toggleSection(page, 'Before start');
    await toggleSection(page, 'After start');
    await checkItem(page, /^Does not apply/);
    await capture('checklists-condition');
    await toggleSection(page, 'After start');
    await toggleSection(page, 'Takeoff CG');
    await pressKeys(page, '2');
    await capture('checklists-trim-out-of-range');
    await pressKeys(page, '7.5');
    await capture('checklists-trim');
    await pressButton(page, 'Next sector');
    await capture('checklists-next-sector');
  },
};
