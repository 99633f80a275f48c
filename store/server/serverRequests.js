import { requestsCleared, selectIsPending, selectRequest } from '../requests/requestsSlice.js';

// These requests belong to one login, and are cleared when it changes.
const SESSION_KEY_PREFIX = 'server/session/';
export const CHECK_KEY = `${SESSION_KEY_PREFIX}check`;
export const REPORT_KEY = `${SESSION_KEY_PREFIX}report`;
export const getDownloadKey = (checksum) => `${SESSION_KEY_PREFIX}download/${checksum}`;

export const clearSessionRequests = () => requestsCleared(SESSION_KEY_PREFIX);
export const cancelDownload = (checksum) => requestsCleared(getDownloadKey(checksum));

export const selectIsChecking = (state) => selectIsPending(state, CHECK_KEY);
export const selectCheckFailure = (state) => selectRequest(state, CHECK_KEY).failure;
export const selectIsLoginExpired = (state) =>
  ['signInRequired', 'accountDisabled'].includes(selectCheckFailure(state)?.code);

/** The `progress` is `{ step, fraction }`, where `step` is "downloading" or "verifying". */
export const selectDownload = (state, checksum) => selectRequest(state, getDownloadKey(checksum));
