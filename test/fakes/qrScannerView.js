export function createFakeQrScannerView() {
  return {};
}
