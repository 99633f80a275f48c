import { initializeApp } from 'firebase/app';
// eslint-disable-next-line import/named -- only the package's React Native entry exports it.
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
// Firestore Lite has no cache and no write queue, so an offline read rejects instead of resolving
// empty, and a failed write is never sent later.
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

/** Identifies a configuration. Firebase stores the tokens under a key that contains this name. */
export const getAppName = ({ projectId, appId, apiKey }) => `${projectId}.${appId}.${apiKey}`;

export function initializeFirebaseClient(firebaseConfig, { appName, persistence }) {
  const app = initializeApp(firebaseConfig, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

export function createFirebaseClient(firebaseConfig, secureStorage) {
  return initializeFirebaseClient(firebaseConfig, {
    appName: getAppName(firebaseConfig),
    persistence: getReactNativePersistence(secureStorage),
  });
}
