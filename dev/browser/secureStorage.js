/** Durable but not secure: the preview holds only test logins and test keys. */
export function createBrowserSecureStorage(deviceName) {
  const getKey = (key) => `${deviceName}/${key}`;
  return {
    getItem: async (key) => window.localStorage.getItem(getKey(key)),
    setItem: async (key, value) => window.localStorage.setItem(getKey(key), value),
    removeItem: async (key) => window.localStorage.removeItem(getKey(key)),
  };
}
