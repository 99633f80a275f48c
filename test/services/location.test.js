import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { createLocation } from '../../services/location.js';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const FRANKFURT = { latitude: 50.03, longitude: 8.57, altitude: 1000, altitudeAccuracy: 8 };

async function collectFixes(positions) {
  const fixes = [];
  await createLocation().watchAltitude((fix) => fixes.push(fix));
  const [, emitUpdate] = Location.watchPositionAsync.mock.lastCall;
  positions.forEach((coords) => emitUpdate({ coords }));
  return fixes;
}

test('ignores the first update, which can be cached', async () => {
  expect(await collectFixes([FRANKFURT])).toEqual([]);
});

test('reports the iOS altitude unchanged', async () => {
  expect(await collectFixes([FRANKFURT, FRANKFURT])).toEqual([
    { altitudeMetres: 1000, accuracyMetres: 8 },
  ]);
});

test('subtracts the 48 m geoid height of Frankfurt on Android', async () => {
  const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
  const [fix] = await collectFixes([FRANKFURT, FRANKFURT]);
  platformProperty.restore();

  expect(Math.round(fix.altitudeMetres)).toBe(952);
});

test.each([-1, 0, null])(
  'ignores a position whose altitudeAccuracy is %p',
  async (altitudeAccuracy) => {
    expect(await collectFixes([FRANKFURT, { ...FRANKFURT, altitudeAccuracy }])).toEqual([]);
  },
);

test.each([
  ['granted', { granted: true, ios: { accuracy: 'full' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['requestable', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports access "%s" for the permission %j', async (expectedAccess, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await createLocation().getAccess()).toBe(expectedAccess);
});

test('reports access "disabled" when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await createLocation().getAccess()).toBe('disabled');
});
