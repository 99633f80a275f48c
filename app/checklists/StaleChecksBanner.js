import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { SPACING } from '../../constants/layout.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectOldestCheckAt } from '../../store/checklist/checklistSelectors.js';

const MAX_CHECK_AGE_MS = 12 * HOUR_MS;

export function StaleChecksBanner({ onReset }) {
  const oldestCheckAt = useSelector(selectOldestCheckAt);
  const now = useCurrentTime(MINUTE_MS);
  if (now - oldestCheckAt <= MAX_CHECK_AGE_MS) return null;

  return (
    <Banner
      title="Checks from an earlier flight?"
      message={`The first item was checked on ${formatUtcDateTime(oldestCheckAt)}, more than 12 hours ago.`}
      actions={[{ label: 'Reset checklists', onPress: onReset }]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
