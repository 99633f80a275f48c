import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createAirlineServer } from '../../services/airlineServer/createAirlineServer.js';
import {
  createFirebaseClient,
  initializeFirebaseClient,
} from '../../services/airlineServer/createFirebaseClient.js';
import { connectToEmulators, fetchServerConfigOverHttp } from '../emulators/emulatorClient.js';
import { getEmulatorHost } from '../emulators/getEmulatorHost.js';

// Firebase's browser build has no React Native persistence. Each `?device=NAME` has its own login.
const createBrowserClient = (firebaseConfig) =>
  initializeFirebaseClient(firebaseConfig, {
    appName: `preview${window.location.search}`,
    persistence: browserLocalPersistence,
  });

/** The real adapter, connected to the emulators. */
export function createDevAirlineServer(secureStorage) {
  const createClient = Platform.OS === 'web' ? createBrowserClient : createFirebaseClient;
  return createAirlineServer({
    fetchServerConfig: fetchServerConfigOverHttp,
    createFirebaseClient: (firebaseConfig, appName) =>
      connectToEmulators(
        createClient(firebaseConfig, { appName, secureStorage }),
        getEmulatorHost(),
      ),
  });
}
