export function createDevAirlineServer() {
  return {};
}
