/** The status tone and label of each phase of getTimerStatus. */
export const TIMER_PHASES = {
  within: { tone: 'success', label: 'Within holdover' },
  pastLowerLimit: { tone: 'caution', label: 'Past lower limit' },
  expired: { tone: 'warning', label: 'Holdover expired' },
};
