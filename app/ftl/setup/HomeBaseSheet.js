import { useDispatch } from 'react-redux';
import { homeBaseChosen } from '../../../store/ftl/dutySettingsSlice.js';
import { LocationSheet } from '../entry/LocationSheet.js';

export function HomeBaseSheet({ onClose }) {
  const dispatch = useDispatch();
  return (
    <LocationSheet
      title="Home base"
      onSelect={({ code, timeZone }) => dispatch(homeBaseChosen(code ?? timeZone))}
      onClose={onClose}
    />
  );
}
