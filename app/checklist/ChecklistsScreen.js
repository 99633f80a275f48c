import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { HandbookScreen } from '../../components/HandbookScreen.js';
import { IconButton } from '../../components/IconButton.js';
import { ReceivedChecksBanner } from '../../components/sync/ReceivedChecksBanner.js';
import { SyncPausedBanner } from '../../components/sync/SyncPausedBanner.js';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton.js';
import { SPACING } from '../../constants/layout.js';
import { selectSectorStartedAt } from '../../store/checklist/checklistSelectors.js';
import { ChecklistSections } from './ChecklistSections.js';
import { NextSectorSheet } from './NextSectorSheet.js';
import { StaleChecksBanner } from './StaleChecksBanner.js';

export function ChecklistsScreen() {
  const sectorStartedAt = useSelector(selectSectorStartedAt);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const requestReset = () => setIsConfirmingReset(true);

  const banners = (
    <>
      <SyncPausedBanner style={styles.banner} />
      <ReceivedChecksBanner onReset={requestReset} style={styles.banner} />
      <StaleChecksBanner />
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
      {isConfirmingReset && <NextSectorSheet onClose={() => setIsConfirmingReset(false)} />}
    </HandbookScreen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
