import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { formatSignedNumber } from '../domain/text/formatNumber.js';
import {
  createNumberEntry,
  getIntegerDigitCount,
  parseNumberEntry,
} from '../domain/text/keypadEntry.js';
import { Button } from './Button.js';
import { KeypadEntry } from './KeypadEntry.js';
import { Sheet } from './Sheet.js';

const TEMPERATURE_UNIT = '°C';

function SignButtons({ magnitude, unit, range, onSubmit }) {
  return (
    <View style={styles.signButtons}>
      {[-1, 1].map((sign) => (
        <Button
          key={sign}
          label={`${formatSignedNumber(sign * magnitude)} ${unit}`}
          disabled={sign * magnitude < range.min || sign * magnitude > range.max}
          onPress={() => onSubmit(sign * magnitude)}
          style={styles.signButton}
        />
      ))}
    </View>
  );
}

/**
 * Edits an integer from `min` to `max`; `value` may be null. A negative `min` adds the sign key.
 * A temperature that was typed without a sign offers both signs in place of Done.
 * `children` are further fields below the keypad, and `hasOtherChanges` says that they were edited.
 */
export function NumberEntrySheet({
  title,
  unit,
  value,
  min,
  max,
  hasOtherChanges = false,
  onSubmit,
  onClose,
  children,
}) {
  const isSigned = min < 0;
  const range = { min, max, requiresSign: isSigned && unit === TEMPERATURE_UNIT };
  const shownEntry = createNumberEntry(value, range);
  const [typedEntry, setTypedEntry] = useState(null);
  const [isRefused, setIsRefused] = useState(false);

  const entry = typedEntry ?? shownEntry;
  const result = parseNumberEntry(entry, range);
  const formatValue = isSigned ? formatSignedNumber : String;
  const rangeText = `${formatValue(min)} to ${formatValue(max)} ${unit}`;

  function handleChange(nextEntry) {
    setTypedEntry(nextEntry);
    setIsRefused(false);
  }

  function submitValue(nextValue) {
    onSubmit(nextValue);
    onClose();
  }

  function handleDone() {
    if (result.code) setIsRefused(true);
    else submitValue(result.value);
  }

  const footer =
    result.code === 'signMissing' ? (
      <SignButtons
        magnitude={Number(entry.text)}
        unit={unit}
        range={range}
        onSubmit={submitValue}
      />
    ) : (
      <Button label="Done" onPress={handleDone} />
    );

  return (
    <Sheet
      title={title}
      hasChanges={hasOtherChanges || entry.text !== shownEntry.text}
      onClose={onClose}
      footer={footer}
    >
      <KeypadEntry
        text={`${entry.text.replace('-', '−')}${/\d/.test(entry.text) ? '' : '…'} ${unit}`}
        hint={result.code === 'signMissing' ? 'Below or above zero?' : rangeText}
        errorMessage={isRefused || result.code === 'outOfRange' ? `Enter ${rangeText}` : undefined}

        entry={entry}
        onChange={handleChange}
        maxDigitCount={getIntegerDigitCount(range)}
        extraKey={isSigned ? 'sign' : undefined}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  signButtons: { flexDirection: 'row', gap: SPACING.xl },
  signButton: { flex: 1, paddingHorizontal: 0 },
});
