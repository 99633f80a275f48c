import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * Asks for the camera and calls `onScanned(text)` for every frame that holds a QR code.
 * `onUnavailable` receives "cameraRefused" or "cameraFailed".
 */
export function QrScannerView({ onScanned, onUnavailable, style }) {
  const [permission] = useCameraPermissions({ request: true });
  const isRefused = permission !== null && !permission.granted;

  useEffect(() => {
    if (isRefused) onUnavailable('cameraRefused');
  }, [isRefused, onUnavailable]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScanned(data)}
      onMountError={() => onUnavailable('cameraFailed')}
      style={style}
    />
  );
}
