// Checklist state is a set of last-write-wins changes. Applying the same changes in any order,
// any number of times, gives the same state, so two devices converge by exchanging changes.
//
// Every change has `updatedAt` (epoch milliseconds), `updatedBy` (device id) and one `type`:
//   item          { sectionId, itemId, checked }  Checks an action or a condition.
//   expansion     { sectionId, expanded }
//   sectionReset  { sectionId }                   Removes the section's older item changes.
//   fullReset     {}                              Removes every older change.
import { object } from 'yup';
import {
  createEnumSchema,
  createMapSchema,
  createOptionalSchema,
  flagSchema,
  requiredTextSchema,
} from '../schemaFields.js';
import { isNewer, WRITE_STAMP_FIELDS } from '../sync/lastWriteWins.js';

const createChangeSchema = (type, fields) =>
  object({ type: createEnumSchema([type]), ...WRITE_STAMP_FIELDS, ...fields });

export const changesSchema = object({
  items: createMapSchema(
    createChangeSchema('item', {
      sectionId: requiredTextSchema,
      itemId: requiredTextSchema,
      checked: flagSchema,
    }),
  ),
  expansions: createMapSchema(
    createChangeSchema('expansion', { sectionId: requiredTextSchema, expanded: flagSchema }),
  ),
  sectionResets: createMapSchema(
    createChangeSchema('sectionReset', { sectionId: requiredTextSchema }),
  ),
  fullReset: createOptionalSchema(createChangeSchema('fullReset')),
});

export const EMPTY_CHANGES = changesSchema.cast({});

const SIMULTANEOUS_CHECK_WINDOW_MS = 1500;

const filterValues = (map, predicate) =>
  Object.fromEntries(Object.entries(map).filter(([, value]) => predicate(value)));

/** Returns `changes` with `change` merged in, or the same object when `change` is superseded. */
export function applyChange(changes, change) {
  const { items, expansions, sectionResets, fullReset } = changes;
  const { sectionId, itemId } = change;
  const isAfterChange = (otherChange) => isNewer(otherChange, change);
  if (!isNewer(change, fullReset)) return changes;

  switch (change.type) {
    case 'item':
      if (!isNewer(change, sectionResets[sectionId]) || !isNewer(change, items[itemId])) {
        return changes;
      }
      return { ...changes, items: { ...items, [itemId]: change } };
    case 'expansion':
      if (!isNewer(change, expansions[sectionId])) return changes;
      return { ...changes, expansions: { ...expansions, [sectionId]: change } };
    case 'sectionReset':
      if (!isNewer(change, sectionResets[sectionId])) return changes;
      return {
        ...changes,
        items: filterValues(items, (item) => item.sectionId !== sectionId || isAfterChange(item)),
        sectionResets: { ...sectionResets, [sectionId]: change },
      };
    case 'fullReset':
      return {
        items: filterValues(items, isAfterChange),
        expansions: filterValues(expansions, isAfterChange),
        sectionResets: filterValues(sectionResets, isAfterChange),
        fullReset: change,
      };
    default:
      throw new Error(`Unknown checklist change type: ${change.type}`);
  }
}

/** Whether `item` is a check that another device made moments before `now`. */
export const isSimultaneousCheck = (item, deviceId, now) =>
  Boolean(item?.checked) &&
  item.updatedBy !== deviceId &&
  Math.abs(now - item.updatedAt) < SIMULTANEOUS_CHECK_WINDOW_MS;

/** Lists the resets first, so that a receiver removes superseded checks before it adds any. */
export const listChanges = ({ items, expansions, sectionResets, fullReset }) => [
  ...(fullReset ? [fullReset] : []),
  ...Object.values(sectionResets),
  ...Object.values(items),
  ...Object.values(expansions),
];
