import { AppText } from '../../../components/AppText.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { FieldsSheet } from '../entry/FieldsSheet.js';
import { useEntryZoneSetting } from '../entry/useEntryZoneSetting.js';
import { UTC_OFFSET_OPTIONS } from '../entry/utcOffsetOptions.js';

export function TimeZoneSheet({ duty, onChangeOffset, onClose }) {
  const entryZoneSetting = useEntryZoneSetting();
  return (
    <FieldsSheet title="Time zone" onClose={onClose}>
      <AppText color="textSecondary">
        Every local time of this duty is in the zone where you report, wherever you land.
      </AppText>
      <SheetRows>
        <SelectRow
          title="Zone where you report"
          options={UTC_OFFSET_OPTIONS}
          value={duty.localOffsetMinutes}
          onChange={onChangeOffset}
        />
        <SelectRow {...entryZoneSetting} />
      </SheetRows>
    </FieldsSheet>
  );
}
