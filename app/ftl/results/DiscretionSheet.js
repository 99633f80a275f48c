import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Sheet } from '../../../components/Sheet.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { useEntryZone } from '../useEntryZone.js';

export function DiscretionSheet({ duty, evaluation, onClose }) {
  const { discretionLimitAt, discretionBaseMinutes, discretionMinutes } = evaluation.fdp;
  const zone = useEntryZone(duty);

  return (
    <Sheet title="Commander’s discretion" onClose={onClose}>
      <Banner
        tone="primary"
        title={`At most until ${zone.formatWeekdayTime(discretionLimitAt)}`}
        message={`Up to ${formatDuration(discretionMinutes)} on top of ${formatDuration(discretionBaseMinutes)}. It does not add to a rostered extension. ORO.FTL.205(f)`}
      />
      <AppText color="textSecondary">
        Only for unforeseen circumstances that arise at or after report, so the margin never counts
        it. The commander consults the whole crew and reports each use to the operator.
      </AppText>
      <AppText color="textSecondary">
        Enter the actual on-blocks. Any time past the limit is recorded as discretion when you close
        the duty.
      </AppText>
    </Sheet>
  );
}
