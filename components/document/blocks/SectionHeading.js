import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { AppText } from '../../AppText.js';
import { ExpandChevron } from '../../ExpandChevron.js';
import { Touchable } from '../../Touchable.js';

export function SectionHeading({ block, isExpanded, onToggle }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={[styles.heading, { backgroundColor: colors.surfaceRaised }]}
    >
      <AppText weight="medium" style={styles.title}>
        {block.title}
      </AppText>
      <ExpandChevron isExpanded={isExpanded} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: 6,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  title: { flex: 1 },
});
