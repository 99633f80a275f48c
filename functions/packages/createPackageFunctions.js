export function createPackageFunctions() {
  return {};
}
