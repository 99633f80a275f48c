import { PURCHASE_MESSAGES, UNLOCKED_MESSAGES } from './purchaseMessages.js';

export const ENTITLEMENT_NOTICES = {
  restoreFinished: ({ status }) => ({
    message: UNLOCKED_MESSAGES[status] ?? PURCHASE_MESSAGES[status].title,
  }),
};
