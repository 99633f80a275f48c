import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Sheet } from '../../../components/Sheet.js';
import { hasSectors } from '../../../domain/ftl/sectors.js';
import { formatUtcDateTime } from '../../../domain/time/formatTime.js';
import { formatZoneCity } from '../../../domain/time/timeZones.js';
import { CalculationLines } from '../results/CalculationLines.js';
import { useEditDuty } from '../useEditDuty.js';
import { RestRows } from './RestRows.js';
import { explainRest, REST_LOCATION_OPTIONS } from './restText.js';

/** `clock` is that of the place of rest. */
export function MinimumRestSheet({ evaluation, clock, onClose }) {
  const { duty, rest, origin, destination } = evaluation;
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
          title={clock.formatDayAndTime(rest.earliestReportAt)}
          message={`Earliest next report · ${formatUtcDateTime(rest.earliestReportAt)}`}
        />
      ) : (
        <Banner
          tone="neutral"
          message="Enter the report and the last on-blocks to see the earliest next report."
        />
      )}
      <SegmentedControl
        label="Place of rest"
        options={REST_LOCATION_OPTIONS}
        value={duty.restLocation ?? (destination.isHome ? 'home' : 'away')}
        onChange={(restLocation) => editDuty({ restLocation })}
      />
      {duty.restLocation === 'home_with_accommodation' && (
        <Banner
          tone="neutral"
          message="Only if the operator provides your own room at home base."
        />
      )}
      {destination.missing?.code === 'restZone' && hasSectors(duty) && (
        <Banner
          title="In which zone do you rest?"
          message="Until you choose, the rest is at least 14:00, as after crossing 4 time zones."
          actions={[
            {
              label: `On ${formatZoneCity(origin.timeZone)} time`,
              onPress: () => editDuty({ restTimeZone: origin.timeZone }),
            },
          ]}
        />
      )}
      <RestRows evaluation={evaluation} />
      {rest && (
        <>
          <SectionLabel>How it is calculated</SectionLabel>
          <CalculationLines lines={explainRest(evaluation, clock)} />
        </>
      )}
    </Sheet>
  );
}
