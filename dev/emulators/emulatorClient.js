import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { fetchServerConfig } from '../../services/airlineServer/fetchServerConfig.js';
import { EMULATOR_PORTS } from './emulatorConfig.js';

/** The local file host has no certificate. */
export const fetchServerConfigOverHttp = (serverUrl, signal) =>
  fetchServerConfig(serverUrl.replace(/^https:/, 'http:'), signal);

export function connectToEmulators(client, host) {
  const authOrigin = `http://${host}:${EMULATOR_PORTS.auth}`;
  connectAuthEmulator(client.auth, authOrigin, { disableWarnings: true });
  client.tokenOrigin = `${authOrigin}/securetoken.googleapis.com`;
  connectFirestoreEmulator(client.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, EMULATOR_PORTS.functions);
  return client;
}
