export function createDevEntitlementServer() {
  return {};
}
