import { StyleSheet } from 'react-native';
import { useProgress } from '../../../hooks/useProgress.js';
import { ProgressBar } from '../../ProgressBar.js';

export function DocumentProgressBar({ document }) {
  const { doneCount, requiredCount, cgProblem } = useProgress(document);

  return (
    <ProgressBar
      label={`${document.title} progress`}
      fraction={doneCount / Math.max(1, requiredCount)}
      color={cgProblem === 'differs' ? 'warningGauge' : 'successGauge'}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: 3, borderRadius: 0 },
});
