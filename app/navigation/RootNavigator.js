import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { TapGuardLayer } from '../../components/TapGuard.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { selectSettings } from '../../store/settings/settingsSlice.js';
import { WelcomeScreen } from '../onboarding/WelcomeScreen.js';
import { useAppLifecycle } from '../shell/useAppLifecycle.js';
import { useKeepAwakeSetting } from '../shell/useKeepAwakeSetting.js';
import { ScreenStack } from './ScreenStack.js';
import { TabNavigator } from './TabNavigator.js';

export function RootNavigator() {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const hasCompletedOnboarding = useSelector(
    (state) => selectSettings(state).hasCompletedOnboarding,
  );
  useAppLifecycle();
  useKeepAwakeSetting();

  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer
      key={String(hasCompletedOnboarding)}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <TapGuardLayer>
        {hasCompletedOnboarding ? (
          <TabNavigator />
        ) : (
          <ScreenStack homeScreen={WelcomeScreen} bottomInset={insets.bottom} />
        )}
      </TapGuardLayer>
    </NavigationContainer>
  );
}
