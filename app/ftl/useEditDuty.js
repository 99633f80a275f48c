import { useDispatch } from 'react-redux';
import { editDuty } from '../../store/ftl/dutyThunks.js';

/** Returns a function that stores changed fields of `duty`. */
export function useEditDuty(duty) {
  const dispatch = useDispatch();
  return (changes) => dispatch(editDuty({ id: duty.id, ...changes }));
}
