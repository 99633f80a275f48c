import { FailureError } from '../../domain/failure.js';

const getAppName = ({ projectId, appId, apiKey }) => `${projectId}.${appId}.${apiKey}`;

async function readAirlineId(user, { forceRefresh = false } = {}) {
  const { claims } = await user.getIdTokenResult(forceRefresh);
  return claims.airlineId ?? null;
}

/** Tracks the signed-in user and that user's Firebase project. */
export function createSession({ fetchServerConfig, createFirebaseClient }) {
  // The values are promises.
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
      clientsByAppName.set(appName, Promise.resolve(createFirebaseClient(firebaseConfig, appName)));
    }
    return clientsByAppName.get(appName);
  }

  /** Resolves to `{ user, client }`, or null without a valid login. */
  async function findLogin() {
    await restoration;
    if (!identity) return null;
    const appName = getAppName(identity.firebaseConfig);
    const clientPromise = getClient(identity.firebaseConfig);
    const client = await clientPromise;
    try {
      // A sign-in that completes after its timeout can replace the user.
      const user = await client.getUser();
      return user && user.uid === identity?.userId ? { user, client } : null;
    } catch (error) {
      // A client reads the stored user only once, so the next call needs a new one.
      if (clientsByAppName.get(appName) === clientPromise) {
        clientsByAppName.delete(appName);
        await client.close();
      }
      throw error;
    }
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
      const client = await getClient(firebaseConfig);
      const { user } = await client.signIn(email, password);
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
      if (!previousIdentity) return;
      const client = await getClient(previousIdentity.firebaseConfig);
      await client.signOut();
    },

    async sendPasswordReset({ serverUrl, email }, signal) {
      const { firebase: firebaseConfig } = await fetchServerConfig(serverUrl, signal);
      const client = await getClient(firebaseConfig);
      try {
        await client.sendPasswordReset(email);
      } catch (error) {
        // The result must not reveal whether `email` has an account.
        if (error.code !== 'auth/user-not-found') throw error;
      }
    },

    getIdToken: async () => (await findLogin())?.user.getIdToken() ?? null,

    refreshAirlineId: async () =>
      readAirlineId((await requireLogin()).user, { forceRefresh: true }),

    /** Resolves to `{ userId, airlineId, client }`. */
    async requireMember() {
      const { user, client } = await requireLogin();
      const airlineId = await readAirlineId(user);
      if (!airlineId) throw new FailureError('noAirline');
      return { userId: user.uid, airlineId, client };
    },
  };
}
