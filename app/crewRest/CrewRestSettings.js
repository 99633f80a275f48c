export function CrewRestSettings() {
  return null;
}
