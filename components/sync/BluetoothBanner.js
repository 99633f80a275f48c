import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { selectBluetoothState, selectScanFailure } from '../../store/pairing/radioSlice.js';
import { Banner } from '../Banner.js';
import { describeFailure } from '../failureTexts.js';

const getBannerProps = (verb) => ({
  off: {
    title: `Turn on Bluetooth to ${verb}`,
    message: 'Bluetooth can stay on in flight mode.',
  },
  unauthorized: {
    title: `Allow Bluetooth to ${verb}`,
    message: 'Crosscheck needs your permission to find nearby devices.',
    actions: [{ label: 'Open settings', onPress: () => Linking.openSettings() }],
  },
  unsupported: {
    title: 'Bluetooth is not available',
    message: `This device cannot ${verb}. Everything else works as usual.`,
  },
});

const SCAN_FAILURE_TEXTS = {
  locationOff: {
    title: 'Turn on Location to find devices',
    message: 'Android 11 and earlier need it to search over Bluetooth.',
    actions: [
      {
        label: 'Open settings',
        onPress: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
      },
    ],
  },
  scanFailed: {
    title: 'Cannot search for devices',
    message: 'Crosscheck keeps trying. If this stays, turn Bluetooth off and on.',
  },
};

/** Says why Bluetooth cannot be used, if so. `verb` is "pair", "sync" or "share". */
export function BluetoothBanner({ verb, style }) {
  const stateProps = getBannerProps(verb)[useSelector(selectBluetoothState)];
  const scanFailure = useSelector(selectScanFailure);
  const bannerProps =
    stateProps ?? (scanFailure && describeFailure(scanFailure, SCAN_FAILURE_TEXTS));
  return bannerProps ? <Banner icon="bluetooth" style={style} {...bannerProps} /> : null;
}
