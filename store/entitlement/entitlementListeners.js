import { isAnyOf } from '@reduxjs/toolkit';
import { isPurchaseSupported, isSameAirline } from '../../domain/entitlement/entitlement.js';
import { appClosed, appForegrounded, appLaunched } from '../lifecycleActions.js';
import { selectAccount, signedIn } from '../server/serverSlice.js';
import { loadEntitlements } from './entitlementCache.js';
import { entitlementCacheLoaded, selectIsEntitlementCacheLoaded } from './entitlementSlice.js';
import { refreshLicence } from './licenceThunks.js';
import { selectPurchaseStatus, verifyLatestPurchase } from './purchaseThunks.js';

const isLicenceCheckDue = isAnyOf(entitlementCacheLoaded, appForegrounded, signedIn);

export function addEntitlementListeners(startListening) {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { dispatch }) => dispatch(loadEntitlements()),
  });

  startListening({
    actionCreator: entitlementCacheLoaded,
    async effect(_action, { dispatch, extra, take }) {
      if (!isPurchaseSupported(extra)) return;
      const unsubscribe = extra.billing.subscribeToPurchases(() =>
        dispatch(verifyLatestPurchase()),
      );
      dispatch(verifyLatestPurchase());
      await take(appClosed.match);
      unsubscribe();
    },
  });

  startListening({
    predicate: (action, state) =>
      appForegrounded.match(action) && selectPurchaseStatus(state) === 'unverified',
    effect: (_action, { dispatch }) => dispatch(verifyLatestPurchase()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectIsEntitlementCacheLoaded(state) &&
      (isLicenceCheckDue(action) ||
        !isSameAirline(selectAccount(state), selectAccount(previousState))),
    effect: (_action, { dispatch }) => dispatch(refreshLicence()),
  });
}
