import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { Card } from './Card.js';
import { Divider } from './Divider.js';
import { SectionLabel } from './SectionLabel.js';

function separateRows(children) {
  return Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}

/** A card of rows with dividers and an optional label above it. */
export function RowGroup({ label, children }) {
  return (
    <View style={styles.group}>
      {label && <SectionLabel>{label}</SectionLabel>}
      <Card isPadded={false}>{separateRows(children)}</Card>
    </View>
  );
}

/** Rows with dividers that reach both edges of a Sheet. */
export function SheetRows({ children }) {
  return <View style={styles.sheetRows}>{separateRows(children)}</View>;
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  sheetRows: { marginHorizontal: -SPACING.lg },
});
