export function createBluetooth() {
  return {};
}
