import { parseEntitlementReply } from '../domain/entitlement/entitlement.js';
import { SERVER_TIMEOUT_MS } from '../domain/server/runWithTimeout.js';
import { getPublisherFunction } from './publisherFunctions.js';

/**
 * Each method resolves to `{ id, status }`: "active", "revoked" or "none".
 * Without `projectId`, `isAvailable` is false and no method may be called.
 * Calls wait for the optional promise `launchDelay`.
 */
export function createEntitlementServer({ projectId, launchDelay, timeoutMs = SERVER_TIMEOUT_MS }) {
  async function callFunction(functionName, parameters) {
    await launchDelay;
    const callable = getPublisherFunction(projectId, functionName, timeoutMs);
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
        // The SDK reports any HTTP 403 as permission-denied, also that of a hotel's network.
        if (error.details?.status === 'rejected') return { status: 'rejected' };
        throw error;
      }
    },

    /** `credentials` is the airline's `{ projectId, airlineId, idToken }`. */
    getAirlineEntitlement: (credentials) => callFunction('getAirlineEntitlement', credentials),
  };
}
