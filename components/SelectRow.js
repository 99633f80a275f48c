import { OptionSheet } from './OptionSheet.js';
import { SheetRow } from './SheetRow.js';

/** A ListRow that shows the selected option and opens an OptionSheet. */
export function SelectRow({ title, options, value, onChange, ...rowProps }) {
  const selectedOption = options.find((option) => option.value === value);

  return (
    <SheetRow
      title={title}
      value={selectedOption?.label ?? 'Select'}
      renderSheet={(onClose) => (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={onClose}
        />
      )}
      {...rowProps}
    />
  );
}
