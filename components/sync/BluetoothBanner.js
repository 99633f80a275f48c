import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { selectBluetoothState } from '../../store/peers/peerStatusSlice.js';
import { Banner } from '../Banner.js';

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

/** Says why Bluetooth cannot be used, if so. `verb` is "pair", "sync" or "share". */
export function BluetoothBanner({ verb }) {
  const bannerProps = getBannerProps(verb)[useSelector(selectBluetoothState)];
  return bannerProps ? <Banner icon="bluetooth" {...bannerProps} /> : null;
}
