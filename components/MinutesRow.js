import { NumberEntrySheet } from './NumberEntrySheet.js';
import { SheetRow } from './SheetRow.js';

export function MinutesRow({ title, minutes, minMinutes = 0, maxMinutes, onChange, ...rowProps }) {
  return (
    <SheetRow
      title={title}
      {...rowProps}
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
