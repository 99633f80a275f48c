/**
 * The live activity interface, in memory: a lock-screen countdown per `kind`, "crewRest" or
 * "holdover". Neither method rejects. Tests read `activities` and may assign `isEnabled`.
 */
export function createFakeLiveActivity() {
  const liveActivity = {
    /** Maps each visible kind to its content. */
    activities: new Map(),
    isEnabled: true,

    /**
     * Starts or updates the activity, and resolves to false when the device does not allow it.
     * Call it again on each return to the foreground, since iOS ends an activity after 8 hours.
     *
     * `content` is `{ title, lines, startAt, endAt, staleText, dismissAt? }`. The countdown runs
     * from `startAt` to `endAt`, and `staleText` then replaces it. Nothing else changes while the
     * app is closed, so `title` and `lines` state absolute times. With `dismissAt` the system
     * removes the activity at that instant; without it the activity stays until `end`.
     */
    async show(kind, content) {
      if (liveActivity.isEnabled) liveActivity.activities.set(kind, content);
      return liveActivity.isEnabled;
    },

    async end(kind) {
      liveActivity.activities.delete(kind);
    },
  };
  return liveActivity;
}
