import { isNumericMsn, isSameMsn, normalizeMsn, parseMsnRange } from '../applicability.js';
import { createAttributeError, readOptionalText } from '../xml/attributes.js';

function parseEntry(entry, element, aircraft) {
  // Only the manifest can tell an MSN with letters or a hyphen from a typing error.
  if (isNumericMsn(entry) || aircraft.some(({ msn }) => isSameMsn(msn, entry))) {
    return normalizeMsn(entry);
  }
  const range = parseMsnRange(entry);
  if (!range) {
    throw createAttributeError(element, 'msns', `has "${entry}", which is not an MSN or a range`);
  }
  if (range.first > range.last) {
    throw createAttributeError(element, 'msns', `has the reversed range "${entry}"`);
  }
  return `${range.first}-${range.last}`;
}

/** Returns the `msns` attribute as entries such as `['1234', '5000-5999']`. */
export function readApplicableMsns(element, aircraft) {
  const value = readOptionalText(element, 'msns');
  if (value === null) return [];
  const entries = value.replace(/\s?[‐-―-]\s?/g, '-').match(/[^\s,;]+/g);
  if (!entries) throw createAttributeError(element, 'msns', 'has no MSN');
  return entries.map((entry) => parseEntry(entry, element, aircraft));
}
