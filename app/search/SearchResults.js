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

  if (query === '') {
    return (
      <StatusView
        icon="search-outline"
        title="Find any procedure"
        message="Type part of a title, an ECAM message or any words from the text."
      />
    );
  }
  if (!catalog) return <QueryFallback query={catalogQuery} />;
  if (!results) return <QueryFallback query={entriesQuery} />;
  if (results.length === 0) {
    return (
      <StatusView
        icon="search-outline"
        tone="neutral"
        title="No match"
        message={`Nothing for this aircraft matches “${query}”. Try fewer words.`}
      />
    );
  }

  const renderResult = (result) => (
    <SearchResultRow
      summary={catalog.documents.find(({ id }) => id === result.id)}
      matchType={result.matchType}
      query={query}
    />
  );

  return (
    <HighlightContext value={query}>
      <CardList
        query={query}
        data={results}
        renderRow={renderResult}
        keyExtractor={({ id }) => id}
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
