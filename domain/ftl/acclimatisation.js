import { getZoneDifferenceMinutes } from '../time/timeZones.js';
import { findDifferenceRow, findElapsedColumnIndex } from './tableLookup.js';
import tables from './tables.json' with { type: 'json' };

const ACCLIMATISATION_TABLE = tables.acclimatisation;

/** ORO.FTL.105(1), Table 1: "B" (the zone left), "D" (the reporting point) or "X" (unknown). */
export function lookUpAcclimatisation(differenceMinutes, elapsedMinutes) {
  const row = findDifferenceRow(ACCLIMATISATION_TABLE, differenceMinutes);
  return row ? row.states[findElapsedColumnIndex(ACCLIMATISATION_TABLE, elapsedMinutes)] : 'D';
}

export const isDistantZone = (firstZone, secondZone, instant) =>
  getZoneDifferenceMinutes(firstZone, secondZone, instant) >
  ACCLIMATISATION_TABLE.maxDifferenceMinutesWithoutTable;
