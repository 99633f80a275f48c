import { registerRootComponent } from 'expo';
import { App } from './app/App.js';
import { createServices } from './services/createServices.js';

const services = createServices();

registerRootComponent(() => <App services={services} />);
