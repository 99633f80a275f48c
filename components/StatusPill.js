import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors.js';
import { RADIUS, SPACING } from '../constants/layout.js';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { useTheme } from '../context/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

// A pill shares its row with a title.
const MAX_TEXT_SCALE = 1.6;

export function StatusPill({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { color, surface } = TONES[tone];
  const scale = useContext(TextScaleContext);
  return (
    <View style={[styles.pill, { backgroundColor: colors[surface] }, style]}>
      {icon && <Icon name={icon} size={16 * scale} color={color} />}
      <AppText
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={Math.max(1, MAX_TEXT_SCALE / scale)}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});
