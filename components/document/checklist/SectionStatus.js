import { useSelector } from 'react-redux';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { selectSectionProgress } from '../../../store/checklist/checklistSelectors.js';
import { AppText } from '../../AppText.js';
import { StatusPill } from '../../StatusPill.js';

export function SectionStatus({ section }) {
  const { checkedCount, requiredCount, completedAt, skippedItemIds } = useSelector((state) =>
    selectSectionProgress(state, section),
  );

  if (completedAt) return <StatusPill label="Complete" icon="checkmark" tone="success" />;
  if (skippedItemIds.length > 0) {
    return (
      <StatusPill label={`${skippedItemIds.length} skipped`} icon="alert-circle" tone="caution" />
    );
  }
  return (
    <AppText variant="caption" color="textSecondary">
      {checkedCount > 0
        ? `${checkedCount} of ${requiredCount}`
        : formatCount(requiredCount, 'item')}
    </AppText>
  );
}
