import { requireOptionalNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';
import { createLocalNotifications } from './localNotifications.js';

/**
 * Alarms use the rest-alarm module where it is available: AlarmKit from iOS 26, and the alarm
 * clock on Android. Everything else is a local notification.
 */
export function createNotificationGateway(logger) {
  const notifications = createLocalNotifications();
  const nativeModule = requireOptionalNativeModule('RestAlarm');
  const restAlarm = nativeModule?.isAvailable() ? nativeModule : null;
  const isAndroid = Platform.OS === 'android';

  // AlarmKit has its own permission. Android needs that of notifications, for the Stop button.
  const getPermissionSource = (kind) =>
    kind === 'alarm' && restAlarm && !isAndroid ? restAlarm : notifications;

  return {
    async schedule(id, firesAt, content) {
      const isAlarm = content.kind === 'alarm';
      if (isAlarm && restAlarm) {
        return restAlarm.scheduleAlarm(id, firesAt, content.title, content.body);
      }
      // An Android notification can be late or muted, so it never stands in for an alarm.
      if (isAlarm && isAndroid) throw new Error(`Alarm ${id} needs the RestAlarm native module`);
      return notifications.schedule(id, firesAt, content);
    },

    async cancel(id) {
      await Promise.all([notifications.cancel(id), restAlarm?.cancelAlarm(id)]);
    },

    async listScheduled() {
      const alarms = (await restAlarm?.listAlarms()) ?? [];
      return [
        ...alarms.map(({ at: firesAt, ...alarm }) => ({ ...alarm, firesAt })),
        ...(await notifications.listScheduled()),
      ];
    },

    requestPermission: (kind) =>
      getPermissionSource(kind)
        .requestPermission()
        .catch((error) => {
          logger.logError('notifications/requestPermission', error);
          return 'denied';
        }),

    getPermission: (kind) => getPermissionSource(kind).getPermission(),

    async getCapabilities() {
      if (!restAlarm) return notifications.getCapabilities();
      return {
        ringsInSilentMode: true,
        hasExactTiming: !isAndroid || restAlarm.hasExactTiming(),
        isAlarmMuted: isAndroid && restAlarm.isAlarmMuted(),
      };
    },

    openSettings: (page) =>
      page === 'exactTiming' ? restAlarm.openExactTimingSettings() : Linking.openSettings(),
  };
}
