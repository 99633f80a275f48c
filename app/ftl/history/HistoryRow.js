import { ListRow } from '../../../components/ListRow.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { formatCalendarDate, joinTexts } from '../dutyText.js';

export function HistoryRow({ record, onPress }) {
  const subtitle = joinTexts([
    `Duty ${formatDuration(record.dutyMinutes)}`,
    `Flight ${formatDuration(record.flightMinutes)}`,
    record.isNightDuty && 'Night',
    record.hasExtension && 'Extension',
    record.discretionMinutes > 0 && `Discretion ${formatDuration(record.discretionMinutes)}`,
  ]);
  return <ListRow title={formatCalendarDate(record.date)} subtitle={subtitle} onPress={onPress} />;
}
