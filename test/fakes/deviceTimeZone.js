export function createFakeDeviceTimeZone() {
  const device = { timeZone: 'Europe/London', getTimeZone: () => device.timeZone };
  return device;
}
