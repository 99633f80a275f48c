import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { isFromMetar } from '../../../domain/holdover/conditions.js';
import { evaluateInputs } from '../../../domain/holdover/evaluateInputs.js';
import { getTimeName } from '../../../domain/holdover/formatHoldover.js';
import { createTimer, shortenTimer } from '../../../domain/holdover/timer.js';
import { isTreatmentAbandoned } from '../../../domain/holdover/treatment.js';
import { findWeatherCondition } from '../../../domain/holdover/weatherConditions.js';
import { formatUtcDateTime } from '../../../domain/time/formatTime.js';
import { formatLimits, formatTemperature } from '../holdoverTexts.js';

const PreviewRow = (rowProps) => <ListRow valueColor="text" {...rowProps} />;

/** What applying `conditions` to `holdover` gives. */
export function MetarPreview({ holdover, conditions, now }) {
  const timer = isTreatmentAbandoned(holdover, now) ? null : holdover.timer;
  const { inputs, metar } = conditions;
  const result = evaluateInputs(inputs);
  const nextTimer = timer ? shortenTimer(timer, result) : createTimer({ startAt: 0 }, result);
  const replacedCondition = findWeatherCondition(holdover.inputs.weatherCondition);
  const replacesLaterWeather =
    replacedCondition &&
    replacedCondition.id !== inputs.weatherCondition &&
    holdover.enteredAtByInput.weatherCondition > metar.observedAt;

  return (
    <SheetRows>
      <PreviewRow title="Observed" value={formatUtcDateTime(metar.observedAt)} />
      <PreviewRow
        title="Temperature"
        subtitle={isFromMetar(conditions, 'oatC') ? null : 'Not in this report'}
        value={inputs.oatC === null ? 'Enter next' : formatTemperature(inputs.oatC)}
      />
      <PreviewRow
        title="Weather"
        subtitle={
          replacesLaterWeather && `Replaces a later entry: ${replacedCondition.title.toLowerCase()}`
        }
        valueColor={replacesLaterWeather ? 'caution' : 'text'}
        value={findWeatherCondition(inputs.weatherCondition)?.title ?? 'Not known yet'}
      />
      {nextTimer.limits && (
        <PreviewRow
          title={`${getTimeName(nextTimer)} time`}
          subtitle={timer && `Running with ${formatLimits(timer.limits).toLowerCase()}`}
          value={formatLimits(nextTimer.limits)}
          valueColor={nextTimer.limits.maxMinutes > 0 ? 'text' : 'warning'}
        />
      )}
    </SheetRows>
  );
}
