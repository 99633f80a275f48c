import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectActivePeer, selectSavedPeers } from '../../store/pairing/pairingSlice.js';
import { selectIsConnected } from '../../store/sync/syncSlice.js';
import { SavedPeerSheet } from './SavedPeerSheet.js';

export function SavedPeersGroup() {
  const peers = useSelector(selectSavedPeers);
  const activePeer = useSelector(selectActivePeer);
  const isConnected = useSelector(selectIsConnected);
  const peerSheet = useSheet();
  const selectedPeer = peers.find(({ deviceId }) => deviceId === peerSheet.value);
  if (peers.length === 0) return null;

  const formatLastSeen = (peer) =>
    peer === activePeer && isConnected
      ? 'Connected now'
      : `Last seen ${formatUtcDateTime(peer.lastSeenAt)}`;

  return (
    <>
      <RowGroup label="Saved devices">
        {peers.map((peer) => (
          <ListRow
            key={peer.deviceId}
            title={peer.name}
            subtitle={formatLastSeen(peer)}
            value={peer === activePeer ? 'In use' : undefined}
            onPress={() => peerSheet.open(peer.deviceId)}
          />
        ))}
      </RowGroup>
      {selectedPeer && (
        <SavedPeerSheet
          peer={selectedPeer}
          isActive={selectedPeer === activePeer}
          onClose={peerSheet.close}
        />
      )}
    </>
  );
}
