import { StyleSheet, View } from 'react-native';
import { formatUtcDateTime } from '../../../domain/time/formatTime.js';
import { useCaptionScale } from '../../../hooks/useCaptionScale.js';
import { useProgress } from '../../../hooks/useProgress.js';
import { CardHeader } from '../CardHeader.js';
import { DocumentProgressBar } from './DocumentProgressBar.js';
import { ProgressStatus } from './ProgressStatus.js';

// Every status fits, so a new one never rewraps the title and moves the items under a finger.
const STATUS_WIDTH = 120;
const STATUS_HEIGHT = 28;

export function SectionHeader({ document, isExpanded, onToggle }) {
  const { completedAt } = useProgress(document);
  const scale = useCaptionScale();
  const statusSize = { minWidth: STATUS_WIDTH * scale, minHeight: STATUS_HEIGHT * scale };

  return (
    <CardHeader
      title={document.title}
      subtitle={completedAt && !isExpanded ? formatUtcDateTime(completedAt) : undefined}
      status={
        <View style={[styles.status, statusSize]}>
          <ProgressStatus document={document} />
        </View>
      }
      divider={<DocumentProgressBar document={document} />}
      isExpanded={isExpanded}
      onToggle={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', justifyContent: 'center', marginLeft: 'auto' },
});
