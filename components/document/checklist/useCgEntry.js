import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { parseNumberEntry } from '../../../domain/text/keypadEntry.js';
import {
  selectCgText,
  selectSectionHasChecks,
} from '../../../store/checklist/checklistSelectors.js';

const TYPING_TIMEOUT_MS = 2000;

/**
 * The keypad entry of the stored CG. This keypad has no Done, so typing ends with a check in
 * `sectionId`, on leaving the screen, or after a pause. Call `onKeyPress` for each key.
 */
export function useCgEntry(sectionId, { rows }) {
  const text = useSelector(selectCgText);
  const hasChecks = useSelector((state) => selectSectionHasChecks(state, sectionId));
  const [keyCount, setKeyCount] = useState(0);

  const entry = { text, isTyping: keyCount > 0 && !hasChecks };
  const range = { min: rows[0].cgPercent, max: rows.at(-1).cgPercent };
  const isUnfinished = parseNumberEntry(entry, range).code === 'unfinished';

  useFocusEffect(useCallback(() => setKeyCount(0), []));

  useEffect(() => {
    if (keyCount === 0 || isUnfinished) return undefined;
    const timeoutId = setTimeout(() => setKeyCount(0), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [keyCount, isUnfinished]);

  return { entry, isUnfinished, onKeyPress: () => setKeyCount(keyCount + 1) };
}
