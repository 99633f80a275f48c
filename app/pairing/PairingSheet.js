import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { LoadingView } from '../../components/LoadingView.js';
import { Sheet } from '../../components/Sheet.js';
import { BluetoothBanner } from '../../components/sync/BluetoothBanner.js';
import { cancelPairing, confirmPairing } from '../../store/pairing/pairingThunks.js';
import { selectIsBluetoothBlocked } from '../../store/pairing/radioSlice.js';
import { PAIRING_FAILURES } from './pairingFailures.js';
import { PairingMessage } from './PairingMessage.js';
import { CodeStep, ConfirmStep, ScanStep } from './pairingSteps.js';

function StepContent({ pairing, code }) {
  const isBluetoothBlocked = useSelector(selectIsBluetoothBlocked);
  if (isBluetoothBlocked) return <BluetoothBanner verb="pair" />;

  switch (pairing.step) {
    case 'showingCode':
      return <CodeStep code={code} />;
    case 'scanning':
      return <ScanStep />;
    case 'connecting':
      return (
        <>
          <BluetoothBanner verb="pair" />
          <LoadingView message="Connecting to the other device" />
        </>
      );
    case 'finishing':
      return <LoadingView message="Finishing on both devices" />;
    case 'confirming':
      return (
        <ConfirmStep peerName={pairing.peerName} verificationCode={pairing.verificationCode} />
      );
    default:
      return <PairingMessage tone="caution" {...PAIRING_FAILURES[pairing.failure.code]} />;
  }
}

export function PairingSheet({ pairing, code, onRetry }) {
  const dispatch = useDispatch();
  const { step, failure, isConfirmed } = pairing;
  const isCameraRefused = failure?.code === 'cameraRefused';
  const handleClose = () => dispatch(cancelPairing());

  const buttons = (
    <>
      {step === 'confirming' && (
        <Button
          label={isConfirmed ? 'Waiting for the other device' : 'Confirm pairing'}
          isBusy={isConfirmed}
          onPress={() => dispatch(confirmPairing())}
        />
      )}
      {isCameraRefused && <Button label="Open settings" onPress={() => Linking.openSettings()} />}
      {step === 'failed' && (
        <Button
          label="Try again"
          variant={isCameraRefused ? 'secondary' : 'primary'}
          onPress={onRetry}
        />
      )}
      <Button label="Cancel" variant="secondary" onPress={handleClose} />
    </>
  );

  return (
    <Sheet title="Pair a device" onClose={handleClose} footer={buttons}>
      <StepContent pairing={pairing} code={code} />
    </Sheet>
  );
}
