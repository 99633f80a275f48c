import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { StatusPill } from '../../../components/StatusPill.js';
import { TONES } from '../../../constants/colors.js';
import { SPACING } from '../../../constants/layout.js';

/** The first line of a result card. The optional `status` is `{ tone, label }`. */
export function CardHeading({ label, status, children }) {
  return (
    <View style={styles.heading}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      {status && (
        <StatusPill tone={status.tone} icon={TONES[status.tone].icon} label={status.label} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  label: { maxWidth: '100%' },
});
