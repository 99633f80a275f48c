import { PackageError } from '../PackageError.js';

/** Throws with the reason `describeDuplicate(item, earlierItem)` when two items have one key. */
export function assertUnique(items, getKey, describeDuplicate) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (itemsByKey.has(key)) throw new PackageError(describeDuplicate(item, itemsByKey.get(key)));
    itemsByKey.set(key, item);
  }
}
