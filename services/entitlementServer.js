import { initializeApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { parseEntitlementReply } from '../domain/entitlement/entitlement.js';
import { SERVER_TIMEOUT_MS } from '../domain/server/runWithTimeout.js';

/** The publisher's project is a Firebase app of its own, which no airline address can replace. */
export const getPublisherFunctions = (projectId) =>
  getFunctions(initializeApp({ projectId }, 'publisher'));

/**
 * Each method resolves to `{ id, status }`: "active", "revoked" or "none".
 * Without `projectId`, `isAvailable` is false and no method may be called.
 */
export function createEntitlementServer({ projectId, timeoutMs = SERVER_TIMEOUT_MS }) {
  async function callFunction(functionName, parameters) {
    const options = { timeout: timeoutMs };
    const callable = httpsCallable(getPublisherFunctions(projectId), functionName, options);
    const { data } = await callable(parameters);
    return parseEntitlementReply(data);
  }

  return {
    isAvailable: Boolean(projectId),

    /** Resolves to the status "rejected" for a transaction that fails verification. */
    async verifyPurchase({ signedTransaction }) {
      try {
        return await callFunction('verifyPurchase', { signedTransaction });
      } catch (error) {
        if (error.code === 'functions/permission-denied') return { status: 'rejected' };
        throw error;
      }
    },

    /** `credentials` is the airline's `{ projectId, airlineId, idToken }`. */
    getAirlineEntitlement: (credentials) => callFunction('getAirlineEntitlement', credentials),
  };
}
