import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { SPACING } from '../../constants/layout.js';
import { MAX_ENTRY_AGE_MS } from '../../domain/checklist/entryAge.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useSheet } from '../../hooks/useSheet.js';
import {
  selectCgEnteredAt,
  selectOldestCheckAt,
} from '../../store/checklist/checklistSelectors.js';
import { NextSectorPrompt } from './NextSectorPrompt.js';

function describeStaleEntries({ oldestCheckAt, cgEnteredAt, now }) {
  if (now - oldestCheckAt > MAX_ENTRY_AGE_MS) {
    return {
      title: 'Checks from an earlier flight?',
      message: `The first item was checked on ${formatUtcDateTime(oldestCheckAt)}, more than 12 hours ago.`,
    };
  }
  if (now - cgEnteredAt > MAX_ENTRY_AGE_MS) {
    return {
      title: 'CG from an earlier flight?',
      message: `The CG was entered on ${formatUtcDateTime(cgEnteredAt)}, more than 12 hours ago.`,
    };
  }
  return null;
}

export function StaleChecksBanner() {
  const oldestCheckAt = useSelector(selectOldestCheckAt);
  const cgEnteredAt = useSelector(selectCgEnteredAt);
  const now = useCurrentTime(MINUTE_MS);
  const resetPrompt = useSheet();
  const texts = describeStaleEntries({ oldestCheckAt, cgEnteredAt, now });

  return (
    <>
      {texts && (
        <Banner
          {...texts}
          actions={[{ label: 'Reset checklists', onPress: resetPrompt.open }]}
          style={styles.banner}
        />
      )}
      {resetPrompt.isOpen && <NextSectorPrompt onClose={resetPrompt.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
