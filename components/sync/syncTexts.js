import { formatCount } from '../../domain/text/formatNumber.js';

/** The StatusPill props for each result of `selectSyncStatus`. */
export const SYNC_STATUS_PILLS = {
  unpaired: { label: 'Pair', icon: 'bluetooth', tone: 'neutral' },
  bluetoothOff: { label: 'BT off', icon: 'alert-circle', tone: 'caution' },
  disconnected: { label: 'No link', icon: 'alert-circle', tone: 'caution' },
  syncing: { label: 'Syncing', icon: 'sync', tone: 'primary' },
  paused: { label: 'Paused', icon: 'pause', tone: 'caution' },
  review: { label: 'Review', icon: 'help-circle', tone: 'caution' },
  synced: { label: 'Synced', icon: 'bluetooth', tone: 'success' },
};

export const VERSION_FAILURE_TEXTS = {
  olderPeer: {
    icon: 'download-outline',
    title: 'Update required on the other device',
    message: 'Its version of Crosscheck is too old to sync with this one.',
  },
  newerPeer: {
    icon: 'download-outline',
    title: 'Update required on this device',
    message: 'The other device has a newer version of Crosscheck.',
  },
};

/** "14 checks and the CG", for a result of countCrewWork. */
export const formatCrewWork = ({ checkCount, hasCg }) =>
  [checkCount > 0 && formatCount(checkCount, 'check'), hasCg && 'the CG']
    .filter(Boolean)
    .join(' and ');
