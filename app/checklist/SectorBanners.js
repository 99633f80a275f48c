import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { BluetoothBanner } from '../../components/sync/BluetoothBanner.js';
import { HeldResetBanner } from '../../components/sync/HeldResetBanner.js';
import { ReceivedChecksBanner } from '../../components/sync/ReceivedChecksBanner.js';
import { SyncPausedBanner } from '../../components/sync/SyncPausedBanner.js';
import { TapGuardView } from '../../components/TapGuard.js';
import { SPACING } from '../../constants/layout.js';
import { parseKey } from '../../domain/checklist/entryKeys.js';
import { selectReceivedKeys, selectStartedIds } from '../../store/checklist/checklistSelectors.js';
import { selectIsPaired } from '../../store/pairing/pairingSlice.js';
import { selectOpenProcedureId } from '../../store/procedures/openProcedureSlice.js';
import { CgDifferenceBanner } from './CgDifferenceBanner.js';
import { StaleChecksBanner } from './StaleChecksBanner.js';

// Below the list, a banner that appears or closes moves no row.
function BannerArea({ children }) {
  return (
    <ScrollView persistentScrollbar style={styles.area}>
      <TapGuardView>{children}</TapGuardView>
    </ScrollView>
  );
}

export function ChecklistBanners() {
  const isPaired = useSelector(selectIsPaired);
  return (
    <BannerArea>
      <CgDifferenceBanner style={styles.banner} />
      <HeldResetBanner style={styles.banner} />
      <ReceivedChecksBanner style={styles.banner} />
      <StaleChecksBanner style={styles.banner} />
      <SyncPausedBanner style={styles.banner} />
      {isPaired && <BluetoothBanner verb="sync" style={styles.banner} />}
    </BannerArea>
  );
}

/** Takes space from a procedure only to question its own checks. */
export function ProcedureBanners() {
  const procedureId = useSelector(selectOpenProcedureId);
  const isStarted = useSelector((state) => selectStartedIds(state).includes(procedureId));
  const hasReceivedChecks = useSelector((state) =>
    selectReceivedKeys(state).some((key) => parseKey(key).documentId === procedureId),
  );
  if (!isStarted) return null;

  return (
    <BannerArea>
      <HeldResetBanner style={styles.banner} />
      {hasReceivedChecks && <ReceivedChecksBanner style={styles.banner} />}
      <StaleChecksBanner procedureId={procedureId} style={styles.banner} />
    </BannerArea>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, maxHeight: '45%' },
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
