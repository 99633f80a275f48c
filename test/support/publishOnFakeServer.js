import { buildRevisionZip } from './buildRevisionZip.js';
import { runWithTimers } from './runWithTimers.js';

/** Adds the listing of `zip` (bytes or a promise of them), with the fields of `listingFields`. */
export async function publishOnFakeServer({ airlineServer, crypto }, zip, listingFields) {
  const zipBytes = await runWithTimers(Promise.resolve(zip));
  const checksum = crypto.computeSha256(zipBytes);
  const listing = {
    id: `sample-air_${checksum}`,
    aircraftType: 'CX-200',
    qrhVersion: '2027.2',
    effectiveDate: null,
    checksum,
    sizeBytes: zipBytes.length,
    publishedAt: Date.now() + airlineServer.packages.size,
    ...listingFields,
  };
  airlineServer.packages.set(listing.id, { listing, zipBytes });
  return listing;
}

/** Publishes the package of buildRevisionZip under a listing that matches its manifest. */
export function publishRevision(services, qrhVersion, manifestOptions = {}) {
  const { aircraftType = 'CX-200', effectiveDate = null } = manifestOptions;
  const zip = buildRevisionZip(qrhVersion, manifestOptions);
  return publishOnFakeServer(services, zip, { aircraftType, qrhVersion, effectiveDate });
}
