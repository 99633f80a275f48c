export function createFakeAirlineServer() {
  return {};
}
