/** The device's UTC offset at `instant`. It only presets inputs; no calculation reads it. */
export function getDeviceOffsetMinutes(instant = Date.now()) {
  // Subtracting from 0 avoids −0 at UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}
