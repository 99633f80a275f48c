import { useSelector } from 'react-redux';
import { selectCheckFailure } from '../../store/server/serverRequests.js';

const PILLS_BY_STATUS = {
  current: { label: 'Up to date', icon: 'checkmark', tone: 'success' },
  available: { label: 'Update available', tone: 'primary' },
  downloading: { label: 'Downloading', tone: 'primary' },
  failed: { label: 'Download failed', tone: 'caution' },
  notYetEffective: { label: 'Update coming', icon: 'time-outline', tone: 'neutral' },
  ready: { label: 'Update ready', icon: 'arrow-down-circle', tone: 'primary' },
};
const UNCONFIRMED_PILL = { label: 'Installed', tone: 'neutral' };

/** Returns the StatusPill props of a listing status, or undefined for "notInstalled". */
export function useStatusPill(status) {
  const hasCheckFailed = useSelector(selectCheckFailure) !== null;
  // Only a check that the server answered can call a handbook up to date.
  return status === 'current' && hasCheckFailed ? UNCONFIRMED_PILL : PILLS_BY_STATUS[status];
}
