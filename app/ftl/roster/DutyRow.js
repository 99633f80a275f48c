import { StatusPill } from '../../../components/StatusPill.js';
import { getDayIndex, parseDayIndex } from '../../../domain/ftl/calendarDates.js';
import { isDutyEndKnown } from '../../../domain/ftl/dutyTimes.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { getZonedDate } from '../../../domain/time/timeZones.js';
import { formatDutyName, formatRoute, getStatusPillProps } from '../dutyText.js';
import { RULE_TEXTS } from '../findings/findingTexts.js';
import { DayBar } from './DayBar.js';
import { RosterRow } from './RosterRow.js';

/** The first finding of a result of checkRoster, otherwise the margin of a flight duty. */
function DutyPill({ result }) {
  const { duty, findings, marginMinutes, status } = result;
  const [finding] = findings;
  if (status === null) {
    return duty.type === 'flight' && <StatusPill icon="help-circle" label="Not checked" />;
  }
  const label = finding
    ? RULE_TEXTS[finding.rule].getLabel(finding)
    : formatDuration(marginMinutes);
  return <StatusPill {...getStatusPillProps(result)} label={label} />;
}

/**
 * A result of checkRoster in the times of `clock`, from createClock, on its first day or on `date`.
 * Its bar draws `barResults`. Takes the other props of RosterRow.
 */
export function DutyRow({
  result,
  clock,
  date = getZonedDate(result.startAt, clock.zone),
  barResults = [result],
  ...rowProps
}) {
  const { duty, startAt, endAt } = result;
  const dayCount = getDayIndex(endAt, clock.zone) - parseDayIndex(date);
  const startsOnDate = getZonedDate(startAt, clock.zone) === date;
  const endText = isDutyEndKnown(duty)
    ? `${clock.formatClock(endAt)}${dayCount > 0 ? ` +${dayCount}` : ''}`
    : '?';
  const startText =
    duty.reportAt === null
      ? '?'
      : `${startsOnDate ? '' : `${clock.formatWeekday(startAt)} `}${clock.formatClock(startAt)}`;
  const isNamedPositioning = duty.type === 'positioning' && formatRoute(duty.sectors) !== '';

  return (
    <RosterRow
      date={date}
      title={formatDutyName(duty)}
      titleColor={startsOnDate ? 'text' : 'textSecondary'}
      subtitle={joinTexts([`${startText}–${endText}`, isNamedPositioning && 'Positioning'])}
      bar={<DayBar date={date} zone={clock.zone} results={barResults} />}
      pill={startsOnDate && <DutyPill result={result} />}
      {...rowProps}
    />
  );
}
