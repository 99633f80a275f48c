import {
  getRole,
  getText,
  loadSampleHandbook,
  openTab,
  pickFile,
  pressButton,
  pressText,
} from '../../../dev/automation/previewActions.js';

const UNNAMED_COLUMNS_CSV = `Ground,Before start,Parking brake,SET
Ground,Before start,Beacon,ON
Ground,Before start,No smoking
Ground,Before start,Sterile cockpit
Flight,Approach,Minimums,SET
Flight,Approach,Seat belt signs,ON`;

const DEFECTIVE_CSV = `Tab,Title,Type,Text,Response,Timer
EMG,Engine fire,Step,Agent 1,DISCHARGE,half a minute
,,Stpe,Agent 2,DISCHARGE`;

async function importFile(page, name, content) {
  await pressText(page, 'Import ZIP');
  await pickFile(page, name, content);
}

async function nameAircraft(page) {
  const values = { 'Aircraft type': 'CX-100', 'QRH version': '4', MSN: '101' };
  for (const [label, value] of Object.entries(values)) {
    await getRole(page, 'textbox', label).fill(value);
  }
  await pressButton(page, 'Continue');
}

export const wordFile = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openTab(page, 'SET');
    await pressText(page, 'Installed packages');
    await importFile(page, 'sample-checklists.docx');
    await getText(page, 'Name the aircraft').waitFor();
    await capture('conversion-aircraft');
    await nameAircraft(page);
    await capture('conversion-review');
    await pressButton(page, 'Make a step');
    await capture('conversion-split');
    await pressText(page, 'Packs - APU bleed');
    await pressButton(page, 'Next line to check');
    await capture('conversion-tracked-change');
    await pressButton(page, 'Accept');
    await pressButton(page, 'Next line to check');
    await pressButton(page, 'Make a condition');
    await pressText(page, 'Last line under it');
    await pressText(page, '1 · Agent 2 DISCHARGE');
    await capture('conversion-condition');
    await pressButton(page, 'Save');
    await getText(page, 'Agent 2').hover();
    await page.mouse.wheel(0, 2000);
    await pressButton(page, /^Tab of Evacuation/);
    await capture('conversion-tab');
    await pressButton(page, 'Close');
    await capture('conversion-settled');
    await pressButton(page, 'Install handbook');
    await getText(page, 'Import complete').waitFor();
    await capture('conversion-installed');
    await pressButton(page, 'Done');
    await pressButton(page, 'Back');
    await capture('conversion-package-card');
  },
};

export const workbook = {
  async run({ page, capture }) {
    await pressText(page, 'Import ZIP');
    await capture('conversion-file-dialog');
    await pickFile(page, 'sample-handbook.xlsx');
    await getText(page, 'Review import').waitFor();
    await capture('conversion-workbook');
    await pressText(page, 'ENGINE FIRE');
    await pressText(page, 'EVACUATION');
    await capture('conversion-picture');
    await pressButton(page, 'Install handbook');
    await pressButton(page, 'Done');
    await pressButton(page, 'Back');
    await capture('onboarding-choose-aircraft');
  },
};

export const unnamedColumns = {
  async run({ page, capture }) {
    await importFile(page, 'Checklists.csv', UNNAMED_COLUMNS_CSV);
    await nameAircraft(page);
    await capture('conversion-columns');
    await pressButton(page, 'Use these columns');
    await pressButton(page, 'Next line to check');
    await pressButton(page, 'Settle all 2 like this');
    await capture('conversion-settle-all');
    await page.reload();
    await importFile(page, 'Checklists.csv', UNNAMED_COLUMNS_CSV);
    await pressButton(page, 'Continue');
    await capture('conversion-resumed');
  },
};

export const refusedFiles = {
  async run({ page, capture }) {
    await importFile(page, 'QRH.pdf', '%PDF-1.7');
    await getText(page, 'Import failed').waitFor();
    await capture('conversion-pdf');
    await pressButton(page, 'Close');
    await importFile(page, 'Handbook.csv', DEFECTIVE_CSV);
    await getText(page, 'Import failed').waitFor();
    await capture('conversion-defects');
  },
};
