import { formatUtcTime } from '../../domain/time/formatTime.js';

/** "Started 10:42 UTC · 5 done", for the progress of a started procedure. */
export function formatProcedureProgress({ startedAt, completedAt, doneCount, skippedCount }) {
  if (completedAt) return `Complete ${formatUtcTime(completedAt)}`;
  const countText = skippedCount > 0 ? `${skippedCount} skipped` : `${doneCount} done`;
  return `Started ${formatUtcTime(startedAt)} · ${countText}`;
}
