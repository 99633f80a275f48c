export function CrewRestScreen() {
  return null;
}
