export function createFakeStoreLookup() {
  return {};
}
