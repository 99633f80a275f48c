export function createFirebaseClient() {
  return {};
}
