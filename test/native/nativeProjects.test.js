import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { runExpoTool } from './runExpoTool.js';

const projectDirectory = mkdtempSync(join(tmpdir(), 'crosscheck-prebuild-'));
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

const readXml = (path) => xmlParser.parse(readFileSync(join(projectDirectory, path), 'utf8'));
const readPlistKeys = (path) => readXml(path).plist.dict.key;
const readPermissions = (directory) =>
  readXml(`${directory}/src/main/AndroidManifest.xml`).manifest['uses-permission'].filter(
    ({ node }) => node !== 'remove',
  );
const readPermissionNames = (directory) =>
  readPermissions(directory)
    .map(({ name }) => name.replace('android.permission.', ''))
    .sort();

beforeAll(() => {
  for (const path of ['app.config.js', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runExpoTool(
    'expo',
    ['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'],
    projectDirectory,
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('iOS has a usage text for exactly the capabilities in use', () => {
  const usageKeys = readPlistKeys('ios/Crosscheck/Info.plist').filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys).toEqual([
    'NSAlarmKitUsageDescription',
    'NSBluetoothAlwaysUsageDescription',
    // iOS has no permission for reading alone.
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    // Added by expo-dev-client, whose build phase removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Never shown, but required because expo-location links Core Motion.
    'NSMotionUsageDescription',
  ]);
});

test('iOS has only the entitlements for time-sensitive alerts and live activities', () => {
  expect(readPlistKeys('ios/Crosscheck/Crosscheck.entitlements')).toEqual([
    'com.apple.developer.usernotifications.time-sensitive',
    'com.apple.security.application-groups',
  ]);
});

test('iOS supports live activities', () => {
  expect(readPlistKeys('ios/Crosscheck/Info.plist')).toContain('NSSupportsLiveActivities');
});

test('the Android app declares exactly the permissions in use', () => {
  expect(readPermissionNames('android/app')).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_ADVERTISE',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'READ_CALENDAR',
    'VIBRATE',
  ]);
});

test('the rest-alarm module declares exactly the permissions in use', () => {
  expect(readPermissionNames('modules/rest-alarm/android')).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('Android scans for Bluetooth devices without the location permission', () => {
  const scanPermission = readPermissions('android/app').find(({ name }) =>
    name.endsWith('BLUETOOTH_SCAN'),
  );

  expect(scanPermission.usesPermissionFlags).toBe('neverForLocation');
});
