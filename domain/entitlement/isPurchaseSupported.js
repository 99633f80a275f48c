/** A build without an entitlement server could take a payment but never verify it. */
export const isPurchaseSupported = ({ billing, entitlementServer }) =>
  billing.isAvailable && entitlementServer.isAvailable;
