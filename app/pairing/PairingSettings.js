export function PairingSettings() {
  return null;
}
