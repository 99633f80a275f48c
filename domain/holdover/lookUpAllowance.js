import { findFluid, findFluidRestriction } from './fluids.js';
import { isOatInBand } from './isOatInBand.js';

const ALLOWANCE_FLUID_TYPES = [3, 4];

/**
 * Looks up the ice pellet allowance time for the `query` of lookUpHoldover. The result is
 * `{ tableNumber, minutes, minRotationSpeedKt, forbidsOatDecrease }`, or else has a `reason`.
 */
export function lookUpAllowance(guidelines, query) {
  const { fluidType, fluidId, dilution, weatherCondition, oatC, flapsDeployed } = query;
  // FAA Table 53, notes 1 and 2.
  if (!ALLOWANCE_FLUID_TYPES.includes(fluidType) || dilution !== 100) {
    return { reason: 'fluidNotEligible' };
  }
  if (!fluidId) return { reason: 'brandRequired' };

  const restriction = findFluidRestriction(guidelines, query);
  if (restriction) return restriction;

  const { allowanceGroup } = findFluid(guidelines, fluidId);
  const allowanceTable = guidelines.allowanceTables.find(
    (table) =>
      table.allowanceGroup === allowanceGroup && table.flapsDeployed === Boolean(flapsDeployed),
  );
  if (!allowanceTable) return { reason: 'fluidNotValidated' };

  const { tableNumber, bands, rows } = allowanceTable;
  const bandIndex = bands.findIndex((band) => Number.isFinite(oatC) && isOatInBand(oatC, band));
  const minutes = rows.find((row) => row.metarCodes.includes(weatherCondition))?.minutes[bandIndex];
  if (!minutes) return { tableNumber, reason: 'emptyCell' };

  return {
    tableNumber,
    minutes,
    minRotationSpeedKt: bands[bandIndex].minRotationSpeedKt,
    // Note 2 of FAA Tables 54 to 56 names every mix with rain or drizzle.
    forbidsOatDecrease: /RA|DZ/.test(weatherCondition),
  };
}
