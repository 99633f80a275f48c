import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { KeypadEntry } from '../../../components/KeypadEntry.js';
import { Sheet } from '../../../components/Sheet.js';
import { MAX_MONTH_FLIGHT_MINUTES } from '../../../domain/ftl/rosterSchemas.js';
import { formatDayAndMonth, formatDuration } from '../../../domain/time/formatTime.js';
import { dutySettingsChanged, selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { formatMonth } from '../dutyText.js';

const MAX_DIGIT_COUNT = 5;
const MIN_DIGIT_COUNT = 3;

/** "7230" is 72:30. Returns null when the digits are no month's flight time. */
function parseHourDigits(digits) {
  const minutes = Number(digits.slice(-2));
  const totalMinutes = 60 * Number(digits.slice(0, -2)) + minutes;
  // "45" typed for 45 hours must not pass as 0:45.
  const lacksMinutes = digits.length < MIN_DIGIT_COUNT && totalMinutes > 0;
  return lacksMinutes || minutes >= 60 || totalMinutes > MAX_MONTH_FLIGHT_MINUTES
    ? null
    : totalMinutes;
}

const formatHourDigits = (digits) => digits.padStart(MIN_DIGIT_COUNT, '–').replace(/(..)$/, ':$1');

/** Enters the flight time of `periods`, `[{ month, lastDate }]`, one after another. */
export function OpeningBalanceSheet({ periods, initialIndex, onClose }) {
  const dispatch = useDispatch();
  const { openingBalances } = useSelector(selectDutySettings);
  const [index, setIndex] = useState(initialIndex);
  const [typedEntry, setTypedEntry] = useState(null);
  const [isRefused, setIsRefused] = useState(false);

  const period = periods[index];
  const balance = openingBalances.find(({ month }) => month === period.month);
  const entry = typedEntry ?? {
    text: balance ? formatDuration(balance.flightMinutes).replace(':', '') : '',
    isTyping: false,
  };
  const lastDate = typedEntry || !balance ? period.lastDate : balance.lastDate;

  function handleChange(nextEntry) {
    setTypedEntry(nextEntry);
    setIsRefused(false);
  }

  /** An emptied entry removes the balance. */
  function submitEntry(onSaved) {
    const flightMinutes = parseHourDigits(entry.text);
    if (flightMinutes === null) {
      setIsRefused(true);
      return;
    }
    if (typedEntry) {
      const otherBalances = openingBalances.filter((other) => other !== balance);
      const newBalances = entry.text === '' ? [] : [{ ...period, flightMinutes }];
      dispatch(dutySettingsChanged({ openingBalances: [...otherBalances, ...newBalances] }));
    }
    setTypedEntry(null);
    onSaved();
  }

  const footer = (
    <ButtonRow
      buttons={[
        {
          label: 'Month before',
          variant: 'secondary',
          disabled: index === periods.length - 1,
          onPress: () => submitEntry(() => setIndex(index + 1)),
        },
        { label: 'Done', onPress: () => submitEntry(onClose) },
      ]}
    />
  );

  return (
    <Sheet
      title={formatMonth(period.month)}
      hasChanges={typedEntry !== null}
      onClose={onClose}
      footer={footer}
    >
      <KeypadEntry
        text={formatHourDigits(entry.text)}
        hint={`All flight time from 1 to ${formatDayAndMonth(Date.parse(lastDate))}, in hours and minutes`}
        errorMessage={
          isRefused
            ? `Enter hours and minutes, up to ${formatDuration(MAX_MONTH_FLIGHT_MINUTES)}`
            : undefined
        }
        entry={entry}
        onChange={handleChange}
        maxDigitCount={MAX_DIGIT_COUNT}
      />
    </Sheet>
  );
}
