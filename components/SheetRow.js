import { useSheet } from '../hooks/useSheet.js';
import { ListRow } from './ListRow.js';

/** A ListRow that opens the sheet that `renderSheet(onClose)` returns. */
export function SheetRow({ renderSheet, ...rowProps }) {
  const sheet = useSheet();
  return (
    <>
      <ListRow onPress={sheet.open} {...rowProps} />
      {sheet.isOpen && renderSheet(sheet.close)}
    </>
  );
}
