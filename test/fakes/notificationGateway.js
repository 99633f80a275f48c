export function createFakeNotificationGateway() {
  return {};
}
