import { HOLDOVER_PRODUCT_ID } from '../../domain/entitlement/entitlement.js';
import { FailureError, rethrowAs } from '../../domain/failure.js';
import { runWithTimeout } from '../../domain/server/runWithTimeout.js';
import { requestsCleared, selectIsPending, selectRequest } from '../requests/requestsSlice.js';
import { runRequest } from '../requests/runRequest.js';
import { saveEntitlement } from './entitlementCache.js';
import { selectEntitlements } from './entitlementSlice.js';

const PRODUCT_KEY = 'entitlement/product';
const PURCHASE_KEY = 'entitlement/purchase';
const DISMISSIBLE_PURCHASE_STATUSES = ['cancelled', 'failed', 'notFound', 'restoreFailed'];

/** Maps the status of a sync that found no purchase to the purchase status. */
const STATUS_WITHOUT_PURCHASE = { synced: 'notFound', cancelled: 'idle', failed: 'restoreFailed' };

/** The `result` is `{ displayPrice }`, or null on a device that cannot make purchases. */
export const selectProductRequest = (state) => selectRequest(state, PRODUCT_KEY);

export const selectIsPurchaseBusy = (state) => selectIsPending(state, PURCHASE_KEY);

/**
 * Returns "idle"; the step "purchasing", "restoring" or "verifying"; the result "active", "pending",
 * "cancelled", "rejected", "revoked", "notFound" or "restoreFailed"; or the failure "failed" or
 * "unverified".
 */
export function selectPurchaseStatus(state) {
  const { progress, result, failure } = selectRequest(state, PURCHASE_KEY);
  return progress ?? result ?? failure?.code ?? 'idle';
}

export const loadProduct =
  () =>
  (dispatch, _getState, { billing }) =>
    dispatch(
      runRequest(PRODUCT_KEY, () => runWithTimeout(() => billing.getProduct(HOLDOVER_PRODUCT_ID))),
    );

const verifyPurchase =
  ({ transactionId, signedTransaction }, reportProgress) =>
  async (dispatch, _getState, { billing, entitlementServer }) => {
    reportProgress('verifying');
    try {
      const { id, status } = await entitlementServer.verifyPurchase({ signedTransaction });
      if (status !== 'rejected') {
        await dispatch(saveEntitlement('purchase', status === 'active' ? { id } : null));
        await billing.finishPurchase(transactionId);
      }
      return status;
    } catch (error) {
      throw new FailureError('unverified', { cause: error });
    }
  };

/** Completes an unverified purchase and detects a refund. */
export const verifyLatestPurchase =
  () =>
  async (dispatch, _getState, { billing }) => {
    const purchase = await billing.getLatestPurchase(HOLDOVER_PRODUCT_ID);
    if (!purchase) return;
    await dispatch(
      runRequest(PURCHASE_KEY, ({ reportProgress }) =>
        dispatch(verifyPurchase(purchase, reportProgress)),
      ),
    );
  };

export const purchaseHoldover =
  () =>
  (dispatch, _getState, { billing }) => {
    async function payAndVerify({ reportProgress }) {
      reportProgress('purchasing');
      const { status, purchase } = await billing
        .purchaseProduct(HOLDOVER_PRODUCT_ID)
        .catch(rethrowAs('failed'));
      return status === 'purchased' ? dispatch(verifyPurchase(purchase, reportProgress)) : status;
    }

    return dispatch(runRequest(PURCHASE_KEY, payAndVerify));
  };

/** Resolves to the resulting purchase status, or to "owned" when a failure leaves it in effect. */
export const restorePurchase =
  () =>
  async (dispatch, getState, { billing, logger }) => {
    async function syncAndVerify({ reportProgress }) {
      reportProgress('restoring');
      // A purchase that the device already holds can be verified after a failed sync too.
      const { status } = await billing.syncPurchases().catch((error) => {
        logger.logError('entitlement/syncPurchases', error);
        return { status: 'failed' };
      });
      const purchase = await billing.getLatestPurchase(HOLDOVER_PRODUCT_ID);
      return purchase
        ? dispatch(verifyPurchase(purchase, reportProgress))
        : STATUS_WITHOUT_PURCHASE[status];
    }

    await dispatch(runRequest(PURCHASE_KEY, syncAndVerify));
    const status = selectPurchaseStatus(getState());
    return status !== 'active' && selectEntitlements(getState()).purchase ? 'owned' : status;
  };

export const dismissPurchaseResult = () => (dispatch, getState) => {
  if (DISMISSIBLE_PURCHASE_STATUSES.includes(selectPurchaseStatus(getState()))) {
    dispatch(requestsCleared(PURCHASE_KEY));
  }
};
