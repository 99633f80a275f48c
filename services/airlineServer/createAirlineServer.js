export function createAirlineServer() {
  return {};
}
