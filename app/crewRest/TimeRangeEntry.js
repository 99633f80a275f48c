import { useState } from 'react';
import { ClockTimeEntry } from '../../components/ClockTimeEntry.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { joinTexts } from '../../domain/text/joinTexts.js';
import { formatClockDigits, parseClockDigits } from '../../domain/time/clockTime.js';
import { formatClockTime } from '../../domain/time/formatTime.js';
import { formatDay } from '../ftl/dutyText.js';

export const EMPTY_RANGE_DIGITS = { startAt: null, endAt: null };

const formatTime = (instant) =>
  instant === null ? formatClockDigits('') : formatClockTime(instant);

/** Whether `digits` are a time that no further digit can continue, as "0130" and "930" are. */
const isTimeComplete = (digits) =>
  parseClockDigits(digits) !== null && parseClockDigits(`${digits}0`) === null && digits.length > 2;

/**
 * One keypad for a start and an end in UTC. `range` is from resolveTimeRange for `digits`, and
 * `notes` can hold a text for each of the two.
 */
export function TimeRangeEntry({ range, digits, notes = {}, onChangeDigits }) {
  const [field, setField] = useState('startAt');
  // The first key after selecting a field replaces its time.
  const [isTyping, setIsTyping] = useState(false);
  const shownAt = range[field];

  function selectField(nextField) {
    setField(nextField);
    setIsTyping(false);
  }

  function handleChangeDigits(fieldDigits) {
    setIsTyping(true);
    onChangeDigits({ ...digits, [field]: fieldDigits });
    if (field === 'startAt' && isTimeComplete(fieldDigits)) selectField('endAt');
  }

  return (
    <>
      <SegmentedControl
        label="Time to edit"
        options={[
          { value: 'startAt', label: `Start ${formatTime(range.startAt)}` },
          { value: 'endAt', label: `End ${formatTime(range.endAt)}` },
        ]}
        value={field}
        onChange={selectField}
      />
      <ClockTimeEntry
        digits={isTyping ? digits[field] : null}
        onChangeDigits={handleChangeDigits}
        currentText={formatTime(shownAt)}
        hint={shownAt === null ? 'UTC' : joinTexts([`${formatDay(shownAt)}, UTC`, notes[field]])}
      />
    </>
  );
}
