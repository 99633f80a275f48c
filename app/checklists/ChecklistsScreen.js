import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { IconButton } from '../../components/IconButton.js';
import { ReceivedChecksBanner } from '../../components/peer/ReceivedChecksBanner.js';
import { SyncPausedBanner } from '../../components/peer/SyncPausedBanner.js';
import { SyncStatusButton } from '../../components/peer/SyncStatusButton.js';
import { SPACING } from '../../constants/layout.js';
import { selectSectorStartedAt } from '../../store/checklist/checklistSelectors.js';
import { startNextSector } from '../../store/checklist/checklistThunks.js';
import { selectActivePeer } from '../../store/peers/peersSlice.js';
import { ChecklistSections } from './ChecklistSections.js';
import { StaleChecksBanner } from './StaleChecksBanner.js';

export function ChecklistsScreen() {
  const dispatch = useDispatch();
  const sectorStartedAt = useSelector(selectSectorStartedAt);
  const peerName = useSelector((state) => selectActivePeer(state)?.name);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const requestReset = () => setIsConfirmingReset(true);
  const resetScope = peerName ? `, here and on ${peerName}` : '';

  const banners = (
    <>
      <SyncPausedBanner style={styles.banner} />
      <ReceivedChecksBanner onReset={requestReset} style={styles.banner} />
      <StaleChecksBanner onReset={requestReset} />
    </>
  );

  return (
    <HandbookScreen
      title="Checklists"
      status={<SyncStatusButton scope="checklist" />}
      actions={<IconButton icon="refresh" label="Next sector" onPress={requestReset} />}
    >
      {/* The key makes each sector start at the first checklist. */}
      <ChecklistSections key={sectorStartedAt} banners={banners} />
      {isConfirmingReset && (
        <ConfirmSheet
          title="Next sector"
          message={`Every checklist is unchecked and the CG is cleared${resetScope}.`}
          confirmLabel="Reset for next sector"
          onConfirm={() => dispatch(startNextSector())}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </HandbookScreen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
