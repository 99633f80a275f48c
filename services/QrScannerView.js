export function QrScannerView() {
  return null;
}
