import { useContext } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.js';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { useTheme } from '../context/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const MIN_HEIGHT = 52;
const VARIANTS = {
  primary: { color: 'onPrimary', surface: 'primary' },
  secondary: { color: 'primary', surface: 'surfaceRaised' },
  destructive: { color: 'warning', surface: 'warningSurface' },
  plain: { color: 'primary' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  maxFontScale,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const scale = useContext(TextScaleContext);
  const { color, surface } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      // New words make it another button; a changing number does not.
      tapGuardKey={label.replace(/\d/g, '')}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      isDimmed={Boolean(disabled) && !isBusy}
      style={[
        styles.button,
        { minHeight: MIN_HEIGHT * scale, backgroundColor: colors[surface] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20 * scale} color={color} />}
      <AppText
        weight="medium"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
