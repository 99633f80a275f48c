import { StyleSheet } from 'react-native';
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
      status={<SectionStatus section={section} />}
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
  progress: { height: 3, borderRadius: 0 },
});
