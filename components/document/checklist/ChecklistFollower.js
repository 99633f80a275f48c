import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { findItemIndex, findLeadInIndex } from '../../../domain/documentLayout/buildListRows.js';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/units.js';
import { selectChecklistPosition } from '../../../store/checklist/progressSelectors.js';

// The time without a touch after which the list follows. It is longer for a pilot who has scrolled
// away from the active checklist, and so is reading another.
const IDLE_TIMEOUT_MS = 3 * SECOND_MS;
const READING_TIMEOUT_MS = MINUTE_MS;

/**
 * Keeps the next item in view while the other pilot checks. It is a component so that a check does
 * not render the list.
 */
export function ChecklistFollower({ checklists, rows, scroll }) {
  const isFocused = useIsFocused();
  const position = useSelector((state) => selectChecklistPosition(state, checklists), shallowEqual);
  const followedPositionRef = useRef(position);

  const followPosition = useEffectEvent(() => {
    const isVisible = (somePosition) => scroll.isRowVisible(findItemIndex(rows, somePosition));
    const timeoutMs = isVisible(followedPositionRef.current) ? IDLE_TIMEOUT_MS : READING_TIMEOUT_MS;
    followedPositionRef.current = position;
    if (!isVisible(position) && Date.now() - scroll.getTouchedAt() > timeoutMs) {
      scroll.jumpToRow(findLeadInIndex(rows, position));
    }
  });

  useEffect(() => {
    if (isFocused && position !== followedPositionRef.current) followPosition();
  }, [isFocused, position]);

  return null;
}
