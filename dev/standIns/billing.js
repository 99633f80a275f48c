export function createDevBilling() {
  return {};
}
