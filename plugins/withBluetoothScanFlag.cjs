const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

/**
 * Lets Android 12 and later scan without the location permission. The `neverForLocation` option
 * of react-native-ble-plx would also declare the location permissions a second time with a
 * `maxSdkVersion`, which Google Play rejects.
 */
module.exports = function withBluetoothScanFlag(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== SCAN_PERMISSION,
    );
    const attributes = {
      'android:name': SCAN_PERMISSION,
      'android:usesPermissionFlags': 'neverForLocation',
      'tools:targetApi': '31',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return modConfig;
  });
};
