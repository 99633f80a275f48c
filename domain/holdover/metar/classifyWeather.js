// The note numbers are those of FAA Table 20. Where the guidance is silent, the result is null.
import { ICE_PELLET_CONDITIONS } from '../weatherConditions.js';

const IGNORED_CODES = ['SH', 'BR', 'HZ', 'FU', 'DRSN'];
const INTENSITY_BY_SIGN = { '-': 'light', '+': 'heavy' };

/** "-SHRASG" gives light "RA" and light "SN", since snow grains count as snow. */
function splitGroup(group) {
  const intensity = INTENSITY_BY_SIGN[group[0]] ?? 'moderate';
  // FZ describes both kinds of liquid in a group such as FZDZRA.
  const codes = group.replace(/(FZ(?:RA|DZ))(RA|DZ)/, '$1FZ$2').match(/(MI|BC|PR|DR|BL|FZ)?\w\w/g);
  return codes.map((code) => ({ code: code === 'SG' ? 'SN' : code, intensity }));
}

/** Returns `[{ code, intensity }]` for the weather at the aerodrome that affects a holdover time. */
export const listPhenomena = (weatherGroups) =>
  weatherGroups
    // Some stations join a storm in the vicinity and their own precipitation, as in "-VCTSSN".
    .map((group) => group.replace(/VCTS(?=\w)/, ''))
    .filter((group) => !group.includes('VC'))
    .flatMap(splitGroup)
    .filter(({ code }) => !IGNORED_CODES.includes(code));

const formatCodes = (phenomena) => [...new Set(phenomena.map(({ code }) => code))].sort().join(' ');

const hasOnlyIntensity = (phenomena, expectedIntensity) =>
  phenomena.every(({ intensity }) => intensity === expectedIntensity);

// These have no holdover time in any mixture (notes 5, 8 and 10).
function findProhibitingCondition(phenomena, snowCondition) {
  const isReported = (code, intensity) =>
    phenomena.some((other) => other.code === code && other.intensity === intensity);
  if (isReported('FZRA', 'heavy')) return 'heavyFreezingRain';
  if (isReported('FZRA', 'moderate')) return 'moderateFreezingRain';
  if (phenomena.some(({ code }) => code === 'GR')) return 'hail';
  return isReported('SN', 'heavy') || snowCondition === 'heavySnow' ? 'heavySnow' : null;
}

// Note 8.
function classifySnowWithLiquid(phenomena, snowCondition) {
  const isLight = hasOnlyIntensity(phenomena, 'light');
  if (isLight && snowCondition !== 'moderateSnow') return 'lightSnowWithRain';
  const hasRain = phenomena.some(({ code }) => code === 'RA');
  const hasOneIntensity = isLight || hasOnlyIntensity(phenomena, 'moderate');
  return hasRain && hasOneIntensity ? 'moderateSnowWithRain' : null;
}

// Tables 55 and 56.
function classifyIcePellets(phenomena, snowCondition) {
  if (hasOnlyIntensity(phenomena, 'light') && snowCondition === 'moderateSnow') return null;
  const condition = ICE_PELLET_CONDITIONS.find(({ id }) => {
    const rowPhenomena = splitGroup(id);
    return (
      formatCodes(rowPhenomena) === formatCodes(phenomena) &&
      hasOnlyIntensity(phenomena, rowPhenomena[0].intensity)
    );
  });
  return condition?.id ?? null;
}

function findCoveringCondition(phenomena, snowCondition) {
  switch (formatCodes(phenomena)) {
    case 'SN':
    case 'IC SN':
    case 'BLSN SN':
    case 'BLSN IC SN':
      return snowCondition;
    case 'FZFG SN':
      return 'snowWithFreezingFog';
    case 'RA SN':
    case 'DZ SN':
      return classifySnowWithLiquid(phenomena, snowCondition);
    case 'FZFG':
    case 'IC':
    case 'FZFG IC':
      return 'freezingFog';
    case 'FZDZ':
      return 'freezingDrizzle';
    case 'FZRA':
      return 'lightFreezingRain';
    default:
      return classifyIcePellets(phenomena, snowCondition);
  }
}

/** Returns "light", "moderate" or "heavy" as `report` states it, or undefined without snow. */
export const getReportedSnowIntensity = ({ weatherGroups }) =>
  listPhenomena(weatherGroups).find(({ code }) => code === 'SN')?.intensity;

/**
 * Returns the id of the weather condition that covers all the weather of `report`, or null.
 * `snowCondition` is the result of the snowfall intensity table, or null when there is none.
 */
export function classifyWeather(report, snowCondition) {
  const phenomena = listPhenomena(report.weatherGroups);
  const prohibitingCondition = findProhibitingCondition(phenomena, snowCondition);
  if (prohibitingCondition) return prohibitingCondition;

  const lacksSnowCondition = getReportedSnowIntensity(report) && snowCondition === null;
  if (lacksSnowCondition || report.unknownGroups.length > 0) return null;
  return findCoveringCondition(phenomena, snowCondition);
}
