import { groupItems } from '../../../domain/lists.js';

/** `[{ key, data }]` for each key of `items`, in the order of its first item. */
export const groupIntoSections = (items, getKey) =>
  [...groupItems(items, getKey)].map(([key, data]) => ({ key, data }));
