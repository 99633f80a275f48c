import { MINUTES_PER_DAY } from '../time/units.js';
import { findDifferenceRow, findElapsedColumnIndex } from './tableLookup.js';
import tables from './tables.json' with { type: 'json' };

const UNKNOWN_STATE = { state: 'X', referenceOffsetMinutes: null };

/** The clock difference between two UTC offsets, from 0 to 12 hours. */
export function getZoneDifferenceMinutes(firstOffsetMinutes, secondOffsetMinutes) {
  const differenceMinutes = Math.abs(firstOffsetMinutes - secondOffsetMinutes) % MINUTES_PER_DAY;
  return Math.min(differenceMinutes, MINUTES_PER_DAY - differenceMinutes);
}

/** ORO.FTL.105(1), Table 1. */
export function calculateAcclimatisation({
  acclimatisedOffsetMinutes,
  localOffsetMinutes,
  elapsedMinutes,
}) {
  const table = tables.acclimatisation;
  const differenceMinutes = getZoneDifferenceMinutes(acclimatisedOffsetMinutes, localOffsetMinutes);
  const row = findDifferenceRow(table, differenceMinutes);
  const state = row ? row.states[findElapsedColumnIndex(table, elapsedMinutes)] : 'D';
  if (state === 'B') return { state, referenceOffsetMinutes: acclimatisedOffsetMinutes };
  if (state === 'D') return { state, referenceOffsetMinutes: localOffsetMinutes };
  return UNKNOWN_STATE;
}

export const isDistantZone = (firstOffsetMinutes, secondOffsetMinutes) =>
  getZoneDifferenceMinutes(firstOffsetMinutes, secondOffsetMinutes) >
  tables.acclimatisation.maxDifferenceMinutesWithoutTable;

/** Returns null for a duty in a distant zone until the user has given the elapsed time. */
export function resolveAcclimatisation(
  { acclimatisation, localOffsetMinutes },
  homeBaseOffsetMinutes,
) {
  const {
    type,
    acclimatisedOffsetMinutes = homeBaseOffsetMinutes ?? localOffsetMinutes,
    elapsedMinutes = null,
  } = acclimatisation ?? {};
  if (type === 'unknown') return UNKNOWN_STATE;
  if (type === 'local' || !isDistantZone(acclimatisedOffsetMinutes, localOffsetMinutes)) {
    return { state: 'D', referenceOffsetMinutes: localOffsetMinutes };
  }
  if (elapsedMinutes === null) return null;
  return calculateAcclimatisation({
    acclimatisedOffsetMinutes,
    localOffsetMinutes,
    elapsedMinutes,
  });
}
