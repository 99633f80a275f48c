export function DutySettings() {
  return null;
}
