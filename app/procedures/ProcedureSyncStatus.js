import { useSelector } from 'react-redux';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton.js';
import { isRunnable } from '../../domain/checklist/documentItems.js';
import { selectIsPaired } from '../../store/pairing/pairingSlice.js';

/** The header's sync status on a tab whose documents sync. An unpaired device is not asked to pair. */
export function ProcedureSyncStatus({ tabId }) {
  const isPaired = useSelector(selectIsPaired);
  return isPaired && isRunnable({ tab: tabId }) ? <SyncStatusButton topicName="checklist" /> : null;
}
