import { isSameAirline } from '../../domain/entitlement/entitlement.js';
import { FailureError } from '../../domain/failure.js';
import { selectRequest } from '../requests/requestsSlice.js';
import { runRequest } from '../requests/runRequest.js';
import { selectAccount } from '../server/serverSlice.js';
import { saveEntitlement } from './entitlementCache.js';
import { selectEntitlements } from './entitlementSlice.js';

const LICENCE_KEY = 'entitlement/licence';

/** The `result` is "active", "revoked" or "none". */
export const selectLicenceRequest = (state) => selectRequest(state, LICENCE_KEY);

/** Deletes the cached licence of any other airline, then asks for that of the signed-in one. */
export const refreshLicence =
  () =>
  (dispatch, getState, { airlineServer, entitlementServer }) => {
    async function checkLicence({ signal }) {
      const account = selectAccount(getState());
      const cachedLicence = selectEntitlements(getState()).airline;
      if (cachedLicence && !isSameAirline(cachedLicence, account)) {
        await dispatch(saveEntitlement('airline', null));
      }
      if (!account?.airlineId || !entitlementServer.isAvailable) return null;

      const { projectId, airlineId } = account;
      const idToken = await airlineServer.getIdToken();
      if (!idToken) throw new FailureError('signInRequired');
      const { id, status } = await entitlementServer.getAirlineEntitlement({
        projectId,
        airlineId,
        idToken,
      });
      // A change of account starts another run, which aborts this one.
      if (signal.aborted) return null;
      await dispatch(
        saveEntitlement('airline', status === 'active' ? { id, projectId, airlineId } : null),
      );
      return status;
    }

    return dispatch(runRequest(LICENCE_KEY, checkLicence));
  };
