import { HPA_PER_INHG } from '../../altitude/altitudeUnits.js';

const METRES_PER_STATUTE_MILE = 1609.344;
const UNLIMITED_VISIBILITY_M = 10_000;

const WEATHER_CODE_SOURCE =
  'VC|MI|BC|PR|DR|BL|SH|TS|FZ|DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS';
// "11/2SM" is "1 1/2SM" without its space.
const FRACTIONAL_MILES_PATTERN = /^M?(?:(\d) ?(?=\d\/\dSM))?(\d\d?)\/(2|4|8|16)SM$/;

const GROUP_PATTERNS = [
  ['weather', new RegExp(`^[+-]?(${WEATHER_CODE_SOURCE})+$`)],
  ['visibility', /^([MP]?\d{4}(NDV|M)?|CAVOK|\d\d?KM|P?\d{1,3}SM)$/],
  ['visibility', FRACTIONAL_MILES_PATTERN],
  ['temperature', /^([M-]\d\d?|\d\d)\/([M-]?\d{0,2}|\/\/|XX|MM)$/],
  ['pressure', /^[AQ]\d{4}(\.\d)?$/],
  // Modifiers, wind, RVR and runway state, directional minimum, cloud, missing values,
  // recent weather and colour state.
  ['other', /^(AUTO|COR|CC[A-Z]|RTD)$/],
  ['other', /^((VRB|[\d/]{3})[\d/GP]+(KTS?|MPS|KMH)|\d{3}V\d{3})$/],
  ['other', /^(R[\d/]{2}[LCR]?\/\S*|RVRNO)$/],
  ['other', /^\d{4}[NESW]{1,2}$/],
  ['other', /^((FEW|SCT|BKN|OVC|VV|\/{3})[\d/]*(CB|TCU)?|CLR|SKC|NSC|NCD)$/],
  ['other', /^[AQ]?\/{4}(SM|NDV)?$/],
  ['other', /^RE[A-Z/]+$/],
  ['other', /^(BLACK)?(BLU\+?|WHT|GRN|YLO\d?|AMB|RED)+$/],
];

const getGroupKind = (text) =>
  GROUP_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'unknown';

// Only supplementary groups and free text follow the pressure. Weather there could be a forecast
// or a typing error, so it is unknown.
function listObservationGroups(text) {
  const groups = (text.match(/\d \d\/\dSM|\S+/g) ?? []).map((groupText) => ({
    text: groupText,
    kind: getGroupKind(groupText),
  }));
  const pressureIndex = groups.findIndex(({ kind }) => kind === 'pressure');
  const visibilityIndex = groups.findIndex(({ kind }) => kind === 'visibility');

  return groups.flatMap((group, index) => {
    if (pressureIndex >= 0 && index > pressureIndex && group.kind !== 'pressure') {
      return group.kind === 'weather' ? { ...group, kind: 'unknown' } : [];
    }
    const isMinimumVisibility = group.kind === 'visibility' && index > visibilityIndex;
    return isMinimumVisibility ? { ...group, kind: 'other' } : group;
  });
}

const parseDigits = (text) => Number(text.replace(/\D/g, ''));

function parseMiles(text) {
  const [, whole = 0, numerator, denominator] = FRACTIONAL_MILES_PATTERN.exec(text) ?? [];
  return numerator ? Number(whole) + numerator / denominator : parseDigits(text);
}

function parseMetres(text) {
  if (text === 'CAVOK' || text.startsWith('9999')) return UNLIMITED_VISIBILITY_M;
  if (text.endsWith('SM')) return Math.round(parseMiles(text) * METRES_PER_STATUTE_MILE);
  return parseDigits(text) * (text.endsWith('KM') ? 1000 : 1);
}

// Adding 0 turns the −0 of "M00" into 0.
const parseTemperature = (text) => parseInt(text.replace('M', '-'), 10) + 0;

function parsePressure(text) {
  const value = parseInt(text.slice(1), 10);
  return text.startsWith('Q') ? value : Math.round((value / 100) * HPA_PER_INHG);
}

/**
 * Reads the groups between the time and the trend of a METAR. A missing value is null, as is
 * `visibilitySm` for a report in metres. The `kind` of each of `groups` is "weather", "visibility",
 * "temperature", "pressure", "other" or "unknown".
 */
export function parseGroups(text) {
  const groups = listObservationGroups(text);
  const listTexts = (kind) =>
    groups.filter((group) => group.kind === kind).map((group) => group.text);
  const [visibility] = listTexts('visibility');
  const [temperature] = listTexts('temperature');
  const pressures = listTexts('pressure');
  const pressure = pressures.find((group) => group.startsWith('Q')) ?? pressures[0];

  return {
    groups,
    hasObservation: groups.some(({ kind }) => kind !== 'other' && kind !== 'unknown'),
    weatherGroups: listTexts('weather'),
    unknownGroups: listTexts('unknown'),
    oatC: temperature ? parseTemperature(temperature) : null,
    visibilityM: visibility ? parseMetres(visibility) : null,
    visibilitySm: visibility?.endsWith('SM') ? parseMiles(visibility) : null,
    qnhHpa: pressure ? parsePressure(pressure) : null,
  };
}
