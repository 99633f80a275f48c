import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { formatDate } from '../../domain/time/formatTime.js';
import { useSheet } from '../../hooks/useSheet.js';
import { activePeerChanged } from '../../store/pairing/pairingSlice.js';
import { forgetPeer } from '../../store/pairing/pairingThunks.js';

export function SavedPeerSheet({ peer, isActive, onClose }) {
  const dispatch = useDispatch();
  const forgetPrompt = useSheet();

  function dispatchAndClose(action) {
    dispatch(action);
    onClose();
  }

  const prompt = forgetPrompt.isOpen && {
    title: `Forget ${peer.name}?`,
    message: 'Your checks stay as they are. To sync again, you will need to scan a new code.',
    actions: [
      {
        label: 'Forget device',
        variant: 'destructive',
        onPress: () => dispatchAndClose(forgetPeer(peer.deviceId)),
      },
    ],
    onClose: forgetPrompt.close,
  };
  const buttons = (
    <>
      <Button
        label={isActive ? 'Stop syncing' : 'Sync with this device'}
        variant={isActive ? 'secondary' : 'primary'}
        onPress={() => dispatchAndClose(activePeerChanged(isActive ? null : peer.deviceId))}
      />
      <Button label="Forget" variant="destructive" onPress={forgetPrompt.open} />
    </>
  );

  return (
    <Sheet title={peer.name} prompt={prompt} onClose={onClose} footer={buttons}>
      <AppText color="textSecondary">
        Paired on {formatDate(peer.pairedAt)}. Crosscheck syncs with one device at a time.
      </AppText>
    </Sheet>
  );
}
