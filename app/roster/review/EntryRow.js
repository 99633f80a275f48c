import { StatusPill } from '../../../components/StatusPill.js';
import { isDutyEndKnown } from '../../../domain/ftl/dutyTimes.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDutyName } from '../../ftl/dutyText.js';
import { DutyRow } from '../../ftl/roster/DutyRow.js';

const OMITTED_LABELS = { removed: 'Removed', leftOut: 'Left out' };

const formatTimes = ({ duty, startAt, endAt }, clock) =>
  `${duty.reportAt === null ? '?' : clock.formatClock(startAt)}–${isDutyEndKnown(duty) ? clock.formatClock(endAt) : '?'}`;

/** "Was VIE CDG VIE · 05:15–11:40", with only what differs. */
function describeChange({ result, savedResult }, clock) {
  const [texts, savedTexts] = [result, savedResult].map((version) => [
    clock.formatDay(version.startAt),
    formatDutyName(version.duty),
    formatTimes(version, clock),
  ]);
  const differences = savedTexts.filter((text, index) => text !== texts[index]);
  return differences.length > 0 ? `Was ${joinTexts(differences)}` : 'Sectors changed';
}

/** One duty of a review. */
export function EntryRow({ entry, clock, onPress }) {
  const { change, result } = entry;
  const omittedLabel = OMITTED_LABELS[change];

  return (
    <DutyRow
      result={result}
      clock={clock}
      accessibilityHint="Shows its sectors and findings"
      onPress={onPress}
      {...(omittedLabel && {
        titleColor: 'textSecondary',
        pill: <StatusPill icon="remove-circle" label={omittedLabel} />,
      })}
      {...(change === 'changed' && {
        subtitle: `${formatTimes(result, clock)}\n${describeChange(entry, clock)}`,
      })}
    />
  );
}
