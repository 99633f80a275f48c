import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { DoesNotApplyButton } from '../checklist/DoesNotApplyButton.js';
import { HighlightedText } from '../HighlightedText.js';

export function ConditionHeading({ document, block }) {
  return (
    <View style={styles.row}>
      <View style={styles.condition}>
        <AppText aria-hidden>
          <Icon name="square" size={10} color="text" />
        </AppText>
        <AppText weight="medium" style={styles.text}>
          <HighlightedText text={block.text} />
        </AppText>
      </View>
      {document.tab === 'CKL' && <DoesNotApplyButton section={document} condition={block} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  condition: { maxWidth: '100%', flexDirection: 'row', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
