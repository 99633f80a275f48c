import { createServices } from '../services/createServices.js';
import { createDevAirlineServer } from './standIns/airlineServer.js';
import { createDevBilling } from './standIns/billing.js';
import { createDevEntitlementServer } from './standIns/entitlementServer.js';

export function createDeviceServices() {
  const services = createServices();
  return {
    ...services,
    airlineServer: createDevAirlineServer(services.secureStorage),
    billing: createDevBilling(services.secureStorage),
    entitlementServer: createDevEntitlementServer(),
  };
}
