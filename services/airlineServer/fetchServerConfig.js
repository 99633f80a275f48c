export function fetchServerConfig() {
  return {};
}
