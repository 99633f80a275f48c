import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { KeypadEntry } from '../../../components/KeypadEntry.js';
import { Sheet } from '../../../components/Sheet.js';
import {
  formatQnhDigits,
  getQnhDigits,
  parseQnhEntry,
  QNH_DIGIT_COUNT,
} from '../../../domain/altitude/qnh.js';
import { selectAltitudeInputs, setAltitudeInput } from '../../../store/altitude/altitudeSlice.js';

/** The typed digits decide the unit. */
export function QnhSheet({ onClose }) {
  const dispatch = useDispatch();
  const currentDigits = getQnhDigits(useSelector(selectAltitudeInputs));
  const [entry, setEntry] = useState({ text: currentDigits, isTyping: false });
  const { code, qnhHpa, qnhUnit } = parseQnhEntry(entry);

  function handleDone() {
    dispatch(setAltitudeInput('qnhHpa', qnhHpa));
    dispatch(setAltitudeInput('qnhUnit', qnhUnit));
    onClose();
  }

  return (
    <Sheet
      title="QNH"
      hasChanges={entry.text !== currentDigits}
      footer={<Button label="Done" disabled={Boolean(code)} onPress={handleDone} />}
      onClose={onClose}
    >
      <KeypadEntry
        text={formatQnhDigits(entry.text)}
        hint="In hPa or inHg: 2992 is 29.92 inHg"
        errorMessage={
          code === 'outOfRange' ? 'Enter 870 to 1090 hPa, or 25.70 to 32.18 inHg' : undefined
        }
        entry={entry}
        onChange={setEntry}
        maxDigitCount={QNH_DIGIT_COUNT}
      />
    </Sheet>
  );
}
