import { useSheet } from '../hooks/useSheet.js';
import { ListRow } from './ListRow.js';
import { OptionSheet } from './OptionSheet.js';

/** A ListRow that shows the selected option and opens an OptionSheet. */
export function SelectRow({ title, options, value, onChange, ...rowProps }) {
  const sheet = useSheet();
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        title={title}
        value={selectedOption?.label ?? 'Select'}
        onPress={sheet.open}
        {...rowProps}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
