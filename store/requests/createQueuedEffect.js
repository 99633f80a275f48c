import { selectIsPending } from './requestsSlice.js';

/**
 * Returns a listener effect that dispatches `createThunk()` once the request `key` is not pending.
 * Any number of triggers during one run result in one more run after it.
 */
export const createQueuedEffect =
  (key, createThunk) =>
  async (_action, { cancelActiveListeners, condition, dispatch, getState }) => {
    cancelActiveListeners();
    if (selectIsPending(getState(), key)) {
      await condition((_nextAction, state) => !selectIsPending(state, key));
    }
    dispatch(createThunk());
  };
