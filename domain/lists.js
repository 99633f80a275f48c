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

export const indexById = (entities) => new Map(entities.map((entity) => [entity.id, entity]));

export const sumValues = (items, getValue = (value) => value) =>
  items.reduce((total, item) => total + getValue(item), 0);

export const sortUniqueNumbers = (numbers) =>
  [...new Set(numbers)].sort((first, second) => first - second);

/** Returns the fraction of `items` for which `isMatch` is true, and 0 for no items. */
export const getMatchingFraction = (items, isMatch) =>
  items.filter(isMatch).length / Math.max(items.length, 1);
