import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ALERT_CHANNEL_ID = 'alerts';
const ALARM_SOUND = 'rest_alarm.wav';
// A notification sounds once, so an alarm is a series.
const ALARM_REPEAT_COUNT = 12;
// iOS silently discards notifications above 64. Alarms leave 4 of them to the alerts.
const MAX_PENDING_COUNT = 60;
const ALARM_REPEAT_INTERVAL_MS = 15_000;

async function getForegroundBehavior({ request }) {
  const isShown = !request.content.data.isHiddenInForeground;
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

// Android shows no permission prompt until a channel exists.
async function createAlertChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: 'Timer alerts',
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
}

async function getSoundOptions(kind) {
  if (kind === 'alert') return { sound: true, interruptionLevel: 'timeSensitive' };
  const { ios } = await Notifications.getPermissionsAsync();
  return ios?.allowsCriticalAlerts
    ? { sound: 'defaultCritical', interruptionLevel: 'critical' }
    : { sound: ALARM_SOUND, interruptionLevel: 'timeSensitive' };
}

async function cancelNotifications(id) {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  await Promise.all(
    requests
      .filter(({ content }) => content.data.id === id)
      .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
}

async function assertAlarmFits(id) {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const pendingCount = requests.filter(({ content }) => content.data.id !== id).length;
  if (pendingCount + ALARM_REPEAT_COUNT > MAX_PENDING_COUNT) {
    throw new RangeError(`Alarm ${id} does not fit beside ${pendingCount} pending notifications`);
  }
}

async function scheduleNotifications(
  id,
  firesAt,
  { kind, title, body, isHiddenInForeground = false },
) {
  await createAlertChannel();
  // iOS reports a date trigger as an interval, so `data` carries the instant. Its key is a
  // stored format: scheduled notifications outlive an app update.
  const data = { id, at: firesAt, isHiddenInForeground };
  const content = { title, body, data, ...(await getSoundOptions(kind)) };
  const notificationCount = kind === 'alarm' ? ALARM_REPEAT_COUNT : 1;
  if (kind === 'alarm') await assertAlarmFits(id);

  for (let index = 0; index < notificationCount; index += 1) {
    const trigger = {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: firesAt + index * ALARM_REPEAT_INTERVAL_MS,
      channelId: ALERT_CHANNEL_ID,
    };
    await Notifications.scheduleNotificationAsync({
      identifier: `${id}#${index}`,
      content,
      trigger,
    });
  }
}

async function listScheduled() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const entriesById = new Map(
    requests.map(({ content: { data, title, body } }) => [
      data.id,
      { id: data.id, firesAt: data.at, title, body },
    ]),
  );
  return [...entriesById.values()];
}

// Android 13 and later report "denied" before the first prompt.
async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

async function requestPermission() {
  await createAlertChannel();
  const { status } = await Notifications.requestPermissionsAsync({
    android: {},
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: true },
  });
  return status === 'granted' ? 'granted' : 'denied';
}

async function getCapabilities() {
  const { ios } = await Notifications.getPermissionsAsync();
  const ringsInSilentMode = Boolean(ios?.allowsCriticalAlerts);
  const isAlarmMuted = !ringsInSilentMode && ios?.allowsSound === false;
  return { ringsInSilentMode, hasExactTiming: true, isAlarmMuted };
}

/** Alerts on every device, and alarms on iOS before 26. */
export function createLocalNotifications() {
  const mutex = new Mutex();
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  // Opening one notification of an alarm stops the rest of its series.
  Notifications.addNotificationResponseReceivedListener(async ({ notification }) => {
    const { id, at: firesAt } = notification.request.content.data;
    const isRinging = (await listScheduled()).some(
      (entry) => entry.id === id && entry.firesAt === firesAt,
    );
    if (isRinging) await cancelNotifications(id);
  });

  return {
    schedule: (id, firesAt, content) =>
      mutex.runExclusive(() => scheduleNotifications(id, firesAt, content)),
    cancel: cancelNotifications,
    listScheduled,
    requestPermission,
    getPermission,
    getCapabilities,
  };
}
