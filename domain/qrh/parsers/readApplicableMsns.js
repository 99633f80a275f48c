import { isNumericMsn, normalizeMsn, parseMsnRange } from '../applicability.js';
import { readOptionalText, rejectValue } from '../xml/attributes.js';

function parseEntry(entry, element, fleetMsns) {
  const msn = normalizeMsn(entry);
  // Only the manifest can tell an MSN with letters or a hyphen from a typing error.
  if (isNumericMsn(msn) || fleetMsns.has(msn)) return msn;
  const range = parseMsnRange(entry);
  if (!range) return rejectValue(element, 'msns', 'unknownMsn', { entry });
  if (range.first > range.last) return rejectValue(element, 'msns', 'reversedRange', { entry });
  return `${range.first}-${range.last}`;
}

/**
 * Returns the `msns` attribute as entries such as `['1234', '5000-5999']`. `fleetMsns` is the Set
 * of the manifest's normalised MSNs.
 */
export function readApplicableMsns(element, fleetMsns) {
  const value = readOptionalText(element, 'msns');
  if (value === null) return [];
  const entries = value.replace(/\s?[‐-―-]\s?/g, '-').match(/[^\s,;]+/g) ?? [];
  if (entries.length === 0) rejectValue(element, 'msns', 'noMsn');
  return entries
    .map((entry) => (fleetMsns.has(entry) ? entry : parseEntry(entry, element, fleetMsns)))
    .filter(Boolean);
}
