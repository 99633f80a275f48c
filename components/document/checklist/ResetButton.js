import { useDispatch } from 'react-redux';
import { useSheet } from '../../../hooks/useSheet.js';
import { resetDocument } from '../../../store/checklist/resetThunks.js';
import { Button } from '../../Button.js';
import { Prompt } from '../../Prompt.js';

/** Asks, then unchecks a checklist or a procedure. `prompt` is `{ title, message, label }`. */
export function ResetButton({ document, prompt: { label, ...promptProps }, ...buttonProps }) {
  const dispatch = useDispatch();
  const resetPrompt = useSheet();

  return (
    <>
      <Button variant="plain" onPress={resetPrompt.open} {...buttonProps} />
      {resetPrompt.isOpen && (
        <Prompt
          {...promptProps}
          actions={[
            { label, variant: 'destructive', onPress: () => dispatch(resetDocument(document.id)) },
          ]}
          onClose={resetPrompt.close}
        />
      )}
    </>
  );
}
