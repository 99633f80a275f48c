import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { AppText } from '../AppText.js';
import { Divider } from '../Divider.js';

export function EndMarker({ label, color }) {
  return (
    <View style={styles.marker}>
      <Divider style={styles.line} />
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      <Divider style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  line: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
