import { formatUtcDateTime } from '../../../domain/time/formatTime.js';
import { useProgress } from '../../../hooks/useProgress.js';
import { EndMarker } from '../EndMarker.js';

/** The end of a checklist or procedure. It reports skipped items, which can be out of view. */
export function ProgressEndMarker({ document, label }) {
  const { completedAt, skippedCount } = useProgress(document);
  if (completedAt) {
    return <EndMarker label={`Complete ${formatUtcDateTime(completedAt)}`} color="success" />;
  }
  if (skippedCount > 0) {
    return <EndMarker label={`End · ${skippedCount} skipped`} color="caution" />;
  }
  return <EndMarker label={label} />;
}
