// A QNH is typed as it is spoken: "1013" in hPa, and "2992" for 29.92 inHg.
import { parseNumberEntry } from '../text/keypadEntry.js';
import { ALTITUDE_INPUT_RANGES } from './altitudeInputs.js';
import { HPA_PER_INHG } from './altitudeUnits.js';

export const QNH_DIGIT_COUNT = 4;
const QNH_DIGIT_RANGES = {
  hPa: ALTITUDE_INPUT_RANGES.qnhHpa,
  inHg: { min: 2570, max: 3218 },
};
const HPA_PER_STEP = { hPa: 1, inHg: HPA_PER_INHG / 100 };

const getQnhUnit = (digits) => (/^[23]/.test(digits) ? 'inHg' : 'hPa');

export const getQnhDigits = ({ qnhHpa, qnhUnit }) =>
  String(Math.round(qnhHpa / HPA_PER_STEP[qnhUnit]));

/** "1013 hPa" or "29.92 inHg" */
export const formatQnhDigits = (digits) =>
  getQnhUnit(digits) === 'inHg'
    ? `${digits.replace(/^(\d\d)/, '$1.')} inHg`
    : `${digits || '…'} hPa`;

/** Returns `{ qnhHpa, qnhUnit }` for a keypad entry, or the `{ code }` of parseNumberEntry. */
export function parseQnhEntry(entry) {
  const qnhUnit = getQnhUnit(entry.text);
  const { code, value } = parseNumberEntry(entry, QNH_DIGIT_RANGES[qnhUnit]);
  return code ? { code } : { qnhHpa: value * HPA_PER_STEP[qnhUnit], qnhUnit };
}
