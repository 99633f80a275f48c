import { useSelector } from 'react-redux';
import { useIsRecent } from '../../../hooks/useIsRecent.js';
import {
  selectCgEntries,
  selectCgText,
  selectOtherCgs,
} from '../../../store/checklist/checklistSelectors.js';
import { TYPING_TIMEOUT_MS } from './useCgEntry.js';

/** Returns "noOtherCg", "noOwnCg", "agree", "differ", or "typing" until a difference has lasted. */
export function useCgComparison() {
  const cgText = useSelector(selectCgText);
  const otherCgs = useSelector(selectOtherCgs);
  const isTyping = useIsRecent(useSelector(selectCgEntries), TYPING_TIMEOUT_MS);

  if (otherCgs.length === 0) return 'noOtherCg';
  if (cgText === '') return 'noOwnCg';
  if (otherCgs.every(({ text }) => Number(text) === Number(cgText))) return 'agree';
  return isTyping ? 'typing' : 'differ';
}
