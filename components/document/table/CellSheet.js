import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { measureText } from '../../../domain/documentLayout/measureText.js';
import { getCellHeadings } from '../../../domain/documentLayout/tableHeadings.js';
import { joinSpans } from '../../../domain/qrh/documentContent.js';
import { AppText } from '../../AppText.js';
import { ListRow } from '../../ListRow.js';
import { SheetRows } from '../../RowGroup.js';
import { Sheet } from '../../Sheet.js';

/** Returns the largest variant in which no word breaks on a small phone at the largest text. */
function chooseVariant(text) {
  const { textWidthEm, wordWidthEm } = measureText(text);
  if (textWidthEm <= 4.5) return 'result';
  return wordWidthEm <= 6.5 && textWidthEm <= 20 ? 'readout' : 'heading';
}

/** Shows `cell` of `row` large, with the headings that lead to it. */
export function CellSheet({ page, row, cell, onClose }) {
  const { colors } = useTheme();
  const { columnHeadings, rowHeadings } = getCellHeadings(page, row, cell);
  const value = joinSpans(cell.content);

  return (
    <Sheet title={page.title ?? 'Table'} onClose={onClose}>
      <View accessible style={[styles.value, { backgroundColor: colors.primarySurface }]}>
        {columnHeadings.map((heading, index) => (
          <AppText
            key={index}
            variant={index === columnHeadings.length - 1 ? 'subheading' : 'body'}
            style={styles.text}
          >
            {heading}
          </AppText>
        ))}
        <AppText variant={chooseVariant(value)} color="primary" style={styles.text}>
          {value}
        </AppText>
      </View>
      <SheetRows>
        {rowHeadings.map(({ name, text }, index) => (
          <ListRow
            key={index}
            accessible
            title={name || 'Row'}
            titleColor="textSecondary"
            value={text}
            valueColor="text"
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  value: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
  text: { textAlign: 'center' },
});
