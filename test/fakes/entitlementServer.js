export function createFakeEntitlementServer() {
  return {};
}
