import { FailureError } from '../../domain/failure.js';
import { runWithTimeout, SERVER_TIMEOUT_MS } from '../../domain/server/runWithTimeout.js';
import { createSession } from './createSession.js';
import { downloadFile } from './downloadFile.js';
import { rethrowFirebaseError } from './serverErrors.js';

/**
 * The airline's Firebase project. Every network call has a timeout and fails with a FailureError.
 * `createFirebaseClient(firebaseConfig, appName)` may return a promise.
 */
export function createAirlineServer({
  fetchServerConfig,
  createFirebaseClient,
  timeoutMs = SERVER_TIMEOUT_MS,
}) {
  const session = createSession({ fetchServerConfig, createFirebaseClient });
  const runRequest = (request) => runWithTimeout(request, timeoutMs).catch(rethrowFirebaseError);

  function runMemberRequest(requestName, ...requestArguments) {
    return runRequest(async (signal) => {
      const member = await session.requireMember();
      // A write that starts after its timeout could replace a newer one.
      if (signal.aborted) throw new FailureError('unreachable');
      return member.client.memberRequests[requestName](member, ...requestArguments);
    });
  }

  return {
    /** Takes the stored `{ firebaseConfig, userId }` or null. Calls that need a login wait for it. */
    restoreSession: session.restore,

    /** Takes `{ serverUrl, email, password }` and resolves to `{ account, firebaseConfig }`. */
    signIn: (credentials) => runRequest((signal) => session.signIn(credentials, signal)),
    signOut: session.signOut,

    /** Takes `{ serverUrl, email }`. */
    sendPasswordReset: (recipient) =>
      runRequest((signal) => session.sendPasswordReset(recipient, signal)),

    /** Resolves to null without a valid login. */
    getIdToken: () => runRequest(session.getIdToken),

    /** Renews the ID token and resolves to its `airlineId` claim, or null. */
    refreshAirlineId: () => runRequest(session.refreshAirlineId),

    /** Resolves to the airline's `packages` documents, which are not validated. */
    listPackages: () => runMemberRequest('listPackages'),

    async downloadPackage({ id, sizeBytes }, { onProgress, signal }) {
      const url = await runMemberRequest('getPackageDownloadUrl', id);
      return downloadFile(url, { sizeBytes, timeoutMs, onProgress, signal });
    },

    /** Resolves to the user's own records and the airline's published ones. */
    listVersionRecords: () => runMemberRequest('listVersionRecords'),

    /**
     * In one transaction, calls `resolveWrite({ document, deletedAt })` with the state of a record
     * and writes the `fields` or the `deletedAt` of its result. Resolves to that result.
     */
    changeVersionRecord: (id, ownerId, resolveWrite) =>
      runMemberRequest('changeVersionRecord', id, ownerId, resolveWrite),

    /** Takes `{ deviceId, deviceName, appVersion, packages }`. */
    saveDeviceReport: (report) => runMemberRequest('saveDeviceReport', report),
  };
}
