import { normalizeMsn } from '../qrh/applicability.js';

const removeSeparators = (text) => text.toUpperCase().replace(/[^A-Z0-9]/g, '');

/** Filters aircraft by part of an MSN or registration, ignoring case, hyphens and leading zeros. */
export function filterFleet(fleet, query) {
  const compactQuery = removeSeparators(query);
  const msnQuery = normalizeMsn(compactQuery.replace(/^MSN/, ''));
  return fleet.filter(
    ({ msn, registration }) =>
      removeSeparators(msn).includes(msnQuery) ||
      removeSeparators(registration ?? '').includes(compactQuery),
  );
}
