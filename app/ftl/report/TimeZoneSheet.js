import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { useEntryZoneSetting } from '../entry/useEntryZoneSetting.js';
import { UTC_OFFSET_OPTIONS } from '../entry/utcOffsetOptions.js';

export function TimeZoneSheet({ duty, onChangeOffset, onClose }) {
  const entryZoneSetting = useEntryZoneSetting();
  return (
    <Sheet title="Time zone" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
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
    </Sheet>
  );
}
