const getSortRank = (record) => (record.status === 'outdated' && !record.archived ? 0 : 1);

/** Returns the active or archived records whose name contains `query`: outdated first, then by name. */
export function filterRecords(records, { isArchived, query }) {
  const collator = new Intl.Collator('en', { numeric: true });
  const searchText = query.trim().toLowerCase();
  return records
    .filter(({ archived, name }) => archived === isArchived && name.toLowerCase().includes(searchText))
    .sort(
      (record, other) =>
        getSortRank(record) - getSortRank(other) || collator.compare(record.name, other.name),
    );
}
