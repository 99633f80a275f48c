import {
  getText,
  openTab,
  pressButton,
  pressKeys,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { HOUR_MS } from '../../../domain/time/units.js';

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
    await pressButton(page, /^QNH/);
    await pressKeys(page, '1200');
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

export const coldTemperature = {
  state: { settings: { hasCompletedOnboarding: true } },
  async run({ page, capture }) {
    await openTab(page, 'ALT');
    await enterNumber(page, /^QNH/, '2985');
    await pressText(page, 'Cold temperature');
    await capture('altitude-cold-empty');
    for (const [label, feet] of Object.entries({ IF: 6500, FAF: 5000, SDF: 3900, MIN: 3300 })) {
      await pressText(page, 'Add altitude');
      await pressKeys(page, String(feet));
      await pressText(page, label);
      await pressButton(page, 'Done');
    }
    await enterNumber(page, /^Aerodrome elevation/, '1907');
    await enterNumber(page, /^Aerodrome temperature/, '-12');
    await pressText(page, 'Saved approaches');
    await page.getByLabel('Name of this approach').fill('Sample 26');
    await pressButton(page, 'Save approach');
    await pressText(page, 'OK');
    await capture('altitude-cold');
    await pressText(page, 'Saved approaches');
    await capture('altitude-cold-approaches');
    await pressButton(page, 'Close');
    await pressText(page, 'Intermediate');
    await pressKeys(page, '18000');
    await capture('altitude-cold-editor');
    await pressButton(page, 'Done');
    await enterNumber(page, /^Minimums/, '200');
    await capture('altitude-cold-limits');
    await page.clock.setFixedTime(Date.now() + 4 * HOUR_MS);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await capture('altitude-cold-old');
    await pressText(page, 'Levels');
    await capture('altitude-old-inputs');
  },
};
