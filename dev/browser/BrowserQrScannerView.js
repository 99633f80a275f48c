export function BrowserQrScannerView() {
  return null;
}
