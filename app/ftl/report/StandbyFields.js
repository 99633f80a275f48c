import { SheetRows } from '../../../components/RowGroup.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { getPreviousClockInstant } from '../../../domain/time/intervals.js';
import { ClockTimeRow } from '../entry/ClockTimeRow.js';
import { useEntryZone } from '../useEntryZone.js';

const STANDBY_OPTIONS = [
  { value: null, label: 'None' },
  { value: 'airport', label: 'Airport' },
  { value: 'other', label: 'Home/hotel' },
];

export function StandbyFields({ duty, onChange }) {
  const { reportAt, standby } = duty;
  const zone = useEntryZone(duty);
  const changeStandby = (changes) =>
    onChange({ standby: { startAt: null, contactAt: null, ...standby, ...changes } });
  const resolveBeforeReport = (minuteOfDay) =>
    getPreviousClockInstant(reportAt, minuteOfDay, zone.offsetMinutes);

  return (
    <>
      <SegmentedControl
        label="Standby"
        options={STANDBY_OPTIONS}
        value={standby?.type ?? null}
        onChange={(type) => (type ? changeStandby({ type }) : onChange({ standby: null }))}
      />
      {standby && (
        <SheetRows>
          <ClockTimeRow
            title="Standby from"
            instant={standby.startAt}
            zone={zone}
            resolveInstant={resolveBeforeReport}
            onChange={(startAt) => changeStandby({ startAt })}
          />
          {standby.type === 'other' && (
            <ClockTimeRow
              title="First called at"
              instant={standby.contactAt}
              zone={zone}
              resolveInstant={resolveBeforeReport}
              onChange={(contactAt) => changeStandby({ contactAt })}
            />
          )}
        </SheetRows>
      )}
    </>
  );
}
