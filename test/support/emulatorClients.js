import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import {
  connectToEmulators,
  fetchServerConfigOverHttp,
} from '../../dev/emulators/emulatorClient.js';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulators/emulatorConfig.js';
import { createAirlineServer } from '../../services/airlineServer/createAirlineServer.js';
import { initializeFirebaseClient } from '../../services/airlineServer/createFirebaseClient.js';

// The first call to a function starts its runtime, which is slow on a loaded computer.
const EMULATOR_TIMEOUT_MS = 90_000;

afterAll(() => Promise.all(getApps().map(deleteApp)));

export function createEmulatorClient(
  firebaseConfig = { apiKey: 'key', projectId: EMULATOR_PROJECT_ID },
) {
  const options = { appName: randomUUID(), persistence: inMemoryPersistence };
  return connectToEmulators(initializeFirebaseClient(firebaseConfig, options), LOOPBACK_HOST);
}

/** The real adapter on the emulators. `overrides` replace arguments of createAirlineServer. */
export const createEmulatorAirlineServer = (overrides) =>
  createAirlineServer({
    fetchServerConfig: fetchServerConfigOverHttp,
    createFirebaseClient: createEmulatorClient,
    timeoutMs: EMULATOR_TIMEOUT_MS,
    ...overrides,
  });
