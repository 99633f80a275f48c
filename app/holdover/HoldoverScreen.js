export function HoldoverScreen() {
  return null;
}
