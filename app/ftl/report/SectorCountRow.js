import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { SPACING } from '../../../constants/layout.js';
import { insertSector } from '../../../domain/ftl/editSectors.js';
import { isSectorEmpty, MAX_SECTOR_COUNT } from '../../../domain/ftl/sectors.js';

/** Adds sectors and removes empty ones. A sector with times is deleted from its own menu. */
export function SectorCountRow({ sectors, onChange }) {
  const removableIndex = sectors.length > 1 ? sectors.findLastIndex(isSectorEmpty) : -1;
  const positioningCount = sectors.filter((sector) => sector.isPositioning).length;

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="remove-circle-outline"
        label="Fewer sectors"
        disabled={removableIndex === -1}
        onPress={() => onChange(sectors.toSpliced(removableIndex, 1))}
      />
      <AppText aria-live="polite" variant="subheading" style={styles.count}>
        {sectors.length}
      </AppText>
      <IconButton
        icon="add-circle-outline"
        label="More sectors"
        disabled={sectors.length >= MAX_SECTOR_COUNT}
        onPress={() => onChange(insertSector(sectors, sectors.length))}
      />
    </View>
  );

  return (
    <ListRow
      title="Sectors"
      subtitle={positioningCount > 0 && `Including ${positioningCount} positioning`}
      trailing={stepper}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: SPACING.xl, textAlign: 'center' },
});
