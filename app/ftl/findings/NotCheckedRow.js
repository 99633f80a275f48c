import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Divider } from '../../../components/Divider.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { formatTopics } from './findingTexts.js';
import { NotCheckedSheet } from './NotCheckedSheet.js';

/** Names the rules that lack data, and opens what to add. `evaluation` is that of the shown duty, if any. */
export function NotCheckedRow({ notChecked, evaluation }) {
  const sheet = useSheet();

  return (
    <>
      {notChecked.length > 0 && (
        <>
          <Divider />
          <Touchable accessibilityHint="Shows what to add" onPress={sheet.open} style={styles.row}>
            <Icon name="help-circle-outline" />
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {`Not checked: ${formatTopics(notChecked)}`}
            </AppText>
            <Icon name="chevron-forward" />
          </Touchable>
        </>
      )}
      {sheet.isOpen && (
        <NotCheckedSheet notChecked={notChecked} evaluation={evaluation} onClose={sheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
