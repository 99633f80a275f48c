import { writeCachedEntitlement } from '../../store/entitlement/entitlementCache.js';

/** Unlocks HOT before the app launches, as after a verified purchase. */
export const seedEntitlement = ({ secureStorage }) =>
  writeCachedEntitlement(secureStorage, 'purchase', { id: 'purchase:Sandbox:1000' });
