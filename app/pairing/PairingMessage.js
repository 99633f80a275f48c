import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconTile } from '../../components/IconTile.js';
import { SPACING } from '../../constants/layout.js';

/** A centred message inside a sheet, below an `icon` or below `children`. */
export function PairingMessage({ icon, tone, title, message, children }) {
  return (
    <View aria-live="polite" style={styles.container}>
      {icon && <IconTile icon={icon} tone={tone} size={56} />}
      {children}
      <View style={styles.texts}>
        <AppText variant="subheading" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
  texts: { width: '100%', maxWidth: 400, gap: SPACING.xs },
  text: { textAlign: 'center' },
});
