import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/typography.js';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { useTheme } from '../context/ThemeProvider.js';

/** Themed text. `variant` is a key of TEXT_VARIANTS and `color` is a theme color name. */
export function AppText({
  variant = 'body',
  weight,
  color,
  maxFontSizeMultiplier,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const scale = useContext(TextScaleContext);
  const { fontSize, lineHeight, weight: defaultWeight, maxScale } = TEXT_VARIANTS[variant];
  const isLabel = variant === 'label';
  const textStyle = {
    color: colors[color ?? (isLabel ? 'textSecondary' : 'text')],
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  };

  return (
    <Text
      // Text, unlike View, does not map aria-live to its native prop.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? Math.max(1, maxScale / scale)}
      style={[styles.text, isLabel && styles.label, textStyle, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  label: { letterSpacing: 0.6, textTransform: 'uppercase' },
});
