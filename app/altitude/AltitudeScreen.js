export function AltitudeScreen() {
  return null;
}
