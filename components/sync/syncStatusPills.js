/** The StatusPill props for each result of `selectSyncStatus`. */
export const SYNC_STATUS_PILLS = {
  unpaired: { label: 'Pair', icon: 'bluetooth', tone: 'neutral' },
  disconnected: { label: 'No link', icon: 'alert-circle', tone: 'caution' },
  syncing: { label: 'Syncing', icon: 'sync', tone: 'primary' },
  paused: { label: 'Paused', icon: 'pause', tone: 'caution' },
  synced: { label: 'Synced', icon: 'bluetooth', tone: 'success' },
};
