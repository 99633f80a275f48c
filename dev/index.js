import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../app/App.js';

// `require` keeps the browser from evaluating native modules.
const services =
  Platform.OS === 'web'
    ? require('./browser/createBrowserServices.js').createBrowserServices()
    : require('./createDeviceServices.js').createDeviceServices();

registerRootComponent(() => <App services={services} />);
