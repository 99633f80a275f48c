import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { formatTimeRange } from '../../domain/crewRest/rotations.js';
import { getActualReportAt } from '../../domain/ftl/delayedReporting.js';
import { getWorkStartAt } from '../../domain/ftl/dutyTimes.js';
import { isSectorEmpty } from '../../domain/ftl/sectors.js';
import { listAlarmChanges } from '../../domain/share/alarmChanges.js';
import { formatUtcTime } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectReplacedCrewRest, selectReplacedDuty } from '../../store/share/shareSelectors.js';
import { PILOT_COUNT_LABELS } from '../ftl/dutyText.js';
import { useDutyClocks } from '../ftl/useDutyClocks.js';
import { SummaryList } from './SummaryList.js';

function ReplacedDutyBanner({ duty }) {
  const { report } = useDutyClocks({ duty });
  return (
    <Banner
      title="Replaces your duty"
      message={`Report ${report.formatDayAndTime(getWorkStartAt(duty))}.`}
    />
  );
}

function describeAlarmChange({ crewLabel, alarmAt, nextAlarmAt }) {
  const alarmText = `Your ${formatUtcTime(alarmAt)} alarm for ${crewLabel}`;
  if (nextAlarmAt === null) return `${alarmText} will be removed.`;
  if (nextAlarmAt === alarmAt) return `${alarmText} stays set.`;
  return `${alarmText} moves to ${formatUtcTime(nextAlarmAt)}.`;
}

function ReplacedRestBanner({ receivedPeriods }) {
  const now = useCurrentTime(MINUTE_MS);
  const crewRest = useSelector(selectReplacedCrewRest);
  if (crewRest.periods.length === 0) return null;

  const sentences = listAlarmChanges(crewRest, receivedPeriods, now).map(describeAlarmChange);
  if (sentences.length === 0) sentences.push('You have no alarm set.');
  if (crewRest.cruiseTimer) sentences.push('Your cruise timer stops.');
  return (
    <Banner
      title={receivedPeriods.length > 0 ? 'Replaces your crew rest' : 'Removes your crew rest'}
      message={sentences.join(' ')}
    />
  );
}

function DutySummary({ duty }) {
  const { report: clock } = useDutyClocks({ duty });
  const formatTime = (instant) => (instant ? clock.formatClock(instant) : 'not set');
  const sectorRows = duty.sectors.map((sector, index) => ({
    label: sector.isPositioning ? `Sector ${index + 1}, positioning` : `Sector ${index + 1}`,
    value: isSectorEmpty(sector)
      ? 'No times'
      : `${formatTime(sector.offBlocksAt)} – ${formatTime(sector.onBlocksAt)}`,
  }));

  return (
    <SummaryList
      title={`${clock.formatDay(getWorkStartAt(duty))} · ${clock.fullLabel}`}
      rows={[
        { label: 'Report', value: formatTime(duty.reportAt) },
        duty.delay && { label: 'Delayed to', value: formatTime(getActualReportAt(duty)) },
        { label: 'Crew', value: PILOT_COUNT_LABELS[duty.augmentation] },
        ...sectorRows,
      ]}
    />
  );
}

/** A received duty and crew rest, below what accepting them replaces. */
export function DutyOffer({ offer: { duty, periods } }) {
  const ownDuty = useSelector(selectReplacedDuty);
  const periodRows = periods.map((period) => ({
    label: period.crewLabel,
    value: formatTimeRange(period),
  }));

  return (
    <>
      {duty && ownDuty && <ReplacedDutyBanner duty={ownDuty} />}
      <ReplacedRestBanner receivedPeriods={periods} />
      {duty && <DutySummary duty={duty} />}
      {periods.length > 0 && <SummaryList title="Crew rest · UTC" rows={periodRows} />}
      {(duty ?? ownDuty) && (
        <AppText variant="caption" color="textSecondary">
          You keep your crew type and history. Your limit shows once you confirm your own details.
        </AppText>
      )}
    </>
  );
}
