import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { parseNumberEntry } from '../../../domain/text/keypadEntry.js';
import { selectCgText, selectOwnCgEntry } from '../../../store/checklist/checklistSelectors.js';
import { enterCg } from '../../../store/checklist/checklistThunks.js';
import { selectProgress } from '../../../store/checklist/progressSelectors.js';

export const TYPING_TIMEOUT_MS = 2000;

/**
 * The keypad entry of the stored CG. This keypad has no Done, so typing ends with a check in
 * `document`, on leaving the screen, or after a pause.
 */
export function useCgEntry(document, { rows }) {
  const dispatch = useDispatch();
  const text = useSelector(selectCgText);
  const lastDoneAt = useSelector((state) => selectProgress(state, document).lastDoneAt);
  const cgEnteredAt = useSelector((state) => selectOwnCgEntry(state)?.enteredAt);
  // Null once typing has ended.
  const [typedText, setTypedText] = useState(null);

  const entry = { text, typedText, isTyping: typedText !== null && cgEnteredAt > lastDoneAt };
  const range = { min: rows[0].cgPercent, max: rows.at(-1).cgPercent };
  const isUnfinished = parseNumberEntry(entry, range).code === 'unfinished';
  const needsMoreDigits = isUnfinished || text.endsWith('.');

  useFocusEffect(useCallback(() => setTypedText(null), []));

  useEffect(() => {
    if (typedText === null || needsMoreDigits) return undefined;
    const timeoutId = setTimeout(() => setTypedText(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [typedText, needsMoreDigits]);

  function changeEntry(nextEntry) {
    setTypedText(nextEntry.typedText);
    dispatch(enterCg(nextEntry.text));
  }

  return { entry, isUnfinished, changeEntry };
}
