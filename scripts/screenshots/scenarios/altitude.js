import {
  getText,
  openTab,
  pressButton,
  pressKeys,
  pressText,
} from '../../../dev/automation/previewActions.js';

const configureLocation = (page, fields) =>
  page.evaluate((values) => void Object.assign(window.previewServices.location, values), fields);

async function enterNumber(page, buttonName, keys) {
  await pressButton(page, buttonName);
  await pressKeys(page, keys);
  await pressButton(page, 'Done');
}

export const altitude = {
  state: { settings: { hasCompletedOnboarding: true } },
  async run({ page, capture }) {
    await openTab(page, 'ALT');
    await getText(page, 'No permission').waitFor();
    await capture('altitude-no-permission');
    await pressButton(page, 'Allow location');
    await pressButton(page, /^ISA deviation/);
    await pressKeys(page, '5');
    await capture('altitude-isa-sign');
    await pressButton(page, '+5 °C');
    await enterNumber(page, /^QNH/, '2992');
    await capture('altitude-qnh-out-of-range');
    await pressButton(page, 'Close');
    await capture('altitude-discard-changes');
    await pressButton(page, 'Discard changes');
    await enterNumber(page, /^QNH/, '1003');
    await pressText(page, 'Metric');
    await getText(page, 'Fix ±8 m').waitFor();
    await capture('altitude-metric');
    await pressText(page, 'ICAO FL');
    await pressButton(page, 'Maximum altitude');
    await pressKeys(page, '39000');
    await capture('altitude-maximum');
    await pressButton(page, 'Done');
    await capture('altitude-fix');
    await configureLocation(page, { fix: null });
    await getText(page, 'Searching').waitFor();
    await capture('altitude-searching');
    await page.evaluate(() => window.previewServices.location.emitError());
    await capture('altitude-gps-failed');
    for (const access of ['denied', 'approximate', 'disabled']) {
      await configureLocation(page, { access });
      await pressButton(page, /^(Try again|Open device settings)$/);
      await capture(`altitude-location-${access}`);
    }
    await getText(page, 'FL010').scrollIntoViewIfNeeded();
    await capture('altitude-scrolled');
  },
};
