import { useState } from 'react';
import { ListRow } from '../../../components/ListRow.js';

/** A ListRow that opens the sheet that `renderSheet(onClose)` returns. */
export function SheetRow({ renderSheet, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
