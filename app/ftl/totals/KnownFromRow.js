import { useDispatch, useSelector } from 'react-redux';
import { SheetRow } from '../../../components/SheetRow.js';
import { formatDate } from '../../../domain/time/formatTime.js';
import { dutySettingsChanged, selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { selectHomeBase } from '../../../store/ftl/rosterSelectors.js';
import { formatDatePeriod } from '../dutyText.js';
import { DateSheet } from '../entry/DateSheet.js';
import { useToday } from '../useToday.js';

/** Sets the date since which the roster omits no duty. Only then does a free day count as rest. */
export function KnownFromSheet({ onClose }) {
  const dispatch = useDispatch();
  const { knownFromDate } = useSelector(selectDutySettings);
  const today = useToday(useSelector(selectHomeBase).timeZone);

  return (
    <DateSheet
      title="Roster complete since"
      message="From this date on, every duty is in your roster and the other days count as rest. Start on a day at home base. The longest check needs 28 days."
      date={knownFromDate ?? today}
      onSelect={(date) => dispatch(dutySettingsChanged({ knownFromDate: date, rosterGaps: [] }))}
      onClose={onClose}
    />
  );
}

export function KnownFromRow() {
  const { knownFromDate, rosterGaps } = useSelector(selectDutySettings);
  return (
    <SheetRow
      title="Roster complete since"
      subtitle={rosterGaps.length > 0 && `Except ${rosterGaps.map(formatDatePeriod).join(', ')}`}
      value={knownFromDate ? formatDate(Date.parse(knownFromDate)) : 'Select'}
      renderSheet={(onClose) => <KnownFromSheet onClose={onClose} />}
    />
  );
}
