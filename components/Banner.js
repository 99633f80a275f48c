import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors.js';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';
import { useRestartTapGuard } from '../hooks/useTapGuard.js';
import { AppText } from './AppText.js';
import { FirstLineIcon } from './FirstLineIcon.js';
import { Touchable } from './Touchable.js';

/** A message within a screen. `actions` is `[{ label, onPress }]`. */
export function Banner({
  tone = 'caution',
  icon = TONES[tone].icon,
  title,
  message,
  actions = [],
  style,
}) {
  const { colors } = useTheme();
  const { color, surface } = TONES[tone];
  const restartTapGuard = useRestartTapGuard();

  // An action usually removes the banner, and other content takes its position.
  function runAction(onPress) {
    restartTapGuard();
    onPress();
  }

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[surface] }, style]}>
      <FirstLineIcon name={icon} color={color} />
      <View style={styles.content}>
        {title && (
          <AppText weight="medium" color={tone === 'neutral' ? 'text' : color}>
            {title}
          </AppText>
        )}
        {message && <AppText variant="caption">{message}</AppText>}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={() => runAction(onPress)} style={styles.action}>
                <AppText weight="medium" color="primary">
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.md,
  },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
});
