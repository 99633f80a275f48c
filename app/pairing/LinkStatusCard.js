import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SYNC_STATUS_PILLS } from '../../components/sync/syncStatusPills.js';
import { selectSyncStatus } from '../../store/peers/peerSelectors.js';
import { selectActivePeer } from '../../store/peers/peersSlice.js';
import { selectIsConnected } from '../../store/peers/peerStatusSlice.js';
import { PairingMessage } from './PairingMessage.js';

function ScopeRow({ title, scope }) {
  const status = useSelector((state) => selectSyncStatus(state, scope));
  return <ListRow title={title} trailing={<StatusPill {...SYNC_STATUS_PILLS[status]} />} />;
}

export function LinkStatusCard() {
  const peer = useSelector(selectActivePeer);
  const isConnected = useSelector(selectIsConnected);

  if (!peer) {
    return (
      <Card>
        <PairingMessage
          icon="bluetooth"
          title="One checklist on two devices"
          message="Pair once. Checks, resets and the altitude table then follow on the other pilot's device."
        />
      </Card>
    );
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="bluetooth" tone={isConnected ? 'success' : 'caution'} size={56} />}
        title={peer.name}
        titleWeight="medium"
        subtitle={
          isConnected
            ? 'Connected and encrypted'
            : 'Reconnects when it is nearby with Crosscheck open. If it does not, pair again.'
        }
      />
      <ScopeRow title="Checklists" scope="checklist" />
      <ScopeRow title="Altitude table" scope="altitude" />
    </RowGroup>
  );
}
