import {
  getRole,
  getText,
  importZip,
  loadSampleHandbook,
  pressButton,
  pressLocator,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { buildSampleZip } from '../../../dev/samplePackage/buildSampleZip.js';
import { buildPackageZip } from '../../../test/support/buildPackageZip.js';
import { createEvacuationXml } from '../../../test/support/documentXml.js';

const SETTLE_DURATION_MS = 800;

const typeQuery = (page, query) =>
  getRole(page, 'textbox', 'Search procedures and ECAM').fill(query);

async function openResult(page, query, resultName) {
  await pressButton(page, 'Search');
  await typeQuery(page, query);
  await pressLocator(getRole(page, 'link', resultName));
}

async function scrollSideways(page, text, distance) {
  await getText(page, text).hover();
  await page.mouse.wheel(distance, 0);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

export const search = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openResult(page, 'rudder trim flare', /ONE ENGINE INOPERATIVE/);
    await capture('search-opened-at-match');
    await pressButton(page, 'Back');
    await typeQuery(page, '');
    await capture('search-empty');
    await typeQuery(page, 'ldg dist');
    await capture('search-results');
    await typeQuery(page, 'left engine fire');
    await capture('search-spare-word');
    await typeQuery(page, 'zebra');
    await capture('search-no-match');
  },
};

export const illustration = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openResult(page, 'exits', /exits.*CAB ·/i);
    await capture('document-illustration');
    await pressButton(page, /^Enlarge/);
    await capture('document-illustration-full-screen');
  },
};

export const table = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openResult(page, '2,790', /Landing distance.*OPS ·/);
    await capture('document-table-at-match');
    await scrollSideways(page, '50 t', -1000);
    await capture('document-table');
    await pressButton(page, '1,080');
    await capture('document-table-cell');
    await pressButton(page, 'Close');
    await scrollSideways(page, '50 t', 130);
    await capture('document-table-scrolled');
  },
};

export const longTable = {
  async run({ page, capture }) {
    const createCells = (...texts) => texts.map((text) => `<cell>${text}</cell>`).join('');
    const rows = Array.from({ length: 40 }, (_, index) => {
      const spanningCell = index === 0 ? '<cell rowspan="40">FULL</cell>' : '';
      return `<row>${spanningCell}${createCells(`${40 + index} t`, 'WINDSHEAR', 'MAXIMUM', 'Fictional sample, not for flight', index)}</row>`;
    });
    const header = `<row header="true">${createCells('Flaps', 'Weight', 'Warning', 'Thrust', 'Remark', 'No.')}</row>`;
    const documents = [
      createEvacuationXml(`<table title="Escape">${header}${rows.join('')}</table>`),
    ];
    await importZip(page, await buildPackageZip({ documents }));
    await pressText(page, 'X-SAMB');
    await getText(page, '40 t').waitFor();
    await capture('document-table-words');
    await scrollSideways(page, '40 t', 1000);
    await page.mouse.wheel(0, 700);
    await capture('document-table-continued');
  },
};

export const defects = {
  async run({ page, capture }) {
    const editFile = (_entryPath, xml) =>
      xml.replace('emergencyType=', 'role=').replace('id="fuel-leak"', 'id="leak"');
    await importZip(page, await buildSampleZip({ editFile }));
    await getText(page, 'Import failed').waitFor();
    await capture('packages-import-defects');
  },
};
