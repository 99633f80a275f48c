import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { PAIRING_CODE_PREFIX } from '../../peer/link/pairingCode.js';

const CHANNEL_NAME = 'qr-code';
const POLL_INTERVAL_MS = 500;

// Every tab answers a scanning tab with the pairing code that it displays.
const displayChannel = new BroadcastChannel(CHANNEL_NAME);
displayChannel.onmessage = ({ data }) => {
  const qrCode = document.querySelector(`[data-testid^="${PAIRING_CODE_PREFIX}"]`);
  if (data.isRequest && qrCode) displayChannel.postMessage({ text: qrCode.dataset.testid });
};

/** Scans the pairing code that another tab displays. */
export function BrowserQrScannerView({ onScanned, onUnavailable, style }) {
  useEffect(() => {
    if (!BrowserQrScannerView.isPermissionGranted) onUnavailable('cameraRefused');
  }, [onUnavailable]);

  useEffect(() => {
    const channel = new BroadcastChannel(CHANNEL_NAME);
    channel.onmessage = ({ data }) => data.text && onScanned(data.text);
    const intervalId = setInterval(
      () => channel.postMessage({ isRequest: true }),
      POLL_INTERVAL_MS,
    );
    return () => {
      clearInterval(intervalId);
      channel.close();
    };
  }, [onScanned]);

  return (
    <View style={[style, styles.container]}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        The preview reads the code shown in another tab.
      </AppText>
    </View>
  );
}

BrowserQrScannerView.isPermissionGranted = true;

const styles = StyleSheet.create({
  container: { justifyContent: 'center', padding: '20%' },
  text: { textAlign: 'center' },
});
