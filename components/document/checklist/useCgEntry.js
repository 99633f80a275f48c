import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { parseNumberEntry } from '../../../domain/text/keypadEntry.js';
import { selectCgText, selectOwnCgEntry } from '../../../store/checklist/checklistSelectors.js';
import { selectProgress } from '../../../store/checklist/progressSelectors.js';

export const TYPING_TIMEOUT_MS = 2000;

/**
 * The keypad entry of the stored CG. This keypad has no Done, so typing ends with a check in
 * `document`, on leaving the screen, or after a pause. Call `onKeyPress` for each key.
 */
export function useCgEntry(document, { rows }) {
  const text = useSelector(selectCgText);
  const lastDoneAt = useSelector((state) => selectProgress(state, document).lastDoneAt);
  const cgEnteredAt = useSelector((state) => selectOwnCgEntry(state)?.enteredAt);
  const [keyCount, setKeyCount] = useState(0);

  const entry = { text, isTyping: keyCount > 0 && cgEnteredAt > lastDoneAt };
  const range = { min: rows[0].cgPercent, max: rows.at(-1).cgPercent };
  const isUnfinished = parseNumberEntry(entry, range).code === 'unfinished';
  const needsMoreDigits = isUnfinished || text.endsWith('.');

  useFocusEffect(useCallback(() => setKeyCount(0), []));

  useEffect(() => {
    if (keyCount === 0 || needsMoreDigits) return undefined;
    const timeoutId = setTimeout(() => setKeyCount(0), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [keyCount, needsMoreDigits]);

  return { entry, isUnfinished, onKeyPress: () => setKeyCount(keyCount + 1) };
}
