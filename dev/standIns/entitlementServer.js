import { connectFunctionsEmulator } from 'firebase/functions';
import { createEntitlementServer } from '../../services/entitlementServer.js';
import { getPublisherFunctions } from '../../services/publisherFunctions.js';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulators/emulatorConfig.js';
import { getEmulatorHost } from '../emulators/getEmulatorHost.js';

export function createDevEntitlementServer() {
  const functions = getPublisherFunctions(EMULATOR_PROJECT_ID);
  connectFunctionsEmulator(functions, getEmulatorHost(), EMULATOR_PORTS.functions);
  return createEntitlementServer({ projectId: EMULATOR_PROJECT_ID });
}
