import { SheetRows } from '../../../components/RowGroup.js';
import { ToggleRow } from '../../../components/Toggle.js';
import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import {
  getMinutesBetween,
  getNextClockInstant,
  getPreviousClockInstant,
} from '../../../domain/time/intervals.js';
import { ClockTimeRow } from '../entry/ClockTimeRow.js';
import { useEntryZone } from '../useEntryZone.js';

export function DelayRows({ duty, onChange }) {
  const { reportAt, delay } = duty;
  const zone = useEntryZone(duty);
  const changeDelay = (changes) => onChange({ delay: { ...delay, ...changes } });
  const resolveAfterReport = (minuteOfDay) =>
    getNextClockInstant(reportAt, minuteOfDay, zone.offsetMinutes);

  const hasSecondDelay = Boolean(delay?.finalReportAt);
  const canBeRestPeriod =
    delay !== null &&
    !hasSecondDelay &&
    getMinutesBetween(reportAt, delay.delayedReportAt) >=
      tables.delayedReporting.restPeriodFromDelayMinutes;

  function changeFirstDelay(delayedReportAt) {
    if (delayedReportAt === null) onChange({ delay: null });
    else changeDelay({ delayedReportAt });
  }

  function changeSecondDelay(finalReportAt) {
    if (finalReportAt === null) onChange({ delay: { delayedReportAt: delay.delayedReportAt } });
    else changeDelay({ finalReportAt });
  }

  return (
    <SheetRows>
      <ClockTimeRow
        title="Delayed to"
        instant={delay?.delayedReportAt}
        zone={zone}
        resolveInstant={resolveAfterReport}
        onChange={changeFirstDelay}
      />
      {canBeRestPeriod && (
        <ToggleRow
          title="Undisturbed until then"
          subtitle="The delay counts as a rest period"
          isOn={Boolean(delay.undisturbed)}
          onChange={(undisturbed) => changeDelay({ undisturbed })}
        />
      )}
      {delay && (
        <ClockTimeRow
          title="Delayed again to"
          instant={delay.finalReportAt}
          zone={zone}
          resolveInstant={resolveAfterReport}
          onChange={changeSecondDelay}
        />
      )}
      {hasSecondDelay && (
        <ClockTimeRow
          title="Told again at"
          instant={delay.secondNotificationAt}
          zone={zone}
          resolveInstant={(minuteOfDay) =>
            getPreviousClockInstant(delay.finalReportAt, minuteOfDay, zone.offsetMinutes)
          }
          onChange={(secondNotificationAt) => changeDelay({ secondNotificationAt })}
        />
      )}
    </SheetRows>
  );
}
