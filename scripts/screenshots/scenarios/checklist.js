import {
  answerCondition,
  checkItems,
  getRole,
  getText,
  importZip,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressKeys,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { HOUR_MS } from '../../../domain/time/units.js';
import { buildPackageZip } from '../../../test/support/buildPackageZip.js';
import { createActionXml, createChecklistXml } from '../../../test/support/documentXml.js';

const toggleSection = (page, title) => pressButton(page, new RegExp(`^${title}`));

export const checklists = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openTab(page, 'CKL');
    for (const index of [0, 1, 2, 3]) await page.getByRole('checkbox').nth(index).click();
    await capture('checklists-complete');
    await pressButton(page, 'Next: Before start');
    await checkItems(page, 'Parking brake');
    await checkItems(page, 'Windows');
    await capture('checklists-skipped');
    await toggleSection(page, 'Before start');
    await toggleSection(page, 'After start');
    await answerCondition(page, 'No: ');
    await capture('checklists-condition');
    await toggleSection(page, 'After start');
    await toggleSection(page, 'Takeoff CG');
    await pressKeys(page, '45');
    await checkItems(page, 'Pitch trim');
    await getRole(page, 'checkbox', /^Pitch trim/).evaluate((row) => row.scrollIntoView(false));
    await capture('checklists-trim-out-of-range');
    await pressButton(page, 'Clear');
    await pressKeys(page, '27.5');
    await capture('checklists-trim');
    await pressButton(page, 'Next sector');
    await capture('checklists-next-sector');
  },
};

export const longChecklist = {
  async run({ page, capture }) {
    const actions = Array.from({ length: 45 }, (_, index) =>
      createActionXml(`Access panel ${index + 1}`, 'CLOSED'),
    );
    const condition =
      '<condition text="If a panel is damaged:"><text>Call maintenance.</text></condition>';
    const documents = [createChecklistXml(actions.toSpliced(18, 0, condition).join(''))];
    await importZip(page, await buildPackageZip({ documents }));
    await pressText(page, 'X-SAMB');
    await openTab(page, 'CKL');
    for (let number = 1; number <= 19; number += 1) {
      await checkItems(page, `Access panel ${number} CLOSED`);
    }
    await capture('checklists-pinned-header');
    await page.clock.setSystemTime(Date.now() + 13 * HOUR_MS);
    await page.reload();
    await openTab(page, 'CKL');
    await getText(page, 'Checks from an earlier flight?').waitFor();
    await capture('checklists-stale');
  },
};
