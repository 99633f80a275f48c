import { Button } from '../../../components/Button.js';
import { Sheet } from '../../../components/Sheet.js';

/** A Sheet whose fields apply as they change, so Done only closes it. */
export function FieldsSheet({ onClose, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} footer={<Button label="Done" onPress={onClose} />} {...sheetProps} />
  );
}
