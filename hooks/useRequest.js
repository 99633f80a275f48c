import { useEffect, useId } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { requestsCleared, selectRequest } from '../store/requests/requestsSlice.js';
import { runRequest } from '../store/requests/runRequest.js';

/** A request of runRequest that the calling component owns and that ends with it. */
export function useRequest(name) {
  const dispatch = useDispatch();
  const key = `${name}/${useId()}`;
  const request = useSelector((state) => selectRequest(state, key));

  useEffect(() => () => dispatch(requestsCleared(key)), [dispatch, key]);

  return {
    ...request,
    runTask: (task) => dispatch(runRequest(key, task)),
    clearRequest: () => dispatch(requestsCleared(key)),
  };
}
