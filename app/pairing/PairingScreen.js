import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionCard } from '../../components/ActionCard.js';
import { Screen } from '../../components/Screen.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { BluetoothBanner } from '../../components/sync/BluetoothBanner.js';
import { HeldResetBanner } from '../../components/sync/HeldResetBanner.js';
import { SyncPausedBanner } from '../../components/sync/SyncPausedBanner.js';
import {
  hostPairing,
  requestBluetoothAccess,
  startCodeScan,
} from '../../store/pairing/pairingThunks.js';
import { selectPairingProgress } from '../../store/pairing/radioSlice.js';
import { DeviceNameGroup } from './DeviceNameGroup.js';
import { LinkStatusCard } from './LinkStatusCard.js';
import { PairingSheet } from './PairingSheet.js';
import { SavedPeersGroup } from './SavedPeersGroup.js';

export function PairingScreen() {
  const dispatch = useDispatch();
  // Each tab can hold this screen, and only one may show the sheet.
  const isFocused = useIsFocused();
  const pairing = useSelector(selectPairingProgress);
  const [code, setCode] = useState(null);

  async function showCode() {
    await dispatch(requestBluetoothAccess());
    setCode(dispatch(hostPairing()));
  }

  async function scanCode() {
    await dispatch(requestBluetoothAccess());
    setCode(null);
    dispatch(startCodeScan());
  }

  return (
    <Screen title="Pairing" subtitle="Over Bluetooth, without internet">
      <TwoColumnBody
        primary={
          <>
            <BluetoothBanner verb="sync" />
            <LinkStatusCard />
            <SyncPausedBanner />
            <HeldResetBanner />
          </>
        }
        secondary={
          <>
            <ActionCard
              icon="qr-code-outline"
              title="Show my code"
              subtitle="The other pilot scans it"
              onPress={showCode}
            />
            <ActionCard
              icon="scan-outline"
              title="Scan a code"
              subtitle="The other pilot shows it"
              onPress={scanCode}
            />
            <SavedPeersGroup />
            <DeviceNameGroup />
          </>
        }
      />
      {pairing && isFocused && (
        <PairingSheet pairing={pairing} code={code} onRetry={code ? showCode : scanCode} />
      )}
    </Screen>
  );
}
