import { Keyboard } from 'react-native';
import { useSheet } from '../hooks/useSheet.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { FullScreenModal } from './FullScreenModal.js';
import { SheetFrame, SheetPage } from './SheetFrame.js';
import { TapGuard } from './TapGuard.js';

/** The props of the Prompt that precedes any loss of unsaved input. */
export const createDiscardPrompt = ({ onDiscard, onClose }) => ({
  title: 'Discard changes?',
  message: 'What you entered is not saved yet.',
  actions: [{ label: 'Discard changes', variant: 'destructive', onPress: onDiscard }],
  cancelLabel: 'Keep editing',
  onClose,
});

function answerPrompt(prompt, onAnswer) {
  onAnswer?.();
  prompt.onClose?.();
}

function PromptPage({ prompt, onCancel }) {
  const { title, message, actions, cancelLabel = 'Cancel', children } = prompt;
  const buttons = (
    <>
      {actions.map((action) => (
        <Button
          key={action.label}
          {...action}
          onPress={() => answerPrompt(prompt, action.onPress)}
        />
      ))}
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );

  return (
    <SheetPage title={title} onClose={onCancel} footer={buttons}>
      {message && <AppText color="textSecondary">{message}</AppText>}
      {children}
    </SheetPage>
  );
}

/**
 * A bottom sheet on a phone and a centred dialog on a tablet; it is open while it is rendered.
 * `children` scroll and `footer` stays visible. With `hasChanges`, it asks before the user closes it.
 * A `prompt`, an object with the props of Prompt, shows in place of the content.
 *
 * iOS presents one modal per parent. Render a sheet that opens from a sheet inside it, and
 * change the content of an open sheet instead of closing it and opening another. Close a nested
 * sheet before its parent.
 */
export function Sheet({ hasChanges = false, prompt, onClose, ...pageProps }) {
  const discardPrompt = useSheet();
  const activePrompt = discardPrompt.isOpen
    ? createDiscardPrompt({ onDiscard: onClose, onClose: discardPrompt.close })
    : prompt;

  function handleClose() {
    Keyboard.dismiss();
    if (activePrompt) answerPrompt(activePrompt, activePrompt.onCancel);
    else if (hasChanges) discardPrompt.open();
    else onClose();
  }

  return (
    <FullScreenModal onClose={handleClose}>
      <TapGuard changeKey={activePrompt?.title}>
        <SheetFrame onClose={handleClose}>
          <SheetPage {...pageProps} isHidden={Boolean(activePrompt)} onClose={handleClose} />
          {activePrompt && <PromptPage prompt={activePrompt} onCancel={handleClose} />}
        </SheetFrame>
      </TapGuard>
    </FullScreenModal>
  );
}
