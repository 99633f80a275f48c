import { findFluidRestriction, findWarmestLoutC, getRampTestSpeed } from './fluids.js';
import { DEFAULT_INPUTS } from './inputs.js';
import { isOatInBand } from './isOatInBand.js';
import { HOLDOVER_CONDITIONS } from './weatherConditions.js';

function findTable(guidelines, query) {
  const isFrost = query.weatherCondition === 'activeFrost';
  // One frost table serves every brand of a type.
  const fluidId = isFrost ? null : (query.fluidId ?? null);
  const surface = query.surface ?? DEFAULT_INPUTS.surface;

  return guidelines.tables.find(
    (table) =>
      table.fluidId === fluidId &&
      table.fluidType === query.fluidType &&
      table.kind === (isFrost ? 'activeFrost' : 'precipitation') &&
      table.flapsDeployed === Boolean(query.flapsDeployed) &&
      (table.surface === null || table.surface === surface) &&
      (table.rampTestSpeed === null || table.rampTestSpeed === getRampTestSpeed(query)),
  );
}

function readCell(table, { dilution, weatherCondition, oatC }) {
  const condition = HOLDOVER_CONDITIONS.find(({ id }) => id === weatherCondition);
  if (!condition) return { reason: 'weatherNotCovered' };

  const rows = table.rows.filter(
    (row) => !row.notApplicable && (row.dilution === null || row.dilution === dilution),
  );
  if (rows.length === 0) return { reason: 'dilutionNotListed' };

  const row = rows.find((band) => isOatInBand(oatC, band));
  const column = (condition.columns ?? [condition.id]).find((id) => table.conditions.includes(id));
  const [minMinutes, maxMinutes] = row?.cells[column] ?? [0, 0];
  if (maxMinutes === 0) return { reason: 'emptyCell' };

  const cellLimit = row.cellLimits[column];
  if (cellLimit && !isOatInBand(oatC, cellLimit)) return { reason: 'outsideCellLimit', cellLimit };

  const isLimitedToFaa = row.conditionsLimitedToFaa?.includes(column) ?? false;
  return { minMinutes, maxMinutes, isLimitedToFaa };
}

/**
 * Looks up `query`, `{ fluidType, fluidId, dilution, surface, rampTestSpeed, weatherCondition,
 * oatC, flapsDeployed }`, in `guidelines`, the content of one data file.
 *
 * The result has `minMinutes` and `maxMinutes`, or else a `reason`, and the `tableNumber` when a
 * table applies. `warmestLoutC` is set when a generic time is below the LOUT of some brands.
 */
export function lookUpHoldover(guidelines, query) {
  if (!query.weatherCondition || !Number.isFinite(query.oatC)) return { reason: 'missingInput' };

  const restriction = findFluidRestriction(guidelines, query);
  const table = findTable(guidelines, query);
  if (!table) return restriction ?? { reason: 'unknownFluid' };

  const result = { tableNumber: table.tableNumber, ...(restriction ?? readCell(table, query)) };
  if (result.reason || query.fluidId) return result;

  const warmestLoutC = findWarmestLoutC(guidelines, query);
  return query.oatC < warmestLoutC ? { ...result, warmestLoutC } : result;
}
