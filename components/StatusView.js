import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { useIsTablet } from '../hooks/useIsTablet.js';
import { AppText } from './AppText.js';
import { IconTile } from './IconTile.js';
import { TextScale } from './TextScale.js';

/** An empty, error or refused state. `children` are the buttons of the next action. */
export function StatusView({ icon, tone, title, message, children }) {
  const columnStyle = [styles.column, useIsTablet() && styles.tabletColumn];

  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <TextScale span="full">
        <IconTile icon={icon} tone={tone} size={72} />
        <View style={columnStyle}>
          <AppText role="heading" variant="heading" style={styles.text}>
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {message}
          </AppText>
        </View>
        {children && <View style={columnStyle}>{children}</View>}
      </TextScale>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  column: { width: '100%', maxWidth: 340, gap: SPACING.sm },
  tabletColumn: { maxWidth: 440 },
  text: { textAlign: 'center' },
});
