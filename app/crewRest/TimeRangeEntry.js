import { useState } from 'react';
import { ClockTimeEntry } from '../../components/ClockTimeEntry.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { formatClockDigits, parseClockDigits } from '../../domain/time/clockTime.js';
import { formatClockTime } from '../../domain/time/formatTime.js';
import { formatDay } from '../ftl/dutyText.js';

export const EMPTY_RANGE_DIGITS = { startAt: null, endAt: null };

const formatTime = (at) => (at === null ? formatClockDigits('') : formatClockTime(at));

/** One keypad for a start and an end in UTC. `range` is resolveTimeRange's result for `digits`. */
export function TimeRangeEntry({ range, digits, onChangeDigits }) {
  const [field, setField] = useState('startAt');
  // The first key after selecting a field replaces its time.
  const [isTyping, setIsTyping] = useState(false);
  const at = range[field];

  function selectField(nextField) {
    setField(nextField);
    setIsTyping(false);
  }

  function handleChangeDigits(fieldDigits) {
    setIsTyping(true);
    onChangeDigits({ ...digits, [field]: fieldDigits });
    const isComplete = fieldDigits?.length === 4 && parseClockDigits(fieldDigits) !== null;
    if (isComplete && field === 'startAt' && range.endAt === null) selectField('endAt');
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
        currentText={formatTime(at)}
        hint={at === null ? 'UTC' : `${formatDay(at)}, UTC`}
      />
    </>
  );
}
