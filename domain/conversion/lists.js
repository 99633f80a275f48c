const SLICE_ITEM_COUNT = 100;

/** Returns a Map from each `getKey(item)` to its items, in the order of first appearance. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the fraction of `items` for which `isMatch` is true, and 0 for no items. */
export const getMatchingFraction = (items, isMatch) =>
  items.filter(isMatch).length / Math.max(items.length, 1);

export const sortUniqueNumbers = (numbers) =>
  [...new Set(numbers)].sort((first, second) => first - second);

/** Resolves to `items.map(mapItem)`, and lets the app render meanwhile. */
export async function mapInSlices(items, mapItem, timeSlicer) {
  const results = [];
  for (let index = 0; index < items.length; index += SLICE_ITEM_COUNT) {
    results.push(...items.slice(index, index + SLICE_ITEM_COUNT).map((item) => mapItem(item)));
    await timeSlicer.yieldIfDue();
  }
  return results;
}
