const getSortRank = (record) => (record.status === 'outdated' ? 0 : 1);

/** Returns outdated records first, then by name. */
export function sortRecords(records) {
  const collator = new Intl.Collator('en', { numeric: true });
  return [...records].sort(
    (record, other) =>
      getSortRank(record) - getSortRank(other) || collator.compare(record.name, other.name),
  );
}

/** Returns the active or archived records whose name contains `query`. */
export function filterRecords(records, { isArchived, query }) {
  const searchText = query.trim().toLowerCase();
  return records.filter(
    ({ archived, name }) => archived === isArchived && name.toLowerCase().includes(searchText),
  );
}
