// These functions must run without Babel, a bundler, the store or the device's time zone.
import { execFileSync } from 'node:child_process';
import { checkRoster } from '../../domain/ftl/checkRoster.js';
import { readCalendarFile } from '../../domain/roster/readCalendarFile.js';
import { readLogbookFile } from '../../domain/roster/readLogbookFile.js';
import { parseInstants } from '../fixtures/ftlDuties.js';
import rosterCases from '../fixtures/rosterCases.json' with { type: 'json' };
import { readSample } from '../fixtures/rosterFiles.js';
import { FAA, SNOW_METAR } from './holdover/fixtures.js';

/** Evaluates `expression`, which can use `exports` and `input`, in a process with one module. */
function evaluateInNode(modulePath, expression, { input = null, timeZone = 'UTC' } = {}) {
  const script = `
    import { readFileSync } from 'node:fs';
    import * as exports from './domain/${modulePath}';
    const input = JSON.parse(readFileSync(0, 'utf8'));
    console.log(JSON.stringify(${expression}));`;
  const output = execFileSync(
    process.execPath,
    ['--no-warnings', '--input-type=module', '--eval', script],
    { input: JSON.stringify(input), env: { TZ: timeZone } },
  );
  return JSON.parse(output);
}

/** Calls the function `name` of the module `directory`/`name`.js. */
const callInNode = (directory, name, input, timeZone) =>
  evaluateInNode(`${directory}/${name}.js`, `exports.${name}(...input)`, { input, timeZone });

test.each([
  [
    'calculateColdCorrection',
    'altitude',
    [{ elevationFeet: 0, temperatureC: -10, altitudeFeet: 1000 }],
    expect.objectContaining({ correctionFeet: 100 }),
  ],
  [
    'calculateFdp',
    'ftl',
    [{ reportAt: Date.parse('2027-01-12T07:00Z'), referenceOffsetMinutes: 60, sectorCount: 2 }],
    expect.objectContaining({ maxFdpMinutes: 13 * 60 }),
  ],
  [
    'lookUpHoldover',
    'holdover',
    [FAA, { fluidType: 4, dilution: 100, weatherCondition: 'lightFreezingRain', oatC: -3 }],
    expect.objectContaining({ minMinutes: 15, maxMinutes: 30 }),
  ],
  [
    'readMetar',
    'holdover',
    [SNOW_METAR, { period: 'night' }],
    { oatC: -4, visibilityM: 1200, qnhHpa: 1009, weatherCondition: 'moderateSnow' },
  ],
  ['compareVersions', 'versions', ['1.9.0', '1.10.0'], -1],
  ['isVersionOutdated', 'versions', ['1.9', '1.10'], true],
])('%s runs in plain Node', (name, directory, input, expectedResult) => {
  expect(callInNode(directory, name, input)).toEqual(expectedResult);
});

test('loadGuidelines runs in plain Node', () => {
  const expression = "exports.loadGuidelines('TC').authority";

  expect(evaluateInNode('holdover/guidelines.js', expression)).toBe('TC');
});

test('searchDocuments runs in plain Node', () => {
  const input = [{ id: 'fire', title: 'ENGINE FIRE', blocks: [] }];
  const expression = `exports.searchDocuments(
    exports.createSearchIndex(input.map(exports.createSearchEntry)), 'eng fire')`;

  expect(evaluateInNode('qrh/search.js', expression, { input })).toEqual([
    { id: 'fire', matchType: 'title' },
  ]);
});

// Jest cannot change its own time zone.
describe.each(['America/Los_Angeles', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
  'in plain Node in %s',
  (timeZone) => {
    test('checkRoster gives the same results', () => {
      const input = parseInstants(rosterCases).map((rosterCase) => rosterCase.input);

      expect(
        evaluateInNode('ftl/checkRoster.js', 'input.map(exports.checkRoster)', { input, timeZone }),
      ).toEqual(input.map(checkRoster));
    });

    test('readCalendarFile gives the same result', () => {
      const input = [readSample('ita.ics'), { homeBase: 'FCO' }];

      expect(callInNode('roster', 'readCalendarFile', input, timeZone)).toEqual(
        readCalendarFile(...input),
      );
    });

    test('readLogbookFile gives the same result', () => {
      const input = [readSample('pilotlog.csv')];

      expect(callInNode('roster', 'readLogbookFile', input, timeZone)).toEqual(
        readLogbookFile(...input),
      );
    });
  },
);
