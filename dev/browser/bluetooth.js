export function createBrowserBluetooth() {
  return {};
}
