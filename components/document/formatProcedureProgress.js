import { formatUtcTime } from '../../domain/time/formatTime.js';

/** "Started 10:42 UTC · 5 done", for the progress of a started procedure. */
export const formatProcedureProgress = ({ startedAt, completedAt, doneCount }) =>
  completedAt
    ? `Complete ${formatUtcTime(completedAt)}`
    : `Started ${formatUtcTime(startedAt)} · ${doneCount} done`;
