import { StatusPill } from '../../components/StatusPill.js';

const STATUS_PILLS = {
  current: { label: 'Up to date', tone: 'success', icon: 'checkmark-circle' },
  outdated: { label: 'Outdated', tone: 'caution', icon: 'arrow-up-circle' },
  withdrawn: { label: 'Withdrawn', tone: 'caution', icon: 'alert-circle' },
  notYetEffective: { label: 'Not yet effective', tone: 'caution', icon: 'time-outline' },
  seasonEnded: { label: 'Season ended', tone: 'caution', icon: 'alert-circle' },
  notFound: { label: 'Not found in the store', icon: 'search' },
  notComparable: { label: 'Cannot compare', icon: 'help-circle' },
  unchecked: { label: 'Not checked', icon: 'time-outline' },
  latestUnknown: { label: 'Latest unknown', icon: 'help-circle' },
  installedUnknown: { label: 'Enter version', tone: 'primary', icon: 'create-outline' },
};

export const getStatusLabel = (status) => STATUS_PILLS[status].label;

export function RecordStatus({ status }) {
  return <StatusPill {...STATUS_PILLS[status]} />;
}
