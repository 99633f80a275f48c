export function UpdateStrip() {
  return null;
}
