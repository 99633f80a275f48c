import * as fc from 'fast-check';
import { checkRoster, evaluateRoster } from '../../../domain/ftl/checkRoster.js';
import { createDuty } from '../../../domain/ftl/dutySchema.js';
import { compareDuties } from '../../../domain/ftl/dutyTimes.js';
import { shiftDuty } from '../../../domain/ftl/reportTimes.js';
import { HOUR_MS } from '../../../domain/time/units.js';
import { buildDuty, parseInstants, ROSTER_SETTINGS } from '../../fixtures/ftlDuties.js';
import rosterCases from '../../fixtures/rosterCases.json' with { type: 'json' };
import { createNightDuty, createPeriods, parseUtc } from '../crewRest/fixtures.js';

const INPUTS = parseInstants(rosterCases).map(({ input }) => input);
const listViolations = (input) => checkRoster(input).map(({ violations }) => violations);

test('returns the results in the order of the given duties', () => {
  const [input] = INPUTS;

  const violations = listViolations({ ...input, duties: input.duties.toReversed() });

  expect(violations).toEqual(listViolations(input).toReversed());
});

test('refuses a home base whose zone is unknown', () => {
  expect(() => checkRoster({ homeBase: 'CUU', duties: [] })).toThrow('homeBaseUnknown');
});

test('a check that resumes from an earlier one equals a new check', () => {
  const edits = fc.record({ index: fc.nat(), hours: fc.option(fc.integer({ min: -60, max: 60 })) });

  fc.assert(
    fc.property(fc.constantFrom(...INPUTS), edits, ({ duties: fields, ...settings }, edit) => {
      const duties = fields.map(createDuty);
      const index = edit.index % duties.length;
      const replacements =
        edit.hours === null ? [] : [shiftDuty(duties[index], edit.hours * HOUR_MS)];
      const editedDuties = duties.toSpliced(index, 1, ...replacements).sort(compareDuties);

      const resumed = evaluateRoster(editedDuties, settings, evaluateRoster(duties, settings));

      expect(resumed.results).toEqual(evaluateRoster(editedDuties, settings).results);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a resumed check no longer names a completed duty on an earlier one of the same day', () => {
  const duties = ['06:00', '10:00', '16:00'].map((report) => buildDuty({ report }));
  const completedDuty = buildDuty({ report: '16:00', sectorTimes: [['17:00', '18:00']] });
  const roster = evaluateRoster(duties, ROSTER_SETTINGS);

  const { results } = evaluateRoster(duties.with(2, completedDuty), ROSTER_SETTINGS, roster);

  expect(results[0].notChecked.map(({ missing }) => missing.dutyId)).not.toContain(
    completedDuty.id,
  );
});

describe.each([null, undefined, NaN])('a time that is %s', (unknownValue) => {
  const [{ duties, ...settings }] = INPUTS;
  const [duty] = duties;
  const changeSector = (field) => ({
    ...duty,
    sectors: [{ ...duty.sectors[0], [field]: unknownValue }],
  });

  test.each([
    ['report', { ...duty, reportAt: unknownValue }],
    ['on-blocks', changeSector('onBlocksAt')],
    ['only time', { type: 'flight', reportAt: unknownValue, sectors: [{}] }],
  ])('as the %s leaves the FDP not checked and without a status', (_name, incompleteDuty) => {
    const [result] = checkRoster({ ...settings, duties: [incompleteDuty] });

    expect(result.status).toBeNull();
    expect(result.notChecked.map(({ rule }) => rule)).toContain('fdp');
  });
});

test('an unknown value in any field gives no NaN, and no green without a margin', () => {
  const duty = createNightDuty({
    delay: { delayedReportAt: parseUtc('23:00', 12) },
    standby: { type: 'other', startAt: parseUtc('18:00', 12) },
    acclimatisation: { type: 'otherZone', timeZone: 'Asia/Dubai', elapsedMinutes: 0 },
    restPlan: { periods: createPeriods(), cruiseTimer: null },
  });
  const listVariants = (value) => [
    ...[null, undefined, NaN],
    ...Object.keys(typeof value === 'object' ? (value ?? {}) : {}).flatMap((key) =>
      listVariants(value[key])
        .filter((variant) => variant || !Array.isArray(value))
        .map((variant) =>
          Array.isArray(value) ? value.with(key, variant) : { ...value, [key]: variant },
        ),
    ),
  ];

  const results = listVariants(duty)
    .filter(Boolean)
    .flatMap((variant) => checkRoster({ homeBase: 'LHR', duties: [variant] }));

  const isWrong = ({ status, marginMinutes, maxFdpMinutes }) =>
    [marginMinutes, maxFdpMinutes].includes(NaN) || (status === 'green' && marginMinutes === null);
  expect(results.filter(isWrong)).toEqual([]);
});
