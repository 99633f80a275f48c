import * as fc from 'fast-check';
import { recordActualTime } from '../../../domain/ftl/delays.js';
import { dutySchema } from '../../../domain/ftl/dutySchema.js';
import { listSectorTimes } from '../../../domain/ftl/sectorTimes.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { addMinutes } from '../../../domain/time/intervals.js';
import { buildAimsEvent } from '../../fixtures/rosterFiles.js';
import { importIntoNewStore } from './rosterStore.js';

const formatMinute = (minuteOfDay) => formatClockTime(addMinutes(0, minuteOfDay));

/** One duty whose sectors leave every two hours from about 07:00. */
const rosterArbitrary = fc
  .record({
    shiftMinutes: fc.constantFrom(0, 20, 90),
    airports: fc.array(fc.constantFrom('FRA', 'OSL', 'MUC'), { minLength: 2, maxLength: 5 }),
    actualCount: fc.nat(2),
  })
  .map(({ shiftMinutes, airports, actualCount }) => {
    const lines = airports.slice(1).map((to, index) => {
      const formatTime = (minutes) =>
        `${index < actualCount ? 'A' : ''}${formatMinute(minutes + shiftMinutes + 120 * index)}`;
      return `910${index} - ${airports[index]} (${formatTime(420)}) - ${to} (${formatTime(500)})`;
    });
    return [buildAimsEvent(formatMinute(360 + shiftMinutes), lines)];
  });

/** Checks `store` after an import, a recorded off-blocks and two more imports. */
function assertAfterRefreshes(check) {
  const property = fc.property(
    fc.array(rosterArbitrary, { minLength: 3, maxLength: 3 }),
    fc.integer({ min: 1, max: 200 }),
    fc.constantFrom('05:00', '10:00', '23:00'),
    ([firstRoster, ...laterRosters], delayMinutes, time) => {
      const store = importIntoNewStore(firstRoster);
      const recordedAt = addMinutes(store.getDuty().sectors[0].offBlocksAt, delayMinutes);
      store.editDuty(({ sectors }) => ({
        sectors: recordActualTime(sectors, {
          timeIndex: 0,
          now: recordedAt,
          minTurnaroundMinutes: 45,
        }),
      }));
      for (const roster of laterRosters) store.importFile(roster, { time });
      check({
        duty: store.getDuty(),
        recordedAt,
        changes: store.listChanges(laterRosters.at(-1), { time }),
      });
    },
  );
  fc.assert(property, { seed: 12, numRuns: 50 });
}

test('a merged duty is valid, with ascending times and distinct sector ids', () => {
  assertAfterRefreshes(({ duty }) => {
    const times = [duty.reportAt, ...listSectorTimes(duty.sectors)];

    expect(dutySchema.isValidSync(duty, { strict: true })).toBe(true);
    expect(times).toEqual(times.toSorted((first, second) => first - second));
    expect(new Set(duty.sectors.map(({ id }) => id)).size).toBe(duty.sectors.length);
  });
});

test('no roster change loses a recorded time', () => {
  assertAfterRefreshes(({ duty, recordedAt }) =>
    expect(listSectorTimes(duty.sectors)).toContain(recordedAt),
  );
});

test('the same roster again changes nothing', () => {
  assertAfterRefreshes(({ changes }) => expect(changes).toEqual(['unchanged']));
});
