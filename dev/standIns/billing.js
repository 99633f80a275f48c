import { createFakeBilling } from '../../test/fakes/billing.js';

const PURCHASE_KEY = 'billingStandIn.purchase';

/** Sells without payment. The purchase survives a restart, as it does in the App Store. */
export function createDevBilling(secureStorage) {
  return {
    ...createFakeBilling(),

    async purchaseProduct(productId) {
      const signedDate = Date.now();
      const transactionId = String(signedDate);
      const signedTransaction = JSON.stringify({
        environment: 'Sandbox',
        originalTransactionId: transactionId,
        productId,
        signedDate,
      });
      const purchase = { transactionId, signedTransaction };
      await secureStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
      return { status: 'purchased', purchase };
    },

    getLatestPurchase: async () => JSON.parse(await secureStorage.getItem(PURCHASE_KEY)),
  };
}
