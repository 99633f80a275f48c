import {
  getRole,
  getText,
  importZip,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressText,
} from '../../../dev/automation/previewActions.js';

async function searchHandbook(page, query) {
  await pressButton(page, 'Search');
  await getRole(page, 'textbox', 'Search procedures and ECAM').fill(query);
}

export const firstLaunch = {
  async run({ page, capture }) {
    await getText(page, 'Import ZIP').waitFor();
    await capture('onboarding-welcome');
    await importZip(page, new TextEncoder().encode('not a ZIP'));
    await capture('onboarding-import-failed');
    await pressButton(page, 'Close');
    await pressButton(page, 'Continue without data');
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
    await pressText(page, 'SMOKE / FUMES');
    await page.getByRole('button', { name: /masks/i }).first().click();
    await capture('emergency-marked-step');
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
  },
};

export const search = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await searchHandbook(page, '');
    await capture('search-empty');
    await page.keyboard.type('eng fire');
    await capture('search-results');
    await page.keyboard.type(' zebra');
    await capture('search-no-match');
    await pressButton(page, 'Back');
    await searchHandbook(page, 'landing distance');
    await page.getByRole('link').first().click();
    await capture('document-table');
    await searchHandbook(page, 'exits');
    await getRole(page, 'link', /exits.*CAB ·/i).click();
    await capture('document-illustration');
    await pressButton(page, /^Enlarge/);
    await capture('document-illustration-full-screen');
  },
};
