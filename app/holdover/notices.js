export const HOLDOVER_NOTICES = {
  holdoverExpiredByChange: () => ({
    tone: 'warning',
    message: 'The time has expired with this change.',
  }),
  holdoverConditionsChanged: () => ({ message: 'Change applied to the timer' }),
  holdoverStartMoved: () => ({ message: 'Start of the timer moved' }),
  holdoverTimerRecalculated: () => ({ message: 'Timer recalculated' }),
  holdRemoved: () => ({ message: 'Hold removed' }),
  treatmentLogged: () => ({ message: 'Treatment saved to the deicing log' }),
  logEntryDeleted: () => ({ message: 'Log entry deleted' }),
};
