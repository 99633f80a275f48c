import { HOLDOVER_PRODUCT_ID } from '../../domain/entitlement/holdoverProduct.js';
import { runWithTimeout } from '../../domain/server/runWithTimeout.js';
import { saveEntitlement } from './cacheThunks.js';
import { offerChanged, purchaseStatusChanged, selectPurchaseStatus } from './entitlementSlice.js';

/** Maps the status of a sync that found no purchase to the purchase status. */
const STATUS_WITHOUT_PURCHASE = { synced: 'notFound', cancelled: 'idle', failed: 'restoreFailed' };

export const loadOffer =
  () =>
  async (dispatch, _getState, { billing }) => {
    dispatch(offerChanged({ status: 'loading' }));
    try {
      const product = await runWithTimeout(() => billing.getProduct(HOLDOVER_PRODUCT_ID));
      dispatch(offerChanged({ status: product ? 'available' : 'unavailable', ...product }));
    } catch {
      dispatch(offerChanged({ status: 'unreachable' }));
    }
  };

const verifyPurchase =
  ({ transactionId, signedTransaction }) =>
  async (dispatch, _getState, { billing, entitlementServer }) => {
    dispatch(purchaseStatusChanged('verifying'));
    try {
      const { id, status } = await entitlementServer.verifyPurchase({ signedTransaction });
      if (status !== 'rejected') {
        await dispatch(saveEntitlement('purchase', status === 'active' ? { id } : null));
        await billing.finishPurchase(transactionId);
      }
      dispatch(purchaseStatusChanged(status));
    } catch {
      dispatch(purchaseStatusChanged('unverified'));
    }
  };

/** Completes an unverified purchase and detects a refund. Resolves to false without a purchase. */
export const verifyLatestPurchase =
  () =>
  async (dispatch, _getState, { billing }) => {
    const purchase = await billing.getLatestPurchase(HOLDOVER_PRODUCT_ID);
    if (purchase) await dispatch(verifyPurchase(purchase));
    return Boolean(purchase);
  };

export const purchaseHoldover =
  () =>
  async (dispatch, _getState, { billing }) => {
    dispatch(purchaseStatusChanged('purchasing'));
    try {
      const { status, purchase } = await billing.purchaseProduct(HOLDOVER_PRODUCT_ID);
      if (status === 'purchased') await dispatch(verifyPurchase(purchase));
      else dispatch(purchaseStatusChanged(status));
    } catch {
      dispatch(purchaseStatusChanged('failed'));
    }
  };

/** Resolves to the resulting purchase status. */
export const restorePurchase =
  () =>
  async (dispatch, getState, { billing }) => {
    dispatch(purchaseStatusChanged('restoring'));
    // A purchase that the device already holds can be verified after a failed sync too.
    const { status } = await billing.syncPurchases().catch(() => ({ status: 'failed' }));
    const hasPurchase = await dispatch(verifyLatestPurchase());
    if (!hasPurchase) dispatch(purchaseStatusChanged(STATUS_WITHOUT_PURCHASE[status]));
    return selectPurchaseStatus(getState());
  };
