import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SPACING } from '../../constants/layout.js';
import { listKeptDocuments } from '../../domain/conversion/rows.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';

// A row that only carries a flag, such as that of a drawn shape, is no line of the file.
const isLine = ({ type, isOmitted, text, response, image }) =>
  type !== 'title' && (!isOmitted || text || response || image);

export function ReviewSummary({ rows, flaggedCount }) {
  const isTablet = useIsTablet();
  const documents = listKeptDocuments(rows);
  const keptCount = documents.reduce((count, document) => count + document.rows.length, 0);
  const lineCount = rows.filter(isLine).length;

  return (
    <>
      <Card style={styles.card}>
        <View accessible style={styles.counts}>
          <AppText variant="readout" weight="semibold">
            {keptCount}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.caption}>
            {`of ${formatCount(lineCount, 'line')} kept\nin ${formatCount(documents.length, 'checklist')}`}
          </AppText>
        </View>
        {flaggedCount > 0 ? (
          <StatusPill tone="caution" icon="alert-circle" label={`${flaggedCount} to check`} />
        ) : (
          <StatusPill tone="success" icon="checkmark-circle" label="No flags" />
        )}
      </Card>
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
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.md,
  },
  counts: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  columnLabels: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  columnLabel: { flex: 1 },
  caption: { flexShrink: 1 },
});
