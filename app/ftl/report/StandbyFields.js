import { SheetRows } from '../../../components/RowGroup.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { getPreviousZonedInstant } from '../../../domain/time/timeZones.js';
import { ClockTimeRow } from '../entry/ClockTimeRow.js';

const STANDBY_OPTIONS = [
  { value: null, label: 'None' },
  { value: 'airport', label: 'Airport' },
  { value: 'other', label: 'Home/hotel' },
];

/** With `followsHomeStandby`, the roster already holds the standby, and only the call is asked. */
export function StandbyFields({ duty, clock, followsHomeStandby, onChange }) {
  const { reportAt, standby } = duty;
  const changeStandby = (changes) =>
    onChange({ standby: { startAt: null, ...standby, ...changes } });
  const resolveBeforeReport = (minuteOfDay) =>
    getPreviousZonedInstant(reportAt, minuteOfDay, clock.zone);

  return (
    <>
      {(standby || !followsHomeStandby) && (
        <SegmentedControl
          label="Standby"
          options={STANDBY_OPTIONS}
          value={standby?.type ?? null}
          onChange={(type) =>
            type ? changeStandby({ type }) : onChange({ standby: null, contactAt: null })
          }
        />
      )}
      <SheetRows>
        {standby && (
          <ClockTimeRow
            title="Standby from"
            instant={standby.startAt}
            clock={clock}
            resolveInstant={resolveBeforeReport}
            onChange={(startAt) => changeStandby({ startAt })}
          />
        )}
        {(standby?.type === 'other' || followsHomeStandby) && (
          <ClockTimeRow
            title="First called at"
            instant={duty.contactAt}
            clock={clock}
            resolveInstant={resolveBeforeReport}
            onChange={(contactAt) => onChange({ contactAt })}
          />
        )}
      </SheetRows>
    </>
  );
}
