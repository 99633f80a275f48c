import { createFunctions } from '../../functions/createFunctions.js';

// The billing stand-in sends its transactions as unsigned JSON.
const purchaseVerifier = { verifyTransaction: async (json) => JSON.parse(json) };

export const { getAirlineEntitlement, getPackageDownloadUrl, verifyPurchase } = createFunctions({
  purchaseVerifier,
});
