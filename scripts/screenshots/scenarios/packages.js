import {
  checkItems,
  getRole,
  getText,
  importZip,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { buildSampleZip } from '../../../dev/samplePackage/buildSampleZip.js';

const replaceAttribute = (xml, [name, value]) =>
  xml.replace(new RegExp(`${name}="[^"]*"`), `${name}="${value}"`);

/** Zips the sample package with the first value of each of `attributes` replaced in every file. */
const buildEditedZip = (attributes) =>
  buildSampleZip({
    editFile: (_entryPath, xml) => Object.entries(attributes).reduce(replaceAttribute, xml),
  });

async function openPackages(page) {
  await loadSampleHandbook(page);
  await openTab(page, 'CKL');
  await checkItems(page, 'Gear pins and covers');
  await openTab(page, 'SET');
  await pressText(page, 'Installed packages');
}

export const zipUpdate = {
  async run({ page, capture }) {
    await openPackages(page);
    await importZip(
      page,
      await buildEditedZip({ qrhVersion: '2020.1', effectiveDate: '2020-01-06' }),
    );
    await getText(page, 'Install QRH 2020.1?').waitFor();
    await capture('packages-import-confirm');
    await pressButton(page, 'Install');
    await getText(page, 'No procedure changed').waitFor();
    await capture('packages-nothing-changed');
    await pressButton(page, 'Back');
    await importZip(page, await buildEditedZip({ qrhVersion: '2027.2', thsDeg: '2.9' }));
    await pressText(page, 'See what changed');
    await getText(page, 'Takeoff trim table changed').waitFor();
    await capture('packages-changes-before-install');
    await pressButton(page, 'Close the comparison');
    await pressButton(page, 'Install');
    await getText(page, 'Takeoff trim table changed').waitFor();
    await capture('packages-trim-changed');
    await pressButton(page, 'Back');
    await pressText(page, 'Remove from this device');
    await capture('packages-remove');
    await pressButton(page, 'Cancel');

    await page.evaluate(() => {
      const file = { name: 'package.zip', sizeBytes: 1, readBytes: () => new Promise(() => {}) };
      window.previewServices.filePicker.pickFile = async () => file;
    });
    await pressText(page, 'Import ZIP');
    await capture('packages-importing');
  },
};

export const secondType = {
  async run({ page, capture }) {
    await openPackages(page);
    await importZip(page, await buildEditedZip({ aircraftType: 'CX-400' }));
    await getRole(page, 'radio', 'CX-400').waitFor();
    await capture('packages-picker-two-types');
    await pressText(page, 'X-SAMA');
    await capture('packages-picker-confirm');
    await pressButton(page, 'Cancel');
    await getRole(page, 'textbox', 'MSN or registration').fill('D-ABCD');
    await capture('packages-picker-no-match');
    await pressButton(page, 'Back');
    await capture('packages-two-types');
  },
};
