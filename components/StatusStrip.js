import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors.js';
import { SPACING, TAP_GUARD_DURATION_MS, TOUCH_TARGET_SIZE } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';
import { useIsRecent } from '../hooks/useIsRecent.js';
import { useIsLandscapePhone } from '../hooks/useIsTablet.js';
import { useRestartTapGuard } from '../hooks/useTapGuard.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

// Several bars can show during a procedure, and must leave room for it.
const MAX_FONT_SCALE = 1.4;

/** A slim bar above the tab bar. It takes its own space, so it never covers a procedure. */
export function StatusStrip({
  tone = 'primary',
  icon = TONES[tone].icon,
  message,
  actionLabel,
  onPress,
}) {
  const { colors } = useTheme();
  const { color, surface } = TONES[tone];
  const restartTapGuard = useRestartTapGuard();
  const [width, setWidth] = useState(0);
  // Two bars share a row where three rows of them would leave room for one step.
  const flexBasis = useIsLandscapePhone() ? '40%' : '100%';

  // The action usually removes the strip, which uncovers the end of the screen.
  function handlePress() {
    restartTapGuard();
    onPress();
  }

  return (
    <Touchable
      onPress={handlePress}
      tapGuardKey={width}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[
        styles.strip,
        { flexBasis, backgroundColor: colors[surface], borderColor: colors.border },
      ]}
    >
      <Icon name={icon} color={color} />
      <AppText
        aria-live="polite"
        variant="caption"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      <AppText weight="medium" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {actionLabel}
      </AppText>
    </Touchable>
  );
}

/** Briefly takes the taps that were aimed at a topmost strip which has just disappeared. */
export function RemovedStripOverlay() {
  const isRecent = useIsRecent(null, TAP_GUARD_DURATION_MS);
  return isRecent && <View collapsable={false} style={styles.overlay} />;
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
  },
  message: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: -TOUCH_TARGET_SIZE,
    width: '100%',
    height: TOUCH_TARGET_SIZE,
  },
});
