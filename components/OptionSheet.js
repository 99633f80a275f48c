import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { SheetRows } from './RowGroup.js';
import { Sheet } from './Sheet.js';

/** One choice of a single-choice list. Takes the props of ListRow. */
export function OptionRow({ isSelected, ...rowProps }) {
  const icon = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'dotLeader'}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={icon} {...rowProps} />;
}

/** Selects one of `options`, `[{ value, label, description? }]`, and closes. */
export function OptionSheet({ title, options, value, onSelect, onClose }) {
  function handleSelect(selectedValue) {
    onSelect(selectedValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetRows>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
