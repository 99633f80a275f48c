import { evaluateRoster } from '../ftl/checkRoster.js';
import { compareDuties } from '../ftl/dutyTimes.js';

// Each step sums the totals of all earlier duties again, so smaller steps would add much work.
const DUTIES_PER_STEP = 250;

export const isChange = ({ change }) => ['new', 'changed', 'removed'].includes(change);

/** The payload of dutiesChanged for the `entries` of a plan. */
export const listDutyChanges = (entries) => ({
  saved: entries
    .filter(({ change }) => change === 'new' || change === 'changed')
    .map(({ duty }) => duty),
  deletedIds: entries.filter(({ change }) => change === 'removed').map(({ duty }) => duty.id),
});

const listFindings = ({ results }) =>
  results.flatMap((result) =>
    result.findings.map((finding) => ({
      key: `${result.duty.id} ${finding.rule}`,
      finding,
      result,
    })),
  );

/** Each step continues the roster that the previous one has checked. */
function* evaluateInSteps({ duties, settings }) {
  const orderedDuties = [...duties].sort(compareDuties);
  let roster = evaluateRoster([], settings);
  while (roster.duties.length < duties.length) {
    yield;
    const dutyCount = roster.duties.length + DUTIES_PER_STEP;
    roster = evaluateRoster(orderedDuties.slice(0, dutyCount), settings, roster);
  }
  return roster;
}

/**
 * Checks the roster `before` and `after` an import, each `{ duties, settings }` for evaluateRoster.
 * Returns the `ledger` after it, the `newFindings`, the `resolvedCount`, and each of `entries` with
 * the `result` of its duty and the `savedResult` that it has now.
 */
export function* assessImport(entries, before, after) {
  const indexResults = ({ results }) => new Map(results.map((result) => [result.duty.id, result]));
  const savedRoster = yield* evaluateInSteps(before);
  const roster = yield* evaluateInSteps(after);
  const leftOutDuties = entries
    .filter(({ change }) => change === 'leftOut')
    .map(({ duty }) => duty);
  const leftOutRoster = yield* evaluateInSteps({
    duties: leftOutDuties,
    settings: { ...after.settings, dayTotals: [] },
  });
  const [savedResults, results, leftOutResults] = [savedRoster, roster, leftOutRoster].map(
    indexResults,
  );
  const savedKeys = new Set(listFindings(savedRoster).map(({ key }) => key));
  const findings = listFindings(roster);
  const newFindings = findings.filter(({ key }) => !savedKeys.has(key));

  return {
    ledger: roster.ledger,
    newFindings,
    resolvedCount: savedKeys.size - (findings.length - newFindings.length),
    entries: entries.map((entry) => {
      const { id } = entry.duty;
      const savedResult = savedResults.get(id);
      return {
        ...entry,
        savedResult,
        result: results.get(id) ?? savedResult ?? leftOutResults.get(id),
      };
    }),
  };
}
