/**
 * The NotificationGateway interface, in memory. An "alarm" rings until it is stopped; an "alert"
 * is one notification with a sound. Features schedule through reconcileNotifications.
 *
 * Tests read `entries` and `calls`, and may assign `permission`, `promptResult`, `capabilities`
 * and `scheduleError`.
 */
export function createFakeNotificationGateway() {
  const gateway = {
    /** Maps each id to `{ id, firesAt, kind, title, body }`. An entry whose time has passed is ringing. */
    entries: new Map(),
    calls: [],
    permission: 'undetermined',
    promptResult: 'granted',
    capabilities: { ringsInSilentMode: true, hasExactTiming: true, isAlarmMuted: false },
    scheduleError: null,

    /** Replaces the entry `id`. `content` is `{ kind, title, body, isHiddenInForeground? }`. */
    async schedule(id, firesAt, content) {
      gateway.calls.push({ method: 'schedule', id, firesAt });
      if (gateway.scheduleError) throw gateway.scheduleError;
      if (content.kind === 'alarm' && !gateway.capabilities.hasExactTiming) {
        throw new Error(`Alarm ${id} needs the exact alarm permission`);
      }
      gateway.entries.set(id, { id, firesAt, ...content });
    },

    /** Also silences a ringing alarm. An unknown id is ignored. */
    async cancel(id) {
      gateway.calls.push({ method: 'cancel', id });
      gateway.entries.delete(id);
    },

    /** Resolves to the pending and the ringing entries, `[{ id, firesAt, title, body }]`. */
    listScheduled: async () => [...gateway.entries.values()],

    /** Takes the kind, "alert" by default. Prompts once; resolves to "granted" or "denied". */
    async requestPermission() {
      gateway.calls.push({ method: 'requestPermission' });
      if (gateway.permission === 'undetermined') gateway.permission = gateway.promptResult;
      return gateway.permission;
    },

    /** Takes the kind. Never prompts; resolves to "granted", "denied" or "undetermined". */
    getPermission: async () => gateway.permission,

    /** Without `hasExactTiming` (an Android permission) an alarm is refused and an alert can be late. */
    getCapabilities: async () => ({ ...gateway.capabilities }),

    /** Opens the system settings page "notifications" or "exactTiming". */
    async openSettings(page) {
      gateway.calls.push({ method: 'openSettings', page });
    },
  };
  return gateway;
}
