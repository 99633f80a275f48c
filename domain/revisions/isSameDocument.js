/**
 * Compares two summaries, of which `previousSummary` may be absent. For one `msn`, a change of
 * applicability is an addition, a removal or no change, so it does not count here.
 */
export const isSameDocument = (previousSummary, summary, msn) =>
  previousSummary?.contentHash === summary.contentHash &&
  (Boolean(msn) || previousSummary.applicableMsns.join() === summary.applicableMsns.join());
