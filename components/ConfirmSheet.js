import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';

/** Asks before an action. `onClose` is called for both answers, after `onConfirm`. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}) {
  function handleConfirm() {
    onConfirm();
    onClose();
  }

  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
