import { DEFAULT_INPUTS } from './inputs.js';

export const findFluid = (guidelines, fluidId) =>
  guidelines.fluids.find(({ id }) => id === fluidId);

/** Types II and IV use the LOUT of the high speed ramp test. */
export const getRampTestSpeed = ({ fluidType, rampTestSpeed }) =>
  fluidType === 3 ? (rampTestSpeed ?? DEFAULT_INPUTS.rampTestSpeed) : 'high';

/** Returns `{ reason, loutC? }` when no table applies to the fluid of `query`, otherwise null. */
export function findFluidRestriction(guidelines, query) {
  const { fluidType, fluidId, dilution, oatC } = query;
  // Type III has no generic table, and its frost times need a known brand (FAA Table 1, note 5).
  if (!fluidId) return fluidType === 3 ? { reason: 'brandRequired' } : null;

  const fluid = findFluid(guidelines, fluidId);
  if (!fluid || fluid.fluidType !== fluidType) return { reason: 'unknownFluid' };

  const loutC = fluid.loutC[dilution]?.[getRampTestSpeed(query)];
  if (!Number.isFinite(loutC)) return { reason: 'dilutionNotListed' };
  return oatC < loutC ? { reason: 'belowLout', loutC } : null;
}

/** Returns the warmest LOUT of the listed fluids with the type and dilution of `query`. */
export function findWarmestLoutC(guidelines, query) {
  const { fluidType, dilution } = query;
  const loutsC =
    fluidType === 1
      ? guidelines.type1Products.flatMap((product) => Object.values(product.loutC))
      : guidelines.fluids
          .filter((fluid) => fluid.fluidType === fluidType)
          .map((fluid) => fluid.loutC[dilution]?.[getRampTestSpeed(query)]);
  return Math.max(...loutsC.filter(Number.isFinite));
}
