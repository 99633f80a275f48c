import { SheetRows } from '../../../components/RowGroup.js';
import { ToggleRow } from '../../../components/Toggle.js';
import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import { getMinutesBetween } from '../../../domain/time/intervals.js';
import { getNextZonedInstant, getPreviousZonedInstant } from '../../../domain/time/timeZones.js';
import { ClockTimeRow } from '../entry/ClockTimeRow.js';

const SINGLE_DELAY = { undisturbed: false, secondNotificationAt: null, finalReportAt: null };

export function DelayRows({ duty, clock, onChange }) {
  const { reportAt, delay } = duty;
  const changeDelay = (changes) => onChange({ delay: { ...SINGLE_DELAY, ...delay, ...changes } });
  const resolveAfterReport = (minuteOfDay) =>
    getNextZonedInstant(reportAt, minuteOfDay, clock.zone);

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
    if (finalReportAt === null) changeDelay(SINGLE_DELAY);
    else changeDelay({ finalReportAt });
  }

  return (
    <SheetRows>
      <ClockTimeRow
        title="Delayed to"
        instant={delay?.delayedReportAt}
        clock={clock}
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
          clock={clock}
          resolveInstant={resolveAfterReport}
          onChange={changeSecondDelay}
        />
      )}
      {hasSecondDelay && (
        <ClockTimeRow
          title="Told again at"
          instant={delay.secondNotificationAt}
          clock={clock}
          resolveInstant={(minuteOfDay) =>
            getPreviousZonedInstant(delay.finalReportAt, minuteOfDay, clock.zone)
          }
          onChange={(secondNotificationAt) => changeDelay({ secondNotificationAt })}
        />
      )}
    </SheetRows>
  );
}
