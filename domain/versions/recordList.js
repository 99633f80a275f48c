const GROUP_KEYS = ['outdated', 'local', 'server', 'builtIn'];

export const needsUpdate = ({ status }) => status === 'outdated' || status === 'withdrawn';

const getGroupKey = (record) => (needsUpdate(record) ? 'outdated' : record.syncMode);

export function sortRecords(records) {
  const collator = new Intl.Collator('en', { numeric: true });
  return [...records].sort((record, other) => collator.compare(record.name, other.name));
}

/** Returns the non-empty `{ key, data }` groups: the outdated records, then the others by `syncMode`. */
export function groupRecords(records) {
  return GROUP_KEYS.map((key) => ({
    key,
    data: records.filter((record) => getGroupKey(record) === key),
  })).filter(({ data }) => data.length > 0);
}

/** Returns the active or archived records whose name contains `query`. */
export function filterRecords(records, { isArchived, query }) {
  const searchText = query.trim().toLowerCase();
  return records.filter(
    ({ archived, name }) => archived === isArchived && name.toLowerCase().includes(searchText),
  );
}
