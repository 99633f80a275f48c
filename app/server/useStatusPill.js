import { useSelector } from 'react-redux';
import { selectIsCheckComplete } from '../../store/server/serverSelectors.js';

const PILLS_BY_STATUS = {
  current: { label: 'Up to date', icon: 'checkmark', tone: 'success' },
  available: { label: 'Update available', tone: 'primary' },
  downloading: { label: 'Downloading', tone: 'primary' },
  failed: { label: 'Download failed', tone: 'caution' },
  inEffect: { label: 'In effect', tone: 'primary' },
  installedEarly: { label: 'Installed early', icon: 'time-outline', tone: 'caution' },
  ready: { label: 'Update ready', icon: 'arrow-down-circle', tone: 'primary' },
  upcoming: { label: 'Update coming', icon: 'time-outline', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'caution' },
};
const UNCONFIRMED_PILL = { label: 'Installed', tone: 'neutral' };

/**
 * Returns the StatusPill props of `status`, or undefined for "notInstalled". Without
 * `aircraftType`, the status is that of all types.
 */
export function useStatusPill(status, aircraftType) {
  const isConfirmed = useSelector((state) => selectIsCheckComplete(state, aircraftType));
  return status === 'current' && !isConfirmed ? UNCONFIRMED_PILL : PILLS_BY_STATUS[status];
}
