import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { appClosed } from '../lifecycleActions.js';
import { signedIn, signedOut } from './serverSlice.js';

/**
 * Runs `task(signal)`. `signal` is aborted when the user changes, when the app closes, and on an
 * action that matches one of `cancelMatchers`.
 */
export const runInSession =
  (task, ...cancelMatchers) =>
  async (dispatch) => {
    const abortController = new AbortController();
    const removeListener = dispatch(
      addListener({
        matcher: isAnyOf(signedIn, signedOut, appClosed, ...cancelMatchers),
        effect: () => abortController.abort(),
      }),
    );
    try {
      return await task(abortController.signal);
    } finally {
      removeListener();
    }
  };
