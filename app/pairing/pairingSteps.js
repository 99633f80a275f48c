import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { BRAND_COLORS, DARK_COLORS } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useServices } from '../../context/ServicesProvider.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { selectDeviceName } from '../../store/pairing/pairingSlice.js';
import { failPairing, joinPairing } from '../../store/pairing/pairingThunks.js';
import { PairingMessage } from './PairingMessage.js';

const SQUARE_SIZE = 256;

export function CodeStep({ code }) {
  const deviceName = useSelector(selectDeviceName);

  return (
    <PairingMessage title={deviceName} message="Tap “Scan a code” on the other device.">
      <View accessible role="img" aria-label="Pairing code" testID={code} style={styles.square}>
        {code && (
          <QRCode
            value={code}
            size={SQUARE_SIZE}
            quietZone={SPACING.xl}
            color={DARK_COLORS.background}
            backgroundColor={BRAND_COLORS.white}
          />
        )}
      </View>
    </PairingMessage>
  );
}

export function ScanStep() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { QrScannerView } = useServices();
  const handleScanned = useCallback((text) => dispatch(joinPairing(text)), [dispatch]);
  const handleUnavailable = useCallback((code) => dispatch(failPairing(code)), [dispatch]);

  return (
    <PairingMessage
      title="Point the camera at the code"
      message="Tap “Show my code” on the other device."
    >
      <View style={[styles.square, { backgroundColor: colors.surfaceRaised }]}>
        <QrScannerView
          onScanned={handleScanned}
          onUnavailable={handleUnavailable}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.viewfinder, { borderColor: colors.primary }]} />
      </View>
    </PairingMessage>
  );
}

export function ConfirmStep({ peerName, verificationCode }) {
  return (
    <PairingMessage
      title={`Pair with ${peerName}?`}
      message="Confirm only if both devices show this number."
    >
      <AppText variant="result">{`${verificationCode.slice(0, 3)} ${verificationCode.slice(3)}`}</AppText>
    </PairingMessage>
  );
}

const styles = StyleSheet.create({
  square: {
    width: SQUARE_SIZE,
    height: SQUARE_SIZE,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  viewfinder: { flex: 1, margin: SPACING.xl, borderWidth: 2, borderRadius: RADIUS.card },
});
