import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { IconButton } from '../../components/IconButton.js';
import { BluetoothBanner } from '../../components/sync/BluetoothBanner.js';
import { HeldResetBanner } from '../../components/sync/HeldResetBanner.js';
import { ReceivedChecksBanner } from '../../components/sync/ReceivedChecksBanner.js';
import { SyncPausedBanner } from '../../components/sync/SyncPausedBanner.js';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton.js';
import { SPACING } from '../../constants/layout.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectSectorStartedAt } from '../../store/checklist/checklistSelectors.js';
import { selectActivePeer } from '../../store/pairing/pairingSlice.js';
import { ChecklistSections } from './ChecklistSections.js';
import { NextSectorPrompt } from './NextSectorPrompt.js';
import { StaleChecksBanner } from './StaleChecksBanner.js';

export function ChecklistsScreen() {
  const sectorStartedAt = useSelector(selectSectorStartedAt);
  const isPaired = useSelector((state) => Boolean(selectActivePeer(state)));
  const resetPrompt = useSheet();

  const banners = (
    <>
      {isPaired && <BluetoothBanner verb="sync" style={styles.banner} />}
      <SyncPausedBanner style={styles.banner} />
      <HeldResetBanner style={styles.banner} />
      <ReceivedChecksBanner style={styles.banner} />
      <StaleChecksBanner />
    </>
  );

  return (
    <HandbookScreen
      title="Checklists"
      status={<SyncStatusButton topicName="checklist" />}
      actions={<IconButton icon="refresh" label="Next sector" onPress={resetPrompt.open} />}
    >
      {/* The key makes each sector start at the first checklist. */}
      <ChecklistSections key={sectorStartedAt} banners={banners} />
      {resetPrompt.isOpen && <NextSectorPrompt onClose={resetPrompt.close} />}
    </HandbookScreen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
