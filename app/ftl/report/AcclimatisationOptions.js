import { useSelector } from 'react-redux';
import { OptionRow } from '../../../components/OptionSheet.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { calculateAcclimatisation, isDistantZone } from '../../../domain/ftl/acclimatisation.js';
import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import { selectHomeBaseOffsetMinutes } from '../../../store/ftl/dutySlice.js';
import { formatAcclimatisation } from '../dutyText.js';
import { listElapsedOptions } from '../entry/listElapsedOptions.js';
import { UTC_OFFSET_OPTIONS } from '../entry/utcOffsetOptions.js';

const ELAPSED_OPTIONS = listElapsedOptions(tables.acclimatisation);

export function AcclimatisationOptions({ duty, onChange }) {
  const homeBaseOffsetMinutes = useSelector(selectHomeBaseOffsetMinutes);
  const { localOffsetMinutes } = duty;
  const {
    type = 'otherZone',
    acclimatisedOffsetMinutes = homeBaseOffsetMinutes ?? localOffsetMinutes,
    elapsedMinutes = null,
  } = duty.acclimatisation ?? {};
  const isDistant = isDistantZone(acclimatisedOffsetMinutes, localOffsetMinutes);

  const changeOtherZone = (changes) =>
    onChange({
      acclimatisation: { type: 'otherZone', acclimatisedOffsetMinutes, elapsedMinutes, ...changes },
    });

  function renderElapsedOption({ value, label }) {
    const result = calculateAcclimatisation({
      acclimatisedOffsetMinutes,
      localOffsetMinutes,
      elapsedMinutes: value,
    });
    return (
      <OptionRow
        key={value}
        title={label}
        subtitle={`${formatAcclimatisation(result)} (${result.state})`}
        isSelected={value === elapsedMinutes}
        onPress={() => changeOtherZone({ elapsedMinutes: value })}
      />
    );
  }

  return (
    <>
      <SheetRows>
        <SelectRow
          title="Last acclimatised in"
          options={UTC_OFFSET_OPTIONS}
          value={acclimatisedOffsetMinutes}
          onChange={(value) => changeOtherZone({ acclimatisedOffsetMinutes: value })}
        />
      </SheetRows>
      {isDistant && (
        <>
          <SectionLabel>Time since you reported there</SectionLabel>
          <SheetRows>{ELAPSED_OPTIONS.map(renderElapsedOption)}</SheetRows>
        </>
      )}
      <SectionLabel>{isDistant ? 'Or choose your state' : 'Your state'}</SectionLabel>
      <SheetRows>
        <OptionRow
          title="Acclimatised here"
          subtitle="Local time sets the limit"
          isSelected={type === 'local' || (type === 'otherZone' && !isDistant)}
          onPress={() => onChange({ acclimatisation: { type: 'local' } })}
        />
        <OptionRow
          title="Unknown state"
          subtitle="Also after moving on to another zone"
          isSelected={type === 'unknown'}
          onPress={() => onChange({ acclimatisation: { type: 'unknown' } })}
        />
      </SheetRows>
    </>
  );
}
