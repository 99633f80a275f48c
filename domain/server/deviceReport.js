import { array, object, string } from 'yup';
import { getSchedule } from '../revisions/revisionSchedule.js';
import { matchesSchema } from '../schemaFields.js';

// The rules cannot validate the entries of a list.
const reportedPackagesSchema = array(
  object({
    aircraftType: string().required(),
    qrhVersion: string().required(),
    checksum: string().required(),
  }).required(),
).required();

/**
 * Returns the entries of a `deviceReports` document. A handbook that is neither of a type in
 * `listings` nor from `publisherId`, such as that of a private aircraft, is not reported.
 */
export const listReportedPackages = (installedPackages, listings, publisherId) =>
  installedPackages
    .filter(
      ({ aircraftType, publisher }) =>
        publisher?.id === publisherId ||
        listings.some((listing) => listing.aircraftType === aircraftType),
    )
    .map(({ aircraftType, qrhVersion, checksum }) => ({ aircraftType, qrhVersion, checksum }));

/**
 * Returns `{ isCurrent, packages }`, where each reported package has `isCurrent` and the
 * `currentListing` of its type, or null. A device without a handbook is not current.
 */
export function assessDeviceReport(report, listings, now) {
  const isValid = matchesSchema(report.packages, reportedPackagesSchema);
  const packages = (isValid ? report.packages : []).map((entry) => {
    const currentListing = getSchedule(listings, entry.aircraftType, now).current;
    return { ...entry, currentListing, isCurrent: entry.checksum === currentListing?.checksum };
  });
  return { isCurrent: packages.length > 0 && packages.every((entry) => entry.isCurrent), packages };
}
