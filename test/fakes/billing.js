export const FAKE_PURCHASE = { transactionId: '1000', signedTransaction: 'signed-1000' };

export function createFakeBilling() {
  const listeners = new Set();

  function assertReachable() {
    if (!billing.isReachable) throw new Error('The App Store is unreachable');
  }

  const billing = {
    isAvailable: true,
    isReachable: true,
    product: { displayPrice: '€9.99' },
    // The results of the App Store's payment and sign-in prompts.
    purchaseStatus: 'purchased',
    syncStatus: 'synced',
    // The purchase known to this device, and one that only syncPurchases brings to it.
    latestPurchase: null,
    restorablePurchase: null,
    finishedTransactionIds: new Set(),
    listeners,

    async getProduct() {
      assertReachable();
      return billing.product;
    },

    async purchaseProduct() {
      assertReachable();
      if (billing.purchaseStatus !== 'purchased') return { status: billing.purchaseStatus };
      billing.latestPurchase = FAKE_PURCHASE;
      return { status: 'purchased', purchase: FAKE_PURCHASE };
    },

    getLatestPurchase: async () => billing.latestPurchase,

    async syncPurchases() {
      assertReachable();
      if (billing.syncStatus === 'synced') billing.latestPurchase ??= billing.restorablePurchase;
      return { status: billing.syncStatus };
    },

    async finishPurchase(transactionId) {
      billing.finishedTransactionIds.add(transactionId);
    },

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Simulates an approval or a refund outside the app. */
    emitPurchase(purchase) {
      billing.latestPurchase = purchase;
      listeners.forEach((listener) => listener());
    },
  };
  return billing;
}
