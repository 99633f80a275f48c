import { StyleSheet, View } from 'react-native';
import { TONES } from '../../../constants/colors.js';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { InlineContent } from '../InlineContent.js';

const CALLOUTS = {
  warning: { label: 'Warning', ...TONES.warning },
  caution: { label: 'Caution', ...TONES.caution },
  note: { label: 'Note', ...TONES.neutral },
};

export function CalloutBlock({ block }) {
  const { colors } = useTheme();
  const { label, icon, color, surface } = CALLOUTS[block.type];

  return (
    <View style={[styles.callout, { backgroundColor: colors[surface] }]}>
      <View style={styles.heading}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
      <InlineContent content={block.content} />
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    gap: SPACING.xs,
    marginVertical: 6,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
