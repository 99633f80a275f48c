import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CardList } from '../../components/CardList.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { StatusView } from '../../components/StatusView.js';
import { SPACING } from '../../constants/layout.js';
import { selectRecentDocumentIds } from '../../store/search/recentDocumentsSlice.js';
import { DocumentRow } from './DocumentRow.js';

// Leaves the first memory items in view above a phone's keyboard.
const MAX_RECENT_COUNT = 3;

const renderRow = (summary) => <DocumentRow key={summary.id} summary={summary} />;

/** What the search screen lists before anything is typed. */
export function SearchSuggestions({ entries, summariesById }) {
  const recentSummaries = useSelector(selectRecentDocumentIds)
    .flatMap((id) => summariesById.get(id) ?? [])
    .slice(0, MAX_RECENT_COUNT);
  const memorySummaries = entries
    .filter(({ hasMemoryItems }) => hasMemoryItems)
    .map(({ id }) => summariesById.get(id));

  if (recentSummaries.length === 0 && memorySummaries.length === 0) {
    return (
      <StatusView
        icon="search-outline"
        title="Find any procedure"
        message="Type part of a title, an ECAM message or any words from the text."
      />
    );
  }

  return (
    <CardList
      data={memorySummaries}
      renderRow={renderRow}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={styles.header}>
          {recentSummaries.length > 0 && (
            <RowGroup label="Recent">{recentSummaries.map(renderRow)}</RowGroup>
          )}
          {memorySummaries.length > 0 && <SectionLabel>With memory items</SectionLabel>}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
