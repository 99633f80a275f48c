import { splitTerms } from '../qrh/searchText.js';

const GENERIC_FLUIDS = [2, 4].map((fluidType) => ({
  id: null,
  fluidType,
  name: 'Generic',
  manufacturer: 'Any listed brand',
}));

const compactText = (text) => splitTerms(text).join('');

const compareNames = (first, second) =>
  first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1;

/**
 * Returns the choices of the fluid picker. `searchText` matches parts of the name or manufacturer,
 * ignoring case, spaces and punctuation. Searches and `recentFluids` cover every type; otherwise
 * `otherFluids` is limited to `fluidType`, which may be null.
 */
export function groupFluids(guidelines, { fluidType, recentFluidIds, searchText }) {
  const terms = searchText.split(/\s+/).map(compactText).filter(Boolean);
  const brands = [...guidelines.fluids].sort(compareNames);
  const matches = [...GENERIC_FLUIDS, ...brands].filter(({ manufacturer, name }) => {
    const fluidText = compactText(`${manufacturer} ${name}`);
    return terms.every((term) => fluidText.includes(term));
  });
  const includesAllTypes = terms.length > 0 || fluidType === null;

  return {
    recentFluids: recentFluidIds.flatMap((fluidId) => matches.filter(({ id }) => id === fluidId)),
    otherFluids: matches.filter(
      (fluid) =>
        !recentFluidIds.includes(fluid.id) && (includesAllTypes || fluid.fluidType === fluidType),
    ),
  };
}
