import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatUtcDateTime } from '../../../domain/time/formatTime.js';
import { selectSectionProgress } from '../../../store/checklist/checklistSelectors.js';
import { ProgressBar } from '../../ProgressBar.js';
import { CardHeader } from '../CardHeader.js';
import { SectionStatus } from './SectionStatus.js';

export function SectionHeader({ document: section, isExpanded, onToggle }) {
  const { checkedCount, requiredCount, completedAt } = useSelector((state) =>
    selectSectionProgress(state, section),
  );
  const fraction = completedAt ? 1 : checkedCount / Math.max(1, requiredCount);

  return (
    <CardHeader
      title={section.title}
      subtitle={completedAt && !isExpanded ? formatUtcDateTime(completedAt) : undefined}
      status={
        <View style={styles.status}>
          <SectionStatus section={section} />
        </View>
      }
      divider={
        <ProgressBar
          label={`${section.title} progress`}
          fraction={fraction}
          color="successGauge"
          style={styles.progress}
        />
      }
      isExpanded={isExpanded}
      onToggle={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  // Every status fits, so a new one never rewraps the title and moves the items under a finger.
  status: { minWidth: 112, alignItems: 'flex-end' },
  progress: { height: 3, borderRadius: 0 },
});
