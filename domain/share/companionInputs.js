// Converts between holdover inputs and the keys of the companion protocol. A value without a
// certain counterpart is omitted when sending and null when receiving, so that the user selects it.
import { formatDilution } from '../holdover/formatHoldover.js';
import { loadGuidelines } from '../holdover/guidelines.js';
import { DEFAULT_INPUTS, OAT_RANGE_C } from '../holdover/inputs.js';
import { isOatInBand } from '../holdover/isOatInBand.js';

// The companion app publishes no other titles.
const CONDITION_TITLES = {
  freezingDrizzle: 'Freezing drizzle',
  lightFreezingRain: 'Light freezing rain',
  moderateSnowWithRain: 'Moderate snow mixed with rain',
  snowWithFreezingFog: 'Snow mixed with freezing fog',
};

// The displayed `value` is rounded to a whole degree.
const MAX_DISPLAY_ERROR_C = 1;

const UNMATCHED_FLUID = { fluidType: null, dilution: null };

const formatTableKey = ({ fluidType, tableNumber }) => `${fluidType}-${tableNumber}`;

// The companion app gives both Type I tables one number, and derives the times for deployed flaps.
const listMatchableTables = (authority) =>
  loadGuidelines(authority).tables.filter(
    (table) => table.kind === 'precipitation' && table.fluidType !== 1 && !table.flapsDeployed,
  );

function buildFluid({ authority, fluidType, fluidId, rampTestSpeed, dilution, oatC }) {
  const table = listMatchableTables(authority).find(
    (candidate) =>
      candidate.fluidType === fluidType &&
      candidate.fluidId === fluidId &&
      [null, rampTestSpeed].includes(candidate.rampTestSpeed),
  );
  const row = table?.rows.find((band) => band.dilution === dilution && isOatInBand(oatC, band));
  // The companion app matches both bounds exactly, and publishes none for an open-ended row.
  if (!row || row.oatMinC === null || row.oatBelowC === null) return null;
  return {
    typeId: fluidType,
    table: formatTableKey(table),
    entryTempC: { lower: row.oatMinC, upper: row.oatBelowC },
    ratio: formatDilution(dilution),
  };
}

function readFluid({ typeId, table: tableKey, entryTempC, ratio }, authority) {
  if (typeId === 1) {
    return tableKey.startsWith('1-') ? { fluidType: 1, surface: null } : UNMATCHED_FLUID;
  }

  const table = listMatchableTables(authority).find(
    (candidate) => candidate.fluidType === typeId && formatTableKey(candidate) === tableKey,
  );
  // The open end of a row matches any bound.
  const row = table?.rows.find(
    ({ dilution, oatMinC, oatBelowC }) =>
      formatDilution(dilution) === ratio &&
      [null, entryTempC.lower].includes(oatMinC) &&
      [null, entryTempC.upper].includes(oatBelowC),
  );
  if (!row) return UNMATCHED_FLUID;
  return {
    fluidType: typeId,
    fluidId: table.fluidId,
    dilution: row.dilution,
    rampTestSpeed: table.rampTestSpeed ?? DEFAULT_INPUTS.rampTestSpeed,
  };
}

function readTemperature({ c: oatC, value, unit }) {
  const displayedC = unit === 'F' ? ((value - 32) * 5) / 9 : value;
  if (Math.abs(displayedC - oatC) >= MAX_DISPLAY_ERROR_C) return null;
  if (oatC < OAT_RANGE_C.min || oatC > OAT_RANGE_C.max) return null;
  // Bands end at whole degrees, so rounding to one could select another row.
  const roundedC = Number(oatC.toFixed(1));
  return Number.isInteger(roundedC) ? oatC : roundedC;
}

export const buildCompanionFields = (inputs) => ({
  source: inputs.authority === 'TC' ? 'TCA' : 'FAA',
  weather: { condition: CONDITION_TITLES[inputs.weatherCondition] },
  temperature: { c: inputs.oatC, value: Math.floor(inputs.oatC), unit: 'C' },
  fluid: buildFluid(inputs),
  flapsExtended: inputs.flapsDeployed,
});

export function readCompanionFields({ source, weather, temperature, fluid, flapsExtended }) {
  const authority = source === 'TCA' ? 'TC' : 'FAA';
  const weatherCondition = Object.keys(CONDITION_TITLES).find(
    (id) => CONDITION_TITLES[id] === weather.condition,
  );
  return {
    ...DEFAULT_INPUTS,
    ...(fluid ? readFluid(fluid, authority) : UNMATCHED_FLUID),
    authority,
    weatherCondition: weatherCondition ?? null,
    oatC: readTemperature(temperature),
    flapsDeployed: flapsExtended,
  };
}
