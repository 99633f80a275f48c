import { appLaunched } from '../lifecycleActions.js';
import { readCachedEntitlements } from './entitlementCache.js';
import { entitlementCacheLoaded } from './entitlementSlice.js';

export function addEntitlementListeners(startListening) {
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { dispatch, extra }) {
      dispatch(entitlementCacheLoaded(await readCachedEntitlements(extra.secureStorage)));
    },
  });
}
