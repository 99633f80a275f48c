import { useDispatch, useSelector } from 'react-redux';
import { dutySettingsChanged, selectIsUtcEntry } from '../../../store/ftl/dutySettingsSlice.js';

const OPTIONS = [
  {
    value: false,
    label: 'Local time',
    description: 'At each airport, or else where the duty starts',
  },
  { value: true, label: 'UTC' },
];

/** The `title`, `options`, `value` and `onChange` of the choice between local time and UTC. */
export function useEntryZoneSetting() {
  const dispatch = useDispatch();
  return {
    title: 'Duty times in',
    options: OPTIONS,
    value: useSelector(selectIsUtcEntry),
    onChange: (isUtcEntry) => dispatch(dutySettingsChanged({ isUtcEntry })),
  };
}
