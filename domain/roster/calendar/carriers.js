// AIMS writes the airline's own flights as bare numbers, and can show positioning only by another
// carrier's prefix. Crews also operate under such prefixes, so the user says which is which.
import { AIRLINE, compilePattern } from './layouts/layoutParts.js';

const BARE_NUMBER_PATTERN = /^\d+[A-Z]*$/;
const CARRIER_PATTERN = compilePattern`${AIRLINE}(?=\d)`;

const getFlightNumber = ({ sector }) => (sector?.isPositioning ? '' : (sector?.flightNumber ?? ''));

/**
 * Marks the sector `items` of the `carrierMeanings` that are positioning. Returns those `items`, and
 * their `carriers` as `{ carrier, isPositioning, sectorCount }`, where null is not answered yet.
 */
export function applyCarrierMeanings(items, carrierMeanings) {
  const hasBareNumbers = items.some((item) => BARE_NUMBER_PATTERN.test(getFlightNumber(item)));
  const carriers = new Map();

  const markedItems = items.map((item) => {
    const carrier = CARRIER_PATTERN.exec(getFlightNumber(item))?.[0];
    const meaning = carrierMeanings.find((candidate) => candidate.carrier === carrier);
    if (!carrier || !(meaning || hasBareNumbers)) return item;
    const isPositioning = meaning?.isPositioning ?? null;
    const sectorCount = (carriers.get(carrier)?.sectorCount ?? 0) + 1;
    carriers.set(carrier, { carrier, isPositioning, sectorCount });
    return isPositioning ? { ...item, sector: { ...item.sector, isPositioning } } : item;
  });
  return { items: markedItems, carriers: [...carriers.values()] };
}
