import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { isRunnable } from '../../../domain/checklist/documentItems.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { ConditionRow } from '../checklist/ConditionRow.js';
import { HighlightedText } from '../HighlightedText.js';

export function ConditionHeading({ document, block }) {
  if (isRunnable(document)) return <ConditionRow document={document} condition={block} />;

  return (
    <View style={styles.row}>
      <AppText aria-hidden>
        <Icon name="square" size={10} color="text" />
      </AppText>
      <AppText weight="medium" style={styles.text}>
        <HighlightedText text={block.text} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  text: { flexShrink: 1 },
});
