/** The notice of each restore that leaves HOT unlocked. */
export const UNLOCKED_MESSAGES = {
  active: 'Purchase restored',
  owned: 'Already purchased. Holdover times stay unlocked.',
};

/** The Banner props of each purchase status that leaves HOT locked. */
export const PURCHASE_MESSAGES = {
  pending: {
    tone: 'primary',
    icon: 'time',
    title: 'Waiting for approval',
    message: 'Holdover times unlock as soon as the App Store approves the payment.',
  },
  cancelled: { tone: 'neutral', title: 'Purchase cancelled', message: 'You were not charged.' },
  failed: {
    title: 'The purchase did not go through',
    message: 'Check your connection and payment method, then try again.',
  },
  unverified: {
    title: 'Purchase not confirmed yet',
    message: 'Connect to the internet, or try another network. You will not be charged again.',
  },
  rejected: {
    title: 'Purchase not accepted',
    message: 'The App Store receipt could not be confirmed. Restore the purchase to get a new one.',
  },
  revoked: {
    title: 'Purchase refunded or withdrawn',
    message: 'Buy holdover times again, or use your airline’s licence.',
  },
  notFound: {
    tone: 'neutral',
    title: 'No purchase to restore',
    message: 'Check that this device uses the Apple Account you bought it with.',
  },
  restoreFailed: {
    title: 'Could not restore the purchase',
    message: 'Check your connection and try again.',
  },
};

/** The Banner props of each status in which the product request ends without a price. */
export const NO_PRICE_MESSAGES = {
  failed: {
    icon: 'cloud-offline',
    title: 'Cannot reach the App Store',
    message: 'Connect to the internet to see the price.',
  },
  succeeded: {
    tone: 'primary',
    title: 'Purchases are turned off on this device',
    message: 'A company device gets holdover times with the airline’s licence.',
  },
};
