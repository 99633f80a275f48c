import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatUtcDateTime } from '../../../domain/time/formatTime.js';
import { selectSectionProgress } from '../../../store/checklist/checklistSelectors.js';
import { CardHeader } from '../CardHeader.js';
import { useCaptionScale } from '../useCaptionScale.js';
import { SectionProgressBar } from './SectionProgressBar.js';
import { SectionStatus } from './SectionStatus.js';

// Every status fits, so a new one never rewraps the title and moves the items under a finger.
const STATUS_WIDTH = 120;
const STATUS_HEIGHT = 28;

export function SectionHeader({ document: section, isExpanded, onToggle }) {
  const completedAt = useSelector((state) => selectSectionProgress(state, section).completedAt);
  const scale = useCaptionScale();
  const statusSize = { minWidth: STATUS_WIDTH * scale, minHeight: STATUS_HEIGHT * scale };

  return (
    <CardHeader
      title={section.title}
      subtitle={completedAt && !isExpanded ? formatUtcDateTime(completedAt) : undefined}
      status={
        <View style={[styles.status, statusSize]}>
          <SectionStatus section={section} />
        </View>
      }
      divider={<SectionProgressBar section={section} />}
      isExpanded={isExpanded}
      onToggle={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', justifyContent: 'center', marginLeft: 'auto' },
});
