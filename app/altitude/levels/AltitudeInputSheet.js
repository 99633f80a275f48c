import { useDispatch, useSelector } from 'react-redux';
import { NumberEntrySheet } from '../../../components/NumberEntrySheet.js';
import { ALTITUDE_INPUT_RANGES } from '../../../domain/altitude/altitudeInputs.js';
import { selectAltitudeInputs, setAltitudeInput } from '../../../store/altitude/altitudeSlice.js';
import { QnhSheet } from './QnhSheet.js';

const INPUT_LABELS = {
  isaDeviationC: { title: 'ISA deviation', unit: '°C' },
  maxAltitudeFeet: { title: 'Maximum altitude', unit: 'ft' },
};

/** Edits the numeric altitude input `name`. */
export function AltitudeInputSheet({ name, onClose }) {
  const dispatch = useDispatch();
  const inputs = useSelector(selectAltitudeInputs);
  if (name === 'qnhHpa') return <QnhSheet onClose={onClose} />;
  return (
    <NumberEntrySheet
      {...INPUT_LABELS[name]}
      {...ALTITUDE_INPUT_RANGES[name]}
      value={inputs[name]}
      onSubmit={(value) => dispatch(setAltitudeInput(name, value))}
      onClose={onClose}
    />
  );
}
