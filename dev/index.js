import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { App } from '../app/App.js';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { createDeviceServices } from './createDeviceServices.js';

SplashScreen.preventAutoHideAsync();

// With inline requires, the browser never evaluates the device's native modules.
const services = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();

registerRootComponent(() => <App services={services} />);
