import {
  getText,
  importZip,
  checkItems,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { buildPackageZip } from '../../../test/support/buildPackageZip.js';
import { createActionXml, createChecklistXml } from '../../../test/support/documentXml.js';

export const firstLaunch = {
  async run({ page, capture }) {
    await getText(page, 'Import ZIP').waitFor();
    await capture('onboarding-welcome');
    await importZip(page, new TextEncoder().encode('not a ZIP'));
    await capture('onboarding-import-failed');
    await pressButton(page, 'Close');
    await pressButton(page, 'Continue without data');
    await openTab(page, 'EMR');
    await capture('onboarding-no-data');
    await pressButton(page, 'Load handbook');
    await capture('packages-empty');
    await importZip(page);
    await getText(page, 'X-SAMB').waitFor();
    await capture('onboarding-aircraft-picker');
    await pressText(page, 'X-SAMB');
    await capture('packages-installed');
  },
};

export const procedures = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await capture('emergency-evacuation');
    await openTab(page, 'ABN');
    await capture('abnormal-categories');
    await pressText(page, 'Engines');
    await pressText(page, 'ENGINE STALL');
    await capture('abnormal-procedure');
    await openTab(page, 'SOP');
    await capture('manual-sop');
    await openTab(page, 'OEB');
    await page
      .getByRole('button', { name: /radio alt/i })
      .first()
      .click();
    await capture('manual-oeb');
    await openTab(page, 'OPS');
    await capture('operational-data');
    await openTab(page, 'CAB');
    await capture('custom-tab');
  },
};

export const revision = {
  async run({ page, capture }) {
    const zipBytes = await buildPackageZip({
      qrhVersion: '2027.2',
      aircraft: [{ msn: '9012', registration: 'X-SAMZ' }],
      documents: [createChecklistXml(createActionXml('Beacon'))],
    });
    await loadSampleHandbook(page);
    await openTab(page, 'CKL');
    await page.getByRole('checkbox').first().click();
    await openTab(page, 'SET');
    await pressText(page, 'Installed packages');
    await importZip(page, zipBytes);
    await pressButton(page, 'Install');
    await getText(page, 'X-SAMZ').waitFor();
    await openTab(page, 'EMR');
    await capture('emergency-select-aircraft');
    await pressButton(page, 'Select aircraft');
    await page.getByText('X-SAMZ').first().click();
    await getText(page, 'No evacuation procedure').waitFor();
    await capture('emergency-no-evacuation');
  },
};

export const faults = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await page.evaluate(() => {
      const { fileStorage } = window.previewServices;
      const { readText } = fileStorage;
      fileStorage.readText = async (path) =>
        (await readText(path)).replaceAll('"type":"action"', '"type":"unknown"');
    });
    await openTab(page, 'CKL');
    await getText(page, 'Content is missing here').waitFor();
    await capture('fault-rendering');
    await page.reload();
    await getText(page, 'EMERGENCY EVACUATION').waitFor();

    await page.evaluate(async () => {
      const { fileStorage } = window.previewServices;
      await fileStorage.writeFile('state/9000.json', '{');
      fileStorage.writeFile = () => Promise.reject(new Error('ENOSPC'));
      fileStorage.readText = () => Promise.reject(new Error('EIO'));
    });
    await openTab(page, 'CKL');
    await getText(page, /could not be read/).waitFor();
    await capture('fault-document-read');
    await openTab(page, 'EMR');
    await checkItems(page, 'Parking brake');
    await getText(page, 'Retry').waitFor();
    await capture('fault-save');
    await page.reload();
    await getText(page, 'Saved data could not be read').waitFor();
    await capture('fault-unreadable-state');
    await page.evaluate(() =>
      window.previewServices.fileStorage.writeFile('state/9000-settings.json', ''),
    );
    await pressButton(page, 'Use the previous save');
    await getText(page, /^Some saved data/).waitFor();
    await capture('fault-damaged-settings');
  },
};
