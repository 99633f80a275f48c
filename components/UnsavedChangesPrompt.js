import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSheet } from '../hooks/useSheet.js';
import { Prompt } from './Prompt.js';
import { createDiscardPrompt } from './Sheet.js';

/** Asks before any navigation that would remove the enclosing screen while it `hasChanges`. */
export function UnsavedChangesPrompt({ hasChanges, onDiscard }) {
  const navigation = useNavigation();
  const prompt = useSheet();
  usePreventRemove(hasChanges, ({ data }) => prompt.open(data.action));

  if (!prompt.isOpen) return null;

  function leaveScreen() {
    onDiscard?.();
    navigation.dispatch(prompt.value);
  }

  return <Prompt {...createDiscardPrompt({ onDiscard: leaveScreen, onClose: prompt.close })} />;
}
