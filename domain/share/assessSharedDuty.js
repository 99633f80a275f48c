import { evaluateRoster } from '../ftl/checkRoster.js';
import { compareDuties } from '../ftl/dutyTimes.js';

/** `{ result, finding }` for each finding of `results` that the same duty lacks in `otherResults`. */
function subtractFindings(results, otherResults) {
  const violationsById = new Map(otherResults.map(({ duty, violations }) => [duty.id, violations]));
  return results.flatMap((result) =>
    result.findings
      .filter(({ rule }) => !violationsById.get(result.duty.id)?.includes(rule))
      .map((finding) => ({ result, finding })),
  );
}

/**
 * What storing the merged `duty` would do to `roster`, which is null without a home base. Whatever
 * can make the result look better `needsConfirmation`.
 */
export function assessSharedDuty(roster, duty) {
  if (!roster) return { clearedFindings: [], newFindings: [], needsConfirmation: true };

  const otherDuties = roster.duties.filter(({ id }) => id !== duty.id);
  const duties = [...otherDuties, { ...duty, needsConfirmation: false }].sort(compareDuties);
  const { results } = evaluateRoster(duties, roster.context.settings, roster);
  const [previousResult, result] = [roster.results, results].map((list) =>
    list.find((candidate) => candidate.duty.id === duty.id),
  );
  const clearedFindings = subtractFindings(roster.results, results);
  const isLimitLonger = Boolean(previousResult?.limitAt) && result.limitAt > previousResult.limitAt;

  return {
    clearedFindings,
    newFindings: subtractFindings(results, roster.results),
    isLimitLonger,
    needsConfirmation:
      !previousResult?.limitAt ||
      previousResult.duty.reportAt !== duty.reportAt ||
      isLimitLonger ||
      clearedFindings.length > 0,
  };
}
