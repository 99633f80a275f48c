import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Sheet } from '../../../components/Sheet.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import {
  formatDuration,
  formatUtcDateTime,
  formatUtcOffset,
} from '../../../domain/time/formatTime.js';
import { joinTexts } from '../dutyText.js';
import { SheetRow } from '../entry/SheetRow.js';
import { CalculationLines } from '../results/CalculationLines.js';
import { useEditDuty } from '../useEditDuty.js';
import { RestRows } from './RestRows.js';
import { explainRest, formatRestTime, REST_LOCATION_OPTIONS } from './restText.js';

function MinimumRestSheet({ duty, rest, onClose }) {
  const editDuty = useEditDuty(duty);

  return (
    <Sheet
      title="Minimum rest"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {rest ? (
        <Banner
          tone="primary"
          icon="moon"
          title={formatRestTime(rest.earliestReportAt, rest.offsetMinutes)}
          message={`Earliest next report · ${formatUtcDateTime(rest.earliestReportAt)}`}
        />
      ) : (
        <Banner
          tone="neutral"
          message="Enter the last on-blocks to see the earliest next report."
        />
      )}
      <SegmentedControl
        label="Place of rest"
        options={REST_LOCATION_OPTIONS}
        value={duty.restLocation}
        onChange={(restLocation) => editDuty({ restLocation })}
      />
      {duty.restLocation === 'home_with_accommodation' && (
        <Banner
          tone="neutral"
          message="Only if the operator provides your own room at home base."
        />
      )}
      {rest?.isZoneUnknown && (
        <Banner
          title="In which zone do you rest?"
          message="Until you choose, the rest is at least 14:00, as after crossing 4 time zones."
          actions={[
            {
              label: `Same as the report, ${formatUtcOffset(duty.localOffsetMinutes)}`,
              onPress: () => editDuty({ restOffsetMinutes: duty.localOffsetMinutes }),
            },
          ]}
        />
      )}
      <RestRows duty={duty} />
      {rest && (
        <>
          <SectionLabel>How it is calculated</SectionLabel>
          <CalculationLines lines={explainRest(rest, duty)} />
        </>
      )}
    </Sheet>
  );
}

/** `rest` is a result of calculateRestAfterDuty. */
export function MinimumRestRow({ duty, rest }) {
  const { label } = REST_LOCATION_OPTIONS.find(({ value }) => value === duty.restLocation);
  return (
    <SheetRow
      title="Minimum rest"
      subtitle={
        rest
          ? joinTexts([
              label,
              rest.isZoneUnknown && 'Zone not chosen',
              rest.localNights > 0 && formatCount(rest.localNights, 'local night'),
            ])
          : 'Needs the last on-blocks'
      }
      value={rest ? formatDuration(rest.minRestMinutes) : undefined}
      renderSheet={(onClose) => <MinimumRestSheet duty={duty} rest={rest} onClose={onClose} />}
    />
  );
}
