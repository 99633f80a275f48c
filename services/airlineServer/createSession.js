import { sendPasswordResetEmail, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { FailureError } from '../../domain/failure.js';
import { getAppName } from './createFirebaseClient.js';

async function readAirlineId(user, { forceRefresh = false } = {}) {
  const { claims } = await user.getIdTokenResult(forceRefresh);
  return claims.airlineId ?? null;
}

/** Tracks the signed-in user and that user's Firebase project. */
export function createSession({ fetchServerConfig, createFirebaseClient }) {
  const clientsByAppName = new Map();
  // { firebaseConfig, userId }, or null while signed out.
  let identity = null;
  let markRestored;
  const restoration = new Promise((resolve) => {
    markRestored = resolve;
  });

  function setIdentity(newIdentity) {
    identity = newIdentity;
    markRestored();
  }

  function getClient(firebaseConfig) {
    const appName = getAppName(firebaseConfig);
    if (!clientsByAppName.has(appName)) {
      clientsByAppName.set(appName, createFirebaseClient(firebaseConfig));
    }
    return clientsByAppName.get(appName);
  }

  /** Resolves to `{ user, firestore, functions }`, or null without a valid login. */
  async function findLogin() {
    await restoration;
    if (!identity) return null;
    const { auth, firestore, functions } = getClient(identity.firebaseConfig);
    await auth.authStateReady();
    // A sign-in that completes after its timeout can replace `currentUser`.
    const user = auth.currentUser;
    return user && user.uid === identity?.userId ? { user, firestore, functions } : null;
  }

  async function requireLogin() {
    const login = await findLogin();
    if (!login) throw new FailureError('signInRequired');
    return login;
  }

  return {
    restore: setIdentity,

    async signIn({ serverUrl, email, password }, signal) {
      const { airlineName, firebase: firebaseConfig } = await fetchServerConfig(serverUrl, signal);
      const { auth } = getClient(firebaseConfig);
      const { user } = await signInWithEmailAndPassword(auth, email, password);
      const account = {
        userId: user.uid,
        email: user.email,
        airlineId: await readAirlineId(user),
        airlineName,
        projectId: firebaseConfig.projectId,
      };
      if (!signal.aborted) setIdentity({ firebaseConfig, userId: user.uid });
      return { account, firebaseConfig };
    },

    async signOut() {
      const previousIdentity = identity;
      setIdentity(null);
      if (previousIdentity) await signOut(getClient(previousIdentity.firebaseConfig).auth);
    },

    async sendPasswordReset({ serverUrl, email }, signal) {
      const { firebase: firebaseConfig } = await fetchServerConfig(serverUrl, signal);
      try {
        await sendPasswordResetEmail(getClient(firebaseConfig).auth, email);
      } catch (error) {
        // The result must not reveal whether `email` has an account.
        if (error.code !== 'auth/user-not-found') throw error;
      }
    },

    getIdToken: async () => (await findLogin())?.user.getIdToken() ?? null,

    refreshAirlineId: async () =>
      readAirlineId((await requireLogin()).user, { forceRefresh: true }),

    /** Resolves to `{ userId, airlineId, firestore, functions }`. */
    async requireMember() {
      const { user, firestore, functions } = await requireLogin();
      const airlineId = await readAirlineId(user);
      if (!airlineId) throw new FailureError('noAirline');
      return { userId: user.uid, airlineId, firestore, functions };
    },
  };
}
