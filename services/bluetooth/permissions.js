// iOS has no request call: it prompts when the first Bluetooth manager is created.
import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

function getAndroidPermissions() {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_ADVERTISE, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, BLUETOOTH_ADVERTISE]
    : [ACCESS_FINE_LOCATION];
}

export async function requestRuntimePermissions() {
  if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(getAndroidPermissions());
}

export async function hasRuntimePermissions() {
  if (Platform.OS !== 'android') return true;
  const results = await Promise.all(
    getAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}
