import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import { shiftDuty } from '../../../domain/ftl/reportTimes.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { buildDuty } from '../../fixtures/ftlDuties.js';

// Jest cannot change its own time zone, so each zone gets a process.
const EVALUATION_SCRIPT = `
  import { readFileSync } from 'node:fs';
  import { createDutyRecords } from './domain/ftl/history.js';
  import { enterSectorTime } from './domain/ftl/sectorTimes.js';
  import { evaluateWithDefaults } from './test/fixtures/ftlDuties.js';

  const results = JSON.parse(readFileSync(0, 'utf8')).map((duty) => {
    const evaluation = evaluateWithDefaults(duty);
    const entry = { timeIndex: 3, minuteOfDay: 150, offsetMinutes: duty.localOffsetMinutes };
    return [evaluation, createDutyRecords(duty, evaluation), enterSectorTime(duty, entry)];
  });
  console.log(JSON.stringify({ deviceOffsetMinutes: new Date(0).getTimezoneOffset(), results }));
`;

const evaluateInZone = (timeZone, duties) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      ['--no-warnings', '--input-type=module', '--eval', EVALUATION_SCRIPT],
      {
        input: JSON.stringify(duties),
        env: { TZ: timeZone },
      },
    ),
  );

function sampleDutiesAround(date) {
  const dutyArbitrary = fc
    .record({
      reportMinutes: fc.integer({ min: -1440, max: 1440 }),
      localOffsetMinutes: fc.constantFrom(-600, -300, 0, 60, 345, 780),
      plannedExtension: fc.boolean(),
    })
    .map(({ reportMinutes, ...fields }) => {
      const duty = buildDuty({
        ...fields,
        acclimatisation: { type: 'local' },
        sectorTimes: [
          ['09:00', '12:00'],
          ['16:00', '20:00'],
        ],
      });
      return shiftDuty(duty, Date.parse(date) + reportMinutes * MINUTE_MS - duty.reportAt);
    });
  return fc.sample(dutyArbitrary, { seed: 1, numRuns: 50 });
}

test.each([
  ['Europe/Paris', ['2027-03-28', '2027-10-31']],
  ['America/New_York', ['2027-03-14', '2027-11-07']],
  ['Australia/Lord_Howe', ['2027-04-04', '2027-10-03']],
])(
  'a device in %s gives the results of a device in UTC across both clock changes',
  (timeZone, dates) => {
    const duties = dates.flatMap(sampleDutiesAround);

    const { deviceOffsetMinutes, results } = evaluateInZone(timeZone, duties);

    expect(deviceOffsetMinutes).not.toBe(0);
    expect(results).toEqual(evaluateInZone('UTC', duties).results);
  },
);
