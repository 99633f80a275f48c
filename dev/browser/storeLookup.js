export function createBrowserStoreLookup() {
  return {};
}
