export function DutyHistoryScreen() {
  return null;
}
