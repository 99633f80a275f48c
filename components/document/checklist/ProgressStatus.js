import { formatCount } from '../../../domain/text/formatNumber.js';
import { useProgress } from '../../../hooks/useProgress.js';
import { AppText } from '../../AppText.js';
import { StatusPill } from '../../StatusPill.js';

export function ProgressStatus({ document }) {
  const {
    doneCount,
    requiredCount,
    deferredCount,
    skippedCount,
    completedAt,
    cgProblem,
    isUnreadable,
  } = useProgress(document);

  if (completedAt) return <StatusPill label="Complete" icon="checkmark" tone="success" />;
  if (cgProblem === 'differs') {
    return <StatusPill label="CGs differ" icon="warning" tone="warning" />;
  }
  if (isUnreadable) return <StatusPill label="Incomplete" icon="warning" tone="warning" />;
  if (deferredCount > 0 || skippedCount > 0) {
    const label = deferredCount > 0 ? `${deferredCount} deferred` : `${skippedCount} skipped`;
    return <StatusPill label={label} icon="alert-circle" tone="caution" />;
  }
  if (requiredCount === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {doneCount > 0 ? `${doneCount} of ${requiredCount}` : formatCount(requiredCount, 'item')}
    </AppText>
  );
}
