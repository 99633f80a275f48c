// A collection is stored as `{ [month]: entities[] }`, so that an edit rewrites one month.
import { original } from '@reduxjs/toolkit';

/** The functions of a collection whose entities belong to `getMonth` and are ordered by `compare`. */
export function createMonthPartitions({ getMonth, compare }) {
  /** `saved` entities replace those with their ids. Unaffected months keep their identity. */
  function applyChanges(partitions, { saved = [], deletedIds = [] }) {
    const removedIds = new Set([...deletedIds, ...saved.map(({ id }) => id)]);
    const changed = {};
    for (const [month, entities] of Object.entries(partitions)) {
      const keptEntities = entities.filter(({ id }) => !removedIds.has(id));
      if (keptEntities.length < entities.length) changed[month] = keptEntities;
    }
    for (const entity of saved) {
      const month = getMonth(entity);
      (changed[month] ??= [...(partitions[month] ?? [])]).push(entity);
    }
    for (const entities of Object.values(changed)) entities.sort(compare);
    return { ...partitions, ...changed };
  }

  return {
    partitionByMonth: (entities) => applyChanges({}, { saved: entities }),
    reduceChanges: (state, { payload: changes }) => applyChanges(original(state), changes),
  };
}

/** The entities from `firstMonth` to `lastMonth`, in order. */
export function listEntities(partitions, firstMonth = '0000-00', lastMonth = '9999-99') {
  const months = Object.keys(partitions).filter(
    (month) => month >= firstMonth && month <= lastMonth,
  );
  return [].concat(...months.sort().map((month) => partitions[month]));
}
