import { useDispatch } from 'react-redux';
import { saveDuty } from '../../store/ftl/dutyThunks.js';

/** Returns a function that stores changed fields of `duty`. With a `notice`, they can be undone. */
export function useEditDuty(duty) {
  const dispatch = useDispatch();
  return (changes, notice) => dispatch(saveDuty({ ...duty, ...changes }, notice));
}
