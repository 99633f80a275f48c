// The only way from the adapter to the Firebase SDK, so that the SDK loads with this module.
import { deleteApp, initializeApp } from 'firebase/app';
import {
  // eslint-disable-next-line import/named -- only the package's React Native entry exports it.
  getReactNativePersistence,
  initializeAuth,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
// Firestore Lite has no cache and no write queue, so an offline read rejects instead of resolving
// empty, and a failed write is never sent later.
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import * as memberRequests from './memberRequests.js';
import { protectStoredLogin } from './storedLogin.js';

export function initializeFirebaseClient(firebaseConfig, { appName, persistence }) {
  const app = initializeApp(firebaseConfig, appName);
  const auth = initializeAuth(app, { persistence });
  return {
    auth,
    firestore: getFirestore(app),
    functions: getFunctions(app),
    tokenOrigin: 'https://securetoken.googleapis.com',
    memberRequests,
    signIn: (email, password) => signInWithEmailAndPassword(auth, email, password),
    signOut: () => signOut(auth),
    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email),
    close: () => deleteApp(app),
    async getUser() {
      await auth.authStateReady();
      return auth.currentUser;
    },
  };
}

/** A client whose tokens are in `secureStorage`, under a key that contains `appName`. */
export function createFirebaseClient(firebaseConfig, { appName, secureStorage }) {
  const storedLogin = protectStoredLogin(secureStorage);
  const client = initializeFirebaseClient(firebaseConfig, {
    appName,
    persistence: getReactNativePersistence(storedLogin.storage),
  });
  const startUp = client.auth.authStateReady().then(storedLogin.endStartUp);

  return Object.assign(client, {
    signOut: () => startUp.then(() => signOut(client.auth)),
    async getUser() {
      await startUp;
      const tokenUrl = `${client.tokenOrigin}/v1/token?key=${encodeURIComponent(firebaseConfig.apiKey)}`;
      if (!client.auth.currentUser) await storedLogin.assertLoginEnded(tokenUrl);
      return client.auth.currentUser;
    },
  });
}
