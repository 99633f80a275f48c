import { addListener, nanoid } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getFailure } from '../../domain/failure.js';
import { IDLE_REQUEST, requestChanged, requestStarted, selectRequest } from './requestsSlice.js';

/**
 * Runs `task({ signal, reportProgress })` and keeps its state under `key`, which is logged and so
 * must hold no user data. Another run of `key`, or requestsCleared, aborts `signal`.
 *
 * Never rejects. Resolves to the final request, which is idle for a cancelled run.
 */
export const runRequest =
  (key, task) =>
  async (dispatch, getState, { logger }) => {
    const runId = nanoid();
    const abortController = new AbortController();
    const { signal } = abortController;
    const removeListener = dispatch(
      addListener({
        predicate: (_action, state) => selectRequest(state, key).runId !== runId,
        effect: () => abortController.abort(),
      }),
    );

    function reportProgress(progress) {
      const isNew = !shallowEqual(progress, selectRequest(getState(), key).progress);
      if (isNew && !signal.aborted) dispatch(requestChanged({ key, progress }));
    }

    function settleRequest(outcome) {
      if (signal.aborted) return IDLE_REQUEST;
      const request = { ...IDLE_REQUEST, ...outcome };
      dispatch(requestChanged({ key, ...request }));
      return request;
    }

    dispatch(requestStarted({ key, runId }));
    try {
      return settleRequest({ status: 'succeeded', result: await task({ signal, reportProgress }) });
    } catch (error) {
      if (!signal.aborted) logger.logError(key, error);
      return settleRequest({ status: 'failed', failure: getFailure(error) });
    } finally {
      removeListener();
    }
  };
