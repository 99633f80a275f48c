export function createNotificationGateway() {
  return {};
}
