import { Sheet } from './Sheet.js';

/**
 * Asks a question from a screen. From an open Sheet, pass the same props as its `prompt`.
 *
 * - `title`, `message` and `children` state the question.
 * - `actions` holds the Button props of each answer; a button with `cancelLabel` follows them.
 * - `onCancel` is called for that button, Close, the backdrop and Android's back button.
 * - `onClose` is called after an action and after a cancellation.
 */
export function Prompt(promptProps) {
  return <Sheet prompt={promptProps} />;
}
