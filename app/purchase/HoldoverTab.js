export function HoldoverTab() {
  return null;
}
