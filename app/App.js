import Ionicons from '@expo/vector-icons/Ionicons';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { TextScale } from '../components/TextScale.js';
import { ServicesProvider } from '../context/ServicesProvider.js';
import { ThemeProvider } from '../context/ThemeProvider.js';
import { AppShell } from './shell/AppShell.js';
import { useAppStore } from './shell/useAppStore.js';

const FONTS = { Rubik_400Regular, Rubik_500Medium, Rubik_600SemiBold, ...Ionicons.font };

export function App({ services }) {
  const { store, reloadStore } = useAppStore(services);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <Provider store={store}>
            <ThemeProvider>
              <TextScale>
                <AppShell onReloadStore={reloadStore} />
              </TextScale>
            </ThemeProvider>
          </Provider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
