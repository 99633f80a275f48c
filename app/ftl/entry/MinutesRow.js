import { NumberEntrySheet } from '../../../components/NumberEntrySheet.js';
import { SheetRow } from './SheetRow.js';

export function MinutesRow({ title, subtitle, minutes, minMinutes = 0, maxMinutes, onChange }) {
  return (
    <SheetRow
      title={title}
      subtitle={subtitle}
      value={`${minutes} min`}
      renderSheet={(onClose) => (
        <NumberEntrySheet
          title={title}
          unit="min"
          value={minutes}
          min={minMinutes}
          max={maxMinutes}
          onSubmit={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}
