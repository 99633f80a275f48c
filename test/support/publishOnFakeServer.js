import { runWithTimers } from './runWithTimers.js';

/** Publishes `zip` (bytes or a promise of them). `listingFields` replace fields of its listing. */
export async function publishOnFakeServer({ airlineServer, crypto }, zip, listingFields) {
  const zipBytes = await runWithTimers(Promise.resolve(zip));
  const aircraftType = listingFields?.aircraftType ?? 'CX-200';
  const listing = {
    id: `sample-air_${aircraftType}`,
    aircraftType,
    qrhVersion: '2027.2',
    effectiveDate: null,
    checksum: crypto.computeSha256(zipBytes),
    sizeBytes: zipBytes.length,
    ...listingFields,
  };
  airlineServer.packages.set(listing.id, { listing, zipBytes });
  return listing;
}
