import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';
import { AppText } from './AppText.js';

export function LoadingView({ message }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  message: { textAlign: 'center' },
});
