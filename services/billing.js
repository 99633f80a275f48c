import { requireOptionalNativeModule } from 'expo';

/**
 * In-app purchases through StoreKit. A purchase is `{ transactionId, signedTransaction }`.
 * Android has no billing module: `isAvailable` is false and no method may be called.
 */
export function createBilling() {
  const storeBilling = requireOptionalNativeModule('StoreBilling');

  return {
    isAvailable: storeBilling !== null,

    /** Resolves to `{ displayPrice }`, or null when the device does not allow payments. */
    getProduct: (productId) => storeBilling.getProduct(productId),

    /** Resolves to `{ status, purchase? }`: "purchased", "pending", "cancelled" or "failed". */
    purchaseProduct: (productId) => storeBilling.purchaseProduct(productId),

    /** Resolves to the newest purchase, also a refunded one, or null. Shows no prompt. */
    getLatestPurchase: (productId) => storeBilling.getLatestPurchase(productId),

    /** Prompts for the Apple Account. Resolves to `{ status }`: "synced" or "cancelled". */
    syncPurchases: () => storeBilling.syncPurchases(),

    finishPurchase: (transactionId) => storeBilling.finishPurchase(transactionId),

    /** Calls `listener` after an approval, a refund or a purchase on another device. */
    subscribeToPurchases(listener) {
      const subscription = storeBilling.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
