import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { InputBox } from '../../../components/InputBox.js';
import { NumberEntrySheet } from '../../../components/NumberEntrySheet.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { ALTITUDE_RANGE_FEET, MAX_NAME_LENGTH } from '../../../domain/altitude/approach.js';
import { removeAltitude, replaceAltitude } from '../../../store/altitude/approachThunks.js';

const NAME_OPTIONS = [
  { label: 'MSA', value: 'Sector altitude' },
  { label: 'IAF', value: 'Initial fix' },
  { label: 'IF', value: 'Intermediate' },
  { label: 'FAF', value: 'Final approach fix' },
  { label: 'SDF', value: 'Step-down' },
  { label: 'MIN', value: 'Minimums' },
  { label: 'GA', value: 'Missed approach' },
];

/** Edits `altitude`, or adds one when it is null. */
export function PublishedAltitudeSheet({ altitude, onClose }) {
  const dispatch = useDispatch();
  const initialName = altitude?.name ?? '';
  const [name, setName] = useState(initialName);

  function handleRemove() {
    dispatch(removeAltitude(altitude));
    onClose();
  }

  return (
    <NumberEntrySheet
      title="Published altitude"
      unit="ft"
      value={altitude?.feet ?? null}
      {...ALTITUDE_RANGE_FEET}
      hasOtherChanges={name !== initialName}
      onSubmit={(feet) => dispatch(replaceAltitude(altitude, { name: name.trim(), feet }))}
      onClose={onClose}
    >
      <SegmentedControl
        label="Usual names"
        options={NAME_OPTIONS}
        value={name}
        onChange={setName}
      />
      <InputBox
        aria-label="Name of the altitude"
        placeholder="Name or fix, optional"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      {altitude && <Button label="Remove altitude" variant="destructive" onPress={handleRemove} />}
    </NumberEntrySheet>
  );
}
