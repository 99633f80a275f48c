import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CardSegment } from '../../components/CardSegment.js';
import { Divider } from '../../components/Divider.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { StatusView } from '../../components/StatusView.js';
import { TapGuard } from '../../components/TapGuard.js';
import { SPACING } from '../../constants/layout.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { useToggleList } from '../../hooks/useToggleList.js';
import { ChangeRow } from './ChangeRow.js';
import { listChangeRows } from './listChangeRows.js';

const RENDERED_SCREEN_COUNT = 5;

/** Lists a result of compareRevisions. Documents open only with `onOpenDocument`. */
export function ChangeList({ comparison, scopeText, onOpenDocument }) {
  const [expandedKeys, toggleCard] = useToggleList();
  const rows = useMemo(() => listChangeRows(comparison, expandedKeys), [comparison, expandedKeys]);
  if (rows.length === 0) {
    return (
      <StatusView
        icon="checkmark-circle-outline"
        tone="success"
        title="No procedure changed"
        message={`This revision changes nothing for ${scopeText}.`}
      />
    );
  }

  function renderContent(row) {
    if (row.type === 'change') return <ChangeRow change={row.change} />;
    if (row.type === 'more') {
      const countText = formatCount(
        row.hiddenCount,
        row.collapsedCount > 0 ? 'more change' : 'line',
      );
      return (
        <ListRow
          icon="chevron-down"
          title={`Show ${countText}`}
          titleColor="primary"
          trailing={null}
          onPress={() => toggleCard(row.cardKey)}
        />
      );
    }
    const canOpen = Boolean(onOpenDocument && row.documentId);
    return (
      <ListRow
        leading={<IconTile {...row.tile} size={36} />}
        title={row.title}
        titleWeight="medium"
        subtitle={row.subtitle}
        onPress={canOpen ? () => onOpenDocument(row.documentId) : undefined}
      />
    );
  }

  function renderRow({ item: row }) {
    if (row.type === 'label') return <SectionLabel style={styles.label}>{row.label}</SectionLabel>;
    return (
      <CardSegment
        isFirst={row.type === 'header'}
        isLast={row.isLast}
        style={row.isLast && styles.cardGap}
      >
        {renderContent(row)}
        {!row.isLast && <Divider />}
      </CardSegment>
    );
  }

  return (
    <TapGuard changeKey={expandedKeys}>
      <FlatList
        data={rows}
        renderItem={renderRow}
        windowSize={RENDERED_SCREEN_COUNT}
        contentContainerStyle={styles.list}
      />
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  label: { marginTop: SPACING.sm, marginBottom: SPACING.sm },
  cardGap: { marginBottom: SPACING.sm },
});
