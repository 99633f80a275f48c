/** Installs mocks of the native modules of expo-notifications. Call it before loading the library. */
export function installNativeNotifications() {
  const requestsById = new Map();
  const permissions = { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };
  const eventMethods = { addListener() {}, removeListeners() {} };
  const handler = { ...eventMethods, handleNotificationAsync: jest.fn() };

  Object.assign(globalThis.expo.modules, {
    ExpoNotificationPermissionsModule: permissions,
    ExpoNotificationsEmitter: eventMethods,
    ExpoNotificationsHandlerModule: handler,
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: async (identifier, content, trigger) =>
        requestsById.set(identifier, { identifier, content, trigger }),
      cancelScheduledNotificationAsync: async (identifier) => requestsById.delete(identifier),
      getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
    },
  });
  return { requestsById, permissions, handler };
}
