import { permitsContaminationCheck } from './timer.js';

/** "75/25" */
export const formatDilution = (dilution) => `${dilution}/${100 - dilution}`;

/** "15–30", or "45" for equal limits. */
export const formatLimitMinutes = ({ minMinutes, maxMinutes }) =>
  minMinutes === maxMinutes ? `${maxMinutes}` : `${minMinutes}–${maxMinutes}`;

/** "15–30 min" */
export const formatHoldoverRange = (limits) => `${formatLimitMinutes(limits)} min`;

/** Takes a timer or a lookup result. */
export const getTimeName = ({ isAllowance }) => (isAllowance ? 'Allowance' : 'Holdover');

export const describeExpiryAction = (timer, inputs) =>
  permitsContaminationCheck(timer, inputs)
    ? 'A pre-takeoff contamination check or a new treatment is required.'
    : 'A new treatment is required before takeoff.';
