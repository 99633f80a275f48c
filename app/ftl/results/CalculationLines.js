import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SPACING } from '../../../constants/layout.js';

/** `lines` is `[{ title, value, detail?, reference? }]`. */
export function CalculationLines({ lines }) {
  return (
    <SheetRows>
      {lines.map(({ title, value, detail, reference }) => (
        <View key={title} accessible style={styles.line}>
          <View style={styles.heading}>
            <AppText style={styles.text}>{title}</AppText>
            <AppText weight="medium" style={styles.text}>
              {value}
            </AppText>
          </View>
          {detail && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
          {reference && (
            <AppText variant="small" color="textSecondary">
              {reference}
            </AppText>
          )}
        </View>
      ))}
    </SheetRows>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { maxWidth: '100%' },
});
