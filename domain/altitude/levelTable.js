import { calculateTrueAltitude } from './calculateTrueAltitude.js';
import flightLevels from './flightLevels.json' with { type: 'json' };

const LEVELS_BY_SCALE = { icao: flightLevels.icaoLevels, metric: flightLevels.metricLevels };
const FEET_PER_FLIGHT_LEVEL = 100;
const NEAREST_LEVEL_TOLERANCE_FEET = 300;

/** Returns `[{ flightLevel, feet, metres, direction, rvsm, trueFeet }]`, highest first. */
export function buildLevelTable({ scale, maxAltitudeFeet, isaDeviationC, qnhHpa }) {
  return LEVELS_BY_SCALE[scale]
    .filter((level) => level.feet <= maxAltitudeFeet)
    .map((level) => ({
      ...level,
      flightLevel: level.feet / FEET_PER_FLIGHT_LEVEL,
      trueFeet: calculateTrueAltitude(level.feet, { isaDeviationC, qnhHpa }),
    }))
    .reverse();
}

/** Returns the level whose true altitude is nearest to `gpsFeet`, if it is within tolerance. */
export function findNearestLevel(levels, gpsFeet) {
  const getDistanceFeet = (level) => Math.abs(level.trueFeet - gpsFeet);
  return levels
    .filter((level) => getDistanceFeet(level) <= NEAREST_LEVEL_TOLERANCE_FEET)
    .sort((level, other) => getDistanceFeet(level) - getDistanceFeet(other))[0];
}
