import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SYNC_STATUS_PILLS } from '../../components/sync/syncTexts.js';
import { selectActivePeer } from '../../store/pairing/pairingSlice.js';
import { selectIsConnected, selectSyncStatus } from '../../store/sync/syncSlice.js';
import { PairingMessage } from './PairingMessage.js';

function TopicRow({ title, topicName }) {
  const status = useSelector((state) => selectSyncStatus(state, topicName));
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
          message="Pair once. Checklists, procedures and the altitude table then follow on the other pilot's device."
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
      <TopicRow title="Checklists and procedures" topicName="checklist" />
      <TopicRow title="Altitude table" topicName="altitude" />
    </RowGroup>
  );
}
