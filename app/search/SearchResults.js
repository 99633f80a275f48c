import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { CardList } from '../../components/CardList.js';
import { HighlightContext } from '../../components/document/HighlightContext.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { StatusView } from '../../components/StatusView.js';
import { SPACING } from '../../constants/layout.js';
import { createSearchIndex, searchDocuments } from '../../domain/qrh/search.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { useCatalog } from '../../hooks/useHandbook.js';
import { selectHandbookKey } from '../../store/handbook/handbookApi.js';
import { useGetSearchEntriesQuery } from '../../store/search/searchApi.js';
import { SearchResultRow } from './SearchResultRow.js';
import { SearchSuggestions } from './SearchSuggestions.js';

// The entries are cached for each package and MSN, so every later search reuses this index.
const getSearchIndex = weakMapMemoize(createSearchIndex);

export function SearchResults({ query }) {
  const catalogQuery = useCatalog();
  const entriesQuery = useGetSearchEntriesQuery(useSelector(selectHandbookKey));
  const catalog = catalogQuery.currentData;
  const entries = entriesQuery.currentData;
  const results = useMemo(
    () => entries && searchDocuments(getSearchIndex(entries), query),
    [entries, query],
  );
  const summariesById = useMemo(
    () => new Map(catalog?.documents.map((summary) => [summary.id, summary])),
    [catalog],
  );

  if (!catalog) return <QueryFallback query={catalogQuery} />;
  if (!results) return <QueryFallback query={entriesQuery} />;
  if (query === '') return <SearchSuggestions entries={entries} summariesById={summariesById} />;
  if (results.length === 0) {
    return (
      <StatusView
        icon="search-outline"
        tone="neutral"
        title="No match"
        message={`Nothing for this aircraft matches “${query}”. Try other words.`}
      />
    );
  }

  const renderResult = (result) => (
    <SearchResultRow summary={summariesById.get(result.id)} result={result} query={query} />
  );

  return (
    <HighlightContext value={query}>
      <CardList
        query={query}
        data={results}
        renderRow={renderResult}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <SectionLabel style={styles.count}>{formatCount(results.length, 'result')}</SectionLabel>
        }
      />
    </HighlightContext>
  );
}

const styles = StyleSheet.create({
  count: { paddingTop: 0, paddingBottom: SPACING.sm },
});
