import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout.js';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/typography.js';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { useTheme } from '../context/ThemeProvider.js';

/** The themed text input shared by TextField and SearchField. */
export function InputBox({ leading, trailing, hasError, onBlur, multiline, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const scale = useContext(TextScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const colorStyle = {
    backgroundColor: colors.surfaceRaised,
    borderColor: hasError ? colors.warning : validBorderColor,
  };
  const textStyle = {
    color: colors.text,
    fontSize: Math.round(TEXT_VARIANTS.body.fontSize * scale),
    minHeight: (multiline ? 2 : 1) * TOUCH_TARGET_SIZE * scale,
  };

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.box, colorStyle]}>
      {leading}
      <TextInput
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale / scale}
        multiline={multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, multiline && styles.multiline, textStyle]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingRight: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
