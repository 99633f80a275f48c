import packageManifest from './package.json' with { type: 'json' };

const APPLICATION_ID = 'app.crosscheck.qrh';
const DARK_BACKGROUND = '#0D1117';

export default {
  name: 'Crosscheck',
  slug: 'crosscheck-qrh',
  scheme: 'crosscheck',
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: DARK_BACKGROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAlarmKitUsageDescription:
        'Crosscheck rings before your rest period ends and when a holdover time expires.',
    },
  },
  android: {
    package: APPLICATION_ID,
    permissions: ['android.permission.BLUETOOTH_ADVERTISE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1A365D' },
  },
  plugins: [
    './plugins/withoutPushEntitlement.cjs',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: DARK_BACKGROUND },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Crosscheck reads your roster from the calendar that you choose. It never changes a calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: "Crosscheck scans the pairing code on the other pilot's device.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Crosscheck shows your GPS altitude beside the altitude table.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, and App Store Connect rejects a build without this text.
        motionUsagePermission: 'Crosscheck does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', sounds: ['./assets/sounds/rest_alarm.wav'] },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-widgets',
      { bundleIdentifier: `${APPLICATION_ID}.widgets`, groupIdentifier: `group.${APPLICATION_ID}` },
    ],
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission:
          'Crosscheck syncs checklists and shares duty and holdover times with nearby crew.',
      },
    ],
    './plugins/withBluetoothScanFlag.cjs',
    'react-native-quick-crypto',
  ],
};
