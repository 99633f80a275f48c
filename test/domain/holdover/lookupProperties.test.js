import * as fc from 'fast-check';
import { DEFAULT_INPUTS } from '../../../domain/holdover/inputs.js';
import { lookUpAllowance } from '../../../domain/holdover/lookUpAllowance.js';
import { lookUpHoldover } from '../../../domain/holdover/lookUpHoldover.js';
import { FAA, inputsArbitrary, TC } from './fixtures.js';

const RUN_OPTIONS = { seed: 2027, numRuns: 3000 };

const malformedQueryArbitrary = fc
  .tuple(
    inputsArbitrary,
    fc.dictionary(
      fc.constantFrom(...Object.keys(DEFAULT_INPUTS)),
      fc.oneof(fc.constantFrom(null, undefined, NaN, 'constructor'), fc.string(), fc.double()),
      { maxKeys: 3 },
    ),
  )
  .map(([inputs, malformedFields]) => ({ ...inputs, ...malformedFields }));

const getMaxMinutes = (guidelines, query) => lookUpHoldover(guidelines, query).maxMinutes ?? 0;

test('any query gives either an ordered holdover range or a reason, without throwing', () => {
  const property = fc.property(
    fc.constantFrom(FAA, TC),
    malformedQueryArbitrary,
    (guidelines, query) => {
      const { reason, minMinutes, maxMinutes } = lookUpHoldover(guidelines, query);
      const hasRange = minMinutes >= 0 && minMinutes <= maxMinutes && maxMinutes > 0;
      expect(hasRange).toBe(reason === undefined);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test('any query gives either an allowance time or a reason, without throwing', () => {
  const property = fc.property(malformedQueryArbitrary, (query) => {
    const { reason, minutes } = lookUpAllowance(FAA, query);
    expect(minutes > 0).toBe(reason === undefined);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('flapsDeployed never lengthens the maximum', () => {
  const property = fc.property(inputsArbitrary, (query) => {
    expect(getMaxMinutes(FAA, { ...query, flapsDeployed: true })).toBeLessThanOrEqual(
      getMaxMinutes(FAA, { ...query, flapsDeployed: false }),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test('no Transport Canada maximum exceeds the FAA maximum', () => {
  const property = fc.property(inputsArbitrary, (query) => {
    expect(getMaxMinutes(TC, query)).toBeLessThanOrEqual(getMaxMinutes(FAA, query));
  });
  fc.assert(property, RUN_OPTIONS);
});
