import { useState } from 'react';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';

/**
 * A Sheet that asks before it closes with unsaved changes. A `prompt`,
 * `{ title, message, content?, actions }`, replaces its content; `actions` holds Button props.
 */
export function DraftSheet({ title, hasChanges, prompt, onClose, footer, children }) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const closePrompt = {
    title: 'Discard changes?',
    message: 'What you entered here is not saved yet.',
    actions: [
      { label: 'Keep editing', onPress: () => setIsConfirmingClose(false) },
      { label: 'Discard changes', variant: 'destructive', onPress: onClose },
    ],
  };
  const activePrompt = isConfirmingClose ? closePrompt : prompt;
  const handleClose = hasChanges ? () => setIsConfirmingClose(!isConfirmingClose) : onClose;

  if (!activePrompt) {
    return (
      <Sheet title={title} onClose={handleClose} footer={footer}>
        {children}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={activePrompt.title}
      onClose={handleClose}
      footer={activePrompt.actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
    >
      <AppText color="textSecondary">{activePrompt.message}</AppText>
      {activePrompt.content}
    </Sheet>
  );
}
