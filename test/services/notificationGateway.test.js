// The adapter and expo-notifications' JavaScript, over mocks of the native modules.
import { requireOptionalNativeModule } from 'expo';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createFakeLogger } from '../fakes/logger.js';
import { installNativeNotifications } from '../support/nativeNotifications.js';

jest.mock('expo', () => ({
  isRunningInExpoGo: () => false,
  requireOptionalNativeModule: jest.fn(),
}));
// The library's iOS build, which Jest resolves here, has no channels.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  setNotificationChannelAsync: jest.fn(),
}));

const { requestsById, permissions, handler } = installNativeNotifications();
const { setNotificationChannelAsync } = require('expo-notifications');
const { createNotificationGateway } = require('../../services/notificationGateway.js');

const FIRES_AT = Date.parse('2027-01-13T02:55:00Z');
const TEXT = { title: 'Rest ends 03:00 UTC', body: 'Captain' };
const ALARM = { kind: 'alarm', ...TEXT };
const ALERT = { kind: 'alert', ...TEXT };

const createNativeModule = (overrides) => ({
  isAvailable: () => true,
  scheduleAlarm: jest.fn(),
  cancelAlarm: jest.fn(),
  listAlarms: async () => [],
  ...overrides,
});

function createGateway(platform, nativeModule) {
  jest.replaceProperty(Platform, 'OS', platform);
  requireOptionalNativeModule.mockReturnValue(nativeModule);
  return createNotificationGateway(createFakeLogger());
}

const listRequests = () => [...requestsById.values()];

async function emitNativeEvent(eventName, request) {
  DeviceEventEmitter.emit(eventName, { id: request.identifier, notification: { request } });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  requestsById.clear();
  permissions.getPermissionsAsync.mockResolvedValue({
    status: 'granted',
    ios: { allowsSound: true },
  });
});

describe('iOS 26', () => {
  test('schedules an alarm with AlarmKit', async () => {
    const nativeModule = createNativeModule();
    await createGateway('ios', nativeModule).schedule('a', FIRES_AT, ALARM);
    expect(nativeModule.scheduleAlarm).toHaveBeenCalledWith('a', FIRES_AT, TEXT.title, TEXT.body);
  });

  test('cancels an alarm with AlarmKit', async () => {
    const nativeModule = createNativeModule();
    await createGateway('ios', nativeModule).cancel('a');
    expect(nativeModule.cancelAlarm).toHaveBeenCalledWith('a');
  });

  test('reads separate permissions for alarms and alerts', async () => {
    const gateway = createGateway(
      'ios',
      createNativeModule({ getPermission: async () => 'denied' }),
    );
    expect(await gateway.getPermission('alarm')).toBe('denied');
    expect(await gateway.getPermission('alert')).toBe('granted');
  });

  test('returns "denied" when the permission request rejects', async () => {
    const requestPermission = () => Promise.reject(new Error('Not authorized'));
    const gateway = createGateway('ios', createNativeModule({ requestPermission }));
    expect(await gateway.requestPermission('alarm')).toBe('denied');
  });

  test('lists alarms and alerts together', async () => {
    const alarm = { id: 'a', at: FIRES_AT, ...TEXT };
    const gateway = createGateway('ios', createNativeModule({ listAlarms: async () => [alarm] }));
    await gateway.schedule('b', FIRES_AT, ALERT);
    expect(await gateway.listScheduled()).toEqual([
      { id: 'a', firesAt: FIRES_AT, ...TEXT },
      { id: 'b', firesAt: FIRES_AT, ...TEXT },
    ]);
  });
});

describe('iOS before 26', () => {
  let gateway;
  beforeEach(() => {
    gateway = createGateway('ios', createNativeModule({ isAvailable: () => false }));
  });

  test('schedules an alarm as a series that starts at its time', async () => {
    await gateway.schedule('a', FIRES_AT, ALARM);
    expect(listRequests()).toHaveLength(12);
    expect(listRequests()[0]).toMatchObject({
      content: { sound: 'rest_alarm.wav', interruptionLevel: 'timeSensitive' },
      trigger: { type: 'date', timestamp: FIRES_AT },
    });
  });

  test('refuses a sixth alarm, which would displace pending notifications', async () => {
    const results = await Promise.allSettled(
      [...'abcdef'].map((id) => gateway.schedule(id, FIRES_AT, ALARM)),
    );
    expect(results.findIndex(({ status }) => status === 'rejected')).toBe(5);
  });

  test('lists a series as one entry', async () => {
    await gateway.schedule('a', FIRES_AT, ALARM);
    expect(await gateway.listScheduled()).toEqual([{ id: 'a', firesAt: FIRES_AT, ...TEXT }]);
  });

  test('cancels the whole series and nothing else', async () => {
    await gateway.schedule('a', FIRES_AT, ALARM);
    await gateway.schedule('ab', FIRES_AT, ALERT);
    await gateway.cancel('a');
    expect([...requestsById.keys()]).toEqual(['ab#0']);
  });

  test('stops the series when the user opens one of its notifications', async () => {
    await gateway.schedule('a', FIRES_AT, ALARM);
    await emitNativeEvent('onDidReceiveNotificationResponse', listRequests()[0]);
    expect(listRequests()).toEqual([]);
  });

  test('keeps a moved alarm when the user opens a notification of its earlier time', async () => {
    await gateway.schedule('a', FIRES_AT, ALARM);
    const [earlierRequest] = listRequests();
    await gateway.schedule('a', FIRES_AT + 600_000, ALARM);
    await emitNativeEvent('onDidReceiveNotificationResponse', earlierRequest);
    expect(listRequests()).toHaveLength(12);
  });

  test('reports that it cannot ring in silent mode', async () => {
    expect((await gateway.getCapabilities()).ringsInSilentMode).toBe(false);
  });

  test('reports a muted alarm when notification sounds are off', async () => {
    permissions.getPermissionsAsync.mockResolvedValue({ ios: { allowsSound: false } });
    expect((await gateway.getCapabilities()).isAlarmMuted).toBe(true);
  });

  test('uses critical alerts when they are allowed', async () => {
    permissions.getPermissionsAsync.mockResolvedValue({ ios: { allowsCriticalAlerts: true } });
    await gateway.schedule('a', FIRES_AT, ALARM);
    expect(listRequests()[0].content).toMatchObject({
      sound: 'defaultCritical',
      interruptionLevel: 'critical',
    });
  });

  test.each([true, false])('honours isHiddenInForeground %s', async (isHiddenInForeground) => {
    await gateway.schedule('a', FIRES_AT, { ...ALERT, isHiddenInForeground });
    await emitNativeEvent('onHandleNotification', listRequests()[0]);
    expect(handler.handleNotificationAsync.mock.lastCall[1]).toMatchObject({
      shouldShowBanner: !isHiddenInForeground,
      shouldPlaySound: !isHiddenInForeground,
    });
  });
});

describe('Android', () => {
  test('rejects an alarm when the native module is missing', async () => {
    await expect(createGateway('android', null).schedule('a', FIRES_AT, ALARM)).rejects.toThrow(
      'RestAlarm',
    );
  });

  test('reads exact timing and the alarm volume from the device', async () => {
    const nativeModule = createNativeModule({
      hasExactTiming: () => false,
      isAlarmMuted: () => true,
    });
    expect(await createGateway('android', nativeModule).getCapabilities()).toEqual({
      ringsInSilentMode: true,
      hasExactTiming: false,
      isAlarmMuted: true,
    });
  });

  test('asks for the notification permission for an alarm', async () => {
    permissions.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
    expect(await createGateway('android', createNativeModule()).requestPermission('alarm')).toBe(
      'granted',
    );
  });

  test('reports the permission as undetermined while the system can still ask', async () => {
    permissions.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    expect(await createGateway('android', createNativeModule()).getPermission()).toBe(
      'undetermined',
    );
  });

  test('creates the channel that an alert names', async () => {
    await createGateway('android', createNativeModule()).schedule('a', FIRES_AT, ALERT);
    const [channelId] = setNotificationChannelAsync.mock.lastCall;
    expect(listRequests()).toMatchObject([{ trigger: { channelId } }]);
  });
});
