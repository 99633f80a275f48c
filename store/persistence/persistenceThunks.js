/** Resolves to whether the current state is on disk. */
export const flushState =
  () =>
  (_dispatch, _getState, { persistence }) =>
    persistence.flush();
