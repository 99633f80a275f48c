import { isSameAirline } from '../../domain/entitlement/isSameAirline.js';
import { selectAccount } from '../server/serverSlice.js';
import { saveEntitlement } from './cacheThunks.js';
import { licenceStatusChanged, selectEntitlements } from './entitlementSlice.js';

/** Resolves to the server's reply, or to the status "signInRequired" or "failed". */
async function fetchLicence({ projectId, airlineId }, { airlineServer, entitlementServer }) {
  try {
    const idToken = await airlineServer.getIdToken();
    if (!idToken) return { status: 'signInRequired' };
    return await entitlementServer.getAirlineEntitlement({ projectId, airlineId, idToken });
  } catch ({ code }) {
    return { status: code === 'signInRequired' ? code : 'failed' };
  }
}

/** Deletes the cached licence of any other airline, then asks for that of the signed-in one. */
export const refreshLicence = () => async (dispatch, getState, services) => {
  const account = selectAccount(getState());
  const cachedLicence = selectEntitlements(getState()).airline;
  const canCheck = Boolean(account?.airlineId) && services.entitlementServer.isAvailable;

  dispatch(licenceStatusChanged(canCheck ? 'checking' : 'idle'));
  if (cachedLicence && !isSameAirline(cachedLicence, account)) {
    await dispatch(saveEntitlement('airline', null));
  }
  if (!canCheck) return;

  const { id, status } = await fetchLicence(account, services);
  // The account can change while the request is pending.
  if (!isSameAirline(account, selectAccount(getState()))) return;

  dispatch(licenceStatusChanged(status));
  if (status === 'active') {
    const { projectId, airlineId } = account;
    await dispatch(saveEntitlement('airline', { id, projectId, airlineId }));
  } else if (status === 'revoked' || status === 'none') {
    await dispatch(saveEntitlement('airline', null));
  }
};
