export function createStoreLookup() {
  return {};
}
