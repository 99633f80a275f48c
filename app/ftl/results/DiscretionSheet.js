import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Sheet } from '../../../components/Sheet.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { useDutyClocks } from '../useDutyClocks.js';

export function DiscretionSheet({ evaluation, onClose }) {
  const { discretionLimitAt, discretionBaseMinutes, discretionMinutes } = evaluation.fdp;
  const clock = useDutyClocks(evaluation).limit;

  return (
    <Sheet title="Commander’s discretion" onClose={onClose}>
      <Banner
        tone="primary"
        title={`At most until ${clock.formatWeekdayTime(discretionLimitAt)}`}
        message={`Up to ${formatDuration(discretionMinutes)} on top of ${formatDuration(discretionBaseMinutes)}. It does not add to a rostered extension. ORO.FTL.205(f)`}
      />
      <AppText color="textSecondary">
        Only for unforeseen circumstances that arise at or after report, so the margin never counts
        it. The commander consults the whole crew and reports each use to the operator.
      </AppText>
      <AppText color="textSecondary">
        Once the last on-blocks is past the limit, the duty offers a report to share.
      </AppText>
    </Sheet>
  );
}
