import { useState } from 'react';
import { ListRow } from './ListRow.js';
import { OptionSheet } from './OptionSheet.js';

/** A ListRow that shows the selected option and opens an OptionSheet. */
export function SelectRow({ title, options, value, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        title={title}
        value={selectedOption?.label ?? 'Select'}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
