export function VersionRecordScreen() {
  return null;
}
