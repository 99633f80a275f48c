import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Appearance, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ErrorBoundary } from '../../components/ErrorBoundary.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { selectLoadFailure } from '../../store/persistence/persistenceSlice.js';
import { selectSettings } from '../../store/settings/settingsSlice.js';
import { RootNavigator } from '../navigation/RootNavigator.js';
import { UnreadableStateScreen } from './UnreadableStateScreen.js';

export function AppShell({ onReloadStore }) {
  const { colors, scheme } = useTheme();
  const themeSetting = useSelector((state) => selectSettings(state).theme);
  const loadFailure = useSelector(selectLoadFailure);

  // Makes the system bars, pickers and permission dialogs follow the app's theme.
  useEffect(() => {
    Appearance.setColorScheme?.(themeSetting === 'system' ? 'unspecified' : themeSetting);
  }, [themeSetting]);

  return (
    <View style={[styles.shell, { backgroundColor: colors.background }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        {loadFailure ? (
          <UnreadableStateScreen failure={loadFailure} onReloadStore={onReloadStore} />
        ) : (
          <RootNavigator />
        )}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
});
