export const HOLDOVER_NOTICES = {
  holdoverExpiredByChange: () => ({
    tone: 'warning',
    message: 'Holdover time has expired with this change.',
  }),
  holdoverTimerStopped: () => ({ message: 'Holdover timer stopped' }),
  holdoverTimerRecalculated: () => ({ message: 'Holdover timer recalculated' }),
};
