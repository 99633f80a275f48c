import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow.js';
import { SheetRows } from '../../components/RowGroup.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { SPACING } from '../../constants/layout.js';

/** Read-only `rows` of `{ label, value, note? }`. Skips a falsy row and marks a missing value. */
export function SummaryList({ title, rows }) {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <SheetRows>
        {rows.filter(Boolean).map(({ label, value, note }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={note}
            titleColor="textSecondary"
            value={value ?? 'Select after accepting'}
            valueColor={value ? 'text' : 'caution'}
            style={styles.row}
          />
        ))}
      </SheetRows>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: SPACING.sm },
});
