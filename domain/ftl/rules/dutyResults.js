/** The result of the duty of `entry` before any outcome. */
export function createResult({ type, duty, startAt, endAt }, period) {
  const { origin, destination, acclimatisation, flight } = period;
  const fdp = type === 'flight' ? flight.fdp : null;
  return {
    duty,
    startAt,
    endAt,
    origin,
    destination,
    ...(type === 'flight' && {
      acclimatisationState: acclimatisation.state,
      maxFdpMinutes: fdp?.maxFdpMinutes ?? null,
    }),
    limitAt: fdp?.limitAt ?? null,
    marginMinutes: fdp?.marginMinutes ?? null,
    status: fdp?.marginStatus ?? null,
    violations: [],
    findings: [],
    notChecked: [],
  };
}

/** Returns `result` with `outcomes`. A rule appears once, and a finding replaces "not checked". */
export function addOutcomes(result, outcomes) {
  const findings = [...result.findings];
  const notChecked = [...result.notChecked];
  for (const outcome of outcomes) {
    const [list, item] = outcome.finding
      ? [findings, outcome.finding]
      : [notChecked, outcome.notChecked];
    if (list.every(({ rule }) => rule !== item.rule)) list.push(item);
  }
  const violations = findings.map(({ rule }) => rule);
  return {
    ...result,
    status: findings.length > 0 ? 'red' : result.status,
    violations,
    findings,
    notChecked: notChecked.filter(({ rule }) => !violations.includes(rule)),
  };
}
