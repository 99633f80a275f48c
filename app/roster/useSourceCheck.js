import { useEffect, useId, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { runStepsInSlices } from '../../domain/roster/steps.js';
import { requestsCleared } from '../../store/requests/requestsSlice.js';
import { runRequest } from '../../store/requests/runRequest.js';
import { selectRosterData } from '../../store/roster/importThunks.js';

/**
 * Runs the steps of `checkSource(state, source, answers)` between renders, and again when its
 * arguments or the stored roster change. The previous `result` or `failure` stays meanwhile, with
 * `isOutdated` set. Nothing runs without a `source`.
 */
export function useSourceCheck(checkSource, source, answers) {
  const dispatch = useDispatch();
  const store = useStore();
  const key = `roster/check/${useId()}`;
  const stored = useSelector(selectRosterData);
  const [latest, setLatest] = useState({});
  const isOutdated =
    latest.source !== source || latest.answers !== answers || latest.stored !== stored;

  useEffect(() => {
    if (!source || !isOutdated) return undefined;
    // Immer does not traverse a frozen result.
    const runCheck = ({ signal }) =>
      runStepsInSlices(checkSource(store.getState(), source, answers), signal).then(Object.freeze);

    dispatch(runRequest(key, runCheck)).then(({ status, result, failure }) => {
      if (status !== 'idle') setLatest({ source, answers, stored, result, failure });
    });
    return () => dispatch(requestsCleared(key));
  }, [answers, checkSource, dispatch, isOutdated, key, source, store, stored]);

  return { result: latest.result, failure: latest.failure, isOutdated };
}
