export function addEntitlementListeners() {}
