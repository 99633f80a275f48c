import { StyleSheet, View } from 'react-native';
import { StatusStrip } from '../../components/StatusStrip.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { useProgress } from '../../hooks/useProgress.js';

/** The crew may have scrolled past `checklist` before items were deferred to it. */
export function ReopenedStrip({ checklist, onPress }) {
  const { reopenedAt, deferredCount } = useProgress(checklist);
  if (!reopenedAt || deferredCount === 0) return null;

  return (
    <View style={styles.row}>
      <StatusStrip
        tone="caution"
        message={`${checklist.title} has ${formatCount(deferredCount, 'deferred item')} left`}
        actionLabel="Show"
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
