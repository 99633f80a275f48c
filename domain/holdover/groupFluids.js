import { splitTerms } from '../qrh/searchText.js';

const GENERIC_FLUIDS = [2, 4].map((fluidType) => ({
  id: null,
  fluidType,
  name: 'Generic',
  manufacturer: 'Any listed brand',
}));

// "Type IV", "type-4", "typeiv" or "IV". A brand name need not contain its type.
const TYPE_PATTERN = /\b(?:type?[\s-]*|(?=iv|ii))(iv|i{1,3}|[1-4])\b/i;
const TYPE_BY_NUMERAL = { i: 1, ii: 2, iii: 3, iv: 4 };

const compactText = (text) => splitTerms(text).join('');

const compareNames = (first, second) =>
  first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1;

/**
 * Returns the choices of the fluid picker. `searchText` matches a type and parts of the name or
 * manufacturer, ignoring case, spaces and punctuation. Searches and `recentFluids` cover every
 * type; otherwise `otherFluids` is limited to `fluidType`, which may be null.
 */
export function groupFluids(guidelines, { fluidType, recentFluidIds, searchText }) {
  const numeral = TYPE_PATTERN.exec(searchText)?.[1].toLowerCase();
  const searchedType = numeral && (TYPE_BY_NUMERAL[numeral] ?? Number(numeral));
  const terms = searchText.replace(TYPE_PATTERN, '').split(/\s+/).map(compactText).filter(Boolean);
  const brands = [...guidelines.fluids].sort(compareNames);
  const matches = [...GENERIC_FLUIDS, ...brands].filter((fluid) => {
    const fluidText = compactText(`${fluid.manufacturer} ${fluid.name}`);
    const hasSearchedType = !searchedType || fluid.fluidType === searchedType;
    return hasSearchedType && terms.every((term) => fluidText.includes(term));
  });
  const includesAllTypes = searchText.trim() !== '' || fluidType === null;

  return {
    recentFluids: recentFluidIds.flatMap((fluidId) => matches.filter(({ id }) => id === fluidId)),
    otherFluids: matches.filter(
      (fluid) =>
        !recentFluidIds.includes(fluid.id) && (includesAllTypes || fluid.fluidType === fluidType),
    ),
  };
}
