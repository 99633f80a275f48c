/** `[{ key, data }]` for each key of `items`, in the order of its first item. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, { key, data: [] });
    groups.get(key).data.push(item);
  }
  return [...groups.values()];
}
