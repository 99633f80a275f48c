export function SyncStatusButton() {
  return null;
}
