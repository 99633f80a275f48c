import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { StatusPill } from '../../components/StatusPill.js';
import { Touchable } from '../../components/Touchable.js';
import { ROW_MIN_HEIGHT, SPACING } from '../../constants/layout.js';
import { getDocumentTab, getFullText } from '../../domain/conversion/rows.js';

export function DocumentHeader({ document, flaggedCount, isExpanded, onToggle, onOpenOptions }) {
  const { isOmitted, emergencyButton } = document.titleRow;
  const title = getFullText(document.titleRow);
  const tabLabel = isOmitted ? 'Left out' : getDocumentTab(document);

  return (
    <View style={styles.header}>
      <Touchable
        aria-expanded={isExpanded}
        disabled={isOmitted}
        onPress={onToggle}
        style={styles.toggle}
      >
        <AppText variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {Boolean(emergencyButton) && <StatusPill label={emergencyButton} />}
        {flaggedCount > 0 && !isExpanded && (
          <StatusPill tone="caution" icon="alert-circle" label={flaggedCount} />
        )}
      </Touchable>
      <Touchable
        aria-label={`Tab of ${title}: ${tabLabel}`}
        onPress={onOpenOptions}
        style={styles.tab}
      >
        <AppText weight="medium" color="primary">
          {tabLabel}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: ROW_MIN_HEIGHT, flexDirection: 'row' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { maxWidth: '100%' },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
