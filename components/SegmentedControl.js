import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const INSET = 3;

/** `options` is `[{ value, label }]`. `label` is the accessibility label of the group. */
export function SegmentedControl({ label, options, value, hasTapGuard, maxFontScale, onChange }) {
  const { colors } = useTheme();
  // Segments are nearly equal, and wrap when the text is enlarged.
  const tolerancePercent = options.length > 2 ? 2 : 1;
  const widthStyle = { minWidth: `${100 / options.length - tolerancePercent}%` };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hasTapGuard={hasTapGuard}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, widthStyle]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                weight="medium"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={maxFontScale}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control + INSET },
  touchTarget: { flexGrow: 1, maxWidth: '100%', padding: INSET },
  segment: {
    minHeight: TOUCH_TARGET_SIZE - 2 * INSET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
