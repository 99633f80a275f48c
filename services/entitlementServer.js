export function createEntitlementServer() {
  return {};
}
