import { PURCHASE_MESSAGES } from './purchaseMessages.js';

export const ENTITLEMENT_NOTICES = {
  restoreFinished: ({ status }) => ({
    message: status === 'active' ? 'Purchase restored' : PURCHASE_MESSAGES[status].title,
  }),
};
