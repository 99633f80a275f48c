/** Reports `access`. A permission request changes it to `accessAfterRequest`. */
export function createFakeLocation() {
  const watchers = new Set();
  return {
    access: 'granted',
    accessAfterRequest: 'granted',
    hasOpenedSettings: false,
    watchers,
    emitFix: (fix) => watchers.forEach(({ onFix }) => onFix(fix)),
    emitError: () => watchers.forEach(({ onError }) => onError('Location provider failed')),

    async getAccess() {
      return this.access;
    },
    async requestPermission() {
      this.access = this.accessAfterRequest;
    },
    async openSettings() {
      this.hasOpenedSettings = true;
    },
    async watchAltitude(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      return { remove: () => watchers.delete(watcher) };
    },
  };
}
