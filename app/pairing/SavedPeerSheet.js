import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { formatDate } from '../../domain/time/formatTime.js';
import { activePeerChanged } from '../../store/peers/peersSlice.js';
import { forgetPeer } from '../../store/peers/peerThunks.js';

export function SavedPeerSheet({ peer, isActive, onClose }) {
  const dispatch = useDispatch();
  const [isConfirmingForget, setIsConfirmingForget] = useState(false);

  function dispatchAndClose(action) {
    dispatch(action);
    onClose();
  }

  const options = {
    title: peer.name,
    message: `Paired on ${formatDate(peer.pairedAt)}. Crosscheck syncs with one device at a time.`,
    buttons: (
      <>
        <Button
          label={isActive ? 'Stop syncing' : 'Sync with this device'}
          variant={isActive ? 'secondary' : 'primary'}
          onPress={() => dispatchAndClose(activePeerChanged(isActive ? null : peer.deviceId))}
        />
        <Button label="Forget" variant="destructive" onPress={() => setIsConfirmingForget(true)} />
      </>
    ),
  };
  const confirmation = {
    title: `Forget ${peer.name}?`,
    message: 'Your checks stay as they are. To sync again, you will need to scan a new code.',
    buttons: (
      <>
        <Button
          label="Forget device"
          variant="destructive"
          onPress={() => dispatchAndClose(forgetPeer(peer.deviceId))}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </>
    ),
  };
  const { title, message, buttons } = isConfirmingForget ? confirmation : options;

  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
