import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './app/App.js';
import { createServices } from './services/createServices.js';

SplashScreen.preventAutoHideAsync();

const services = createServices();

registerRootComponent(() => <App services={services} />);
