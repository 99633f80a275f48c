import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSectionProgress } from '../../../store/checklist/checklistSelectors.js';
import { ProgressBar } from '../../ProgressBar.js';

export function SectionProgressBar({ section }) {
  const { checkedCount, requiredCount, completedAt } = useSelector((state) =>
    selectSectionProgress(state, section),
  );

  return (
    <ProgressBar
      label={`${section.title} progress`}
      fraction={completedAt ? 1 : checkedCount / Math.max(1, requiredCount)}
      color="successGauge"
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: 3, borderRadius: 0 },
});
