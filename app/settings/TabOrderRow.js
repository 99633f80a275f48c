import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { Toggle } from '../../components/Toggle.js';
import { SPACING } from '../../constants/layout.js';
import { isPinnedTab } from '../../domain/tabs/arrangeTabs.js';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

function describeVisibility(tab, isInBar, isHidden) {
  if (isPinnedTab(tab)) return 'Always in the bar';
  if (isInBar) return 'In the bar';
  return isHidden ? 'Hidden' : 'Bar is full';
}

export function TabOrderRow({ tab, isInBar, isHidden, onChangeHidden, onMove }) {
  const startDrag = useReorderableDrag();

  const dragHandle = (
    <IconButton
      icon="reorder-three"
      label={`Reorder ${tab.title}`}
      color="textSecondary"
      onPressIn={startDrag}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
    />
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        leading={dragHandle}
        title={tab.title}
        subtitle={`${tab.id} · ${describeVisibility(tab, isInBar, isHidden)}`}
        trailing={
          !isPinnedTab(tab) && (
            <Toggle
              label={`Show ${tab.title}`}
              isOn={!isHidden}
              onChange={(isOn) => onChangeHidden(!isOn)}
            />
          )
        }
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  row: { gap: SPACING.xs, paddingLeft: SPACING.xs, paddingVertical: 6 },
});
