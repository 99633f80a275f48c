import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { CountCard } from '../../components/CountCard.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { SPACING } from '../../constants/layout.js';
import { listKeptDocuments } from '../../domain/conversion/rows.js';
import { sumValues } from '../../domain/lists.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';

// A row that only carries a flag, such as that of a drawn shape, is no line of the file.
const isLine = ({ type, isOmitted, text, response, image }) =>
  type !== 'title' && (!isOmitted || text || response || image);

export function ReviewSummary({ rows, flaggedCount, isResumed }) {
  const isTablet = useIsTablet();
  const documents = listKeptDocuments(rows);
  const keptCount = sumValues(documents, (document) => document.rows.length);
  const lineCount = rows.filter(isLine).length;

  return (
    <>
      {isResumed && (
        <Banner
          tone="primary"
          message="Continuing your earlier review of this file."
          style={styles.card}
        />
      )}
      <CountCard
        count={keptCount}
        caption={`of ${formatCount(lineCount, 'line')} kept\nin ${formatCount(documents.length, 'checklist')}`}
        pill={
          flaggedCount > 0
            ? { tone: 'caution', label: `${flaggedCount} to check` }
            : { tone: 'success', label: 'No flags' }
        }
        style={styles.card}
      />
      {isTablet && (
        <View style={styles.columnLabels}>
          <SectionLabel style={styles.columnLabel}>In the file</SectionLabel>
          <SectionLabel style={styles.columnLabel}>In the handbook</SectionLabel>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  columnLabels: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  columnLabel: { flex: 1 },
});
