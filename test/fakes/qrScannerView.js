import { useEffect } from 'react';

/** A camera view that draws nothing. `scanText` stands for pointing it at a QR code. */
export function createFakeQrScannerView() {
  const scanListeners = new Set();

  function FakeQrScannerView({ onScanned, onUnavailable }) {
    useEffect(() => {
      if (FakeQrScannerView.isPermissionGranted) scanListeners.add(onScanned);
      else onUnavailable('cameraRefused');
      return () => {
        scanListeners.delete(onScanned);
      };
    }, [onScanned, onUnavailable]);
    return null;
  }

  FakeQrScannerView.isPermissionGranted = true;
  FakeQrScannerView.scanText = (text) => [...scanListeners].forEach((listener) => listener(text));
  return FakeQrScannerView;
}
