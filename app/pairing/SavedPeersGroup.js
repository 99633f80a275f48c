import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { selectActivePeer, selectSavedPeers } from '../../store/peers/peersSlice.js';
import { selectIsConnected } from '../../store/peers/peerStatusSlice.js';
import { SavedPeerSheet } from './SavedPeerSheet.js';

export function SavedPeersGroup() {
  const peers = useSelector(selectSavedPeers);
  const activePeer = useSelector(selectActivePeer);
  const isConnected = useSelector(selectIsConnected);
  const [selectedId, setSelectedId] = useState(null);
  const selectedPeer = peers.find(({ deviceId }) => deviceId === selectedId);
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
            onPress={() => setSelectedId(peer.deviceId)}
          />
        ))}
      </RowGroup>
      {selectedPeer && (
        <SavedPeerSheet
          peer={selectedPeer}
          isActive={selectedPeer === activePeer}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
