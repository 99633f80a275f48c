import { getCacheKey } from '../../store/entitlement/entitlementCache.js';

/** Caches an entitlement, as after a verified purchase, and reloads the page. Needs no emulator. */
export async function unlockHoldover(page) {
  await page.waitForFunction(() => window.previewServices);
  await page.evaluate(
    ([key, json]) => window.previewServices.secureStorage.setItem(key, json),
    [getCacheKey('purchase'), JSON.stringify({ id: 'purchase:Sandbox:1000' })],
  );
  await page.reload();
}
