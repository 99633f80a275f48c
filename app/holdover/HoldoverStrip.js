export function HoldoverStrip() {
  return null;
}
