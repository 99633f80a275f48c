/** Resolves to whether the current state is on disk. */
export const flushState =
  () =>
  (_dispatch, _getState, { persistence }) =>
    persistence.flush();

export const quarantineUnreadableState =
  () =>
  (_dispatch, _getState, { persistence }) =>
    persistence.quarantineUnreadableState();
