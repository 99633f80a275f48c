import { createServices } from '../services/createServices.js';

export function createDeviceServices() {
  return createServices();
}
