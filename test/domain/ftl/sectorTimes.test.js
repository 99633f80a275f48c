import { resolveSectorTime } from '../../../domain/ftl/sectorTimes.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { buildDuty, parseTime } from '../../fixtures/ftlDuties.js';

const resolveDigits = (fields, timeIndex, digits, zone = 0) =>
  resolveSectorTime(buildDuty(fields), { timeIndex, minuteOfDay: parseClockDigits(digits), zone });

test('dates on-blocks after midnight on the next day', () => {
  expect(resolveDigits({ report: '22:00', sectorTimes: [['23:30']] }, 1, '0110')).toBe(
    parseTime('01:10+1'),
  );
});

test('dates the first off-blocks against the report', () => {
  expect(resolveDigits({ report: '23:30' }, 0, '0030')).toBe(parseTime('00:30+1'));
});

test('refuses a time that lies shortly before the previous one', () => {
  expect(resolveDigits({ sectorTimes: [['09:00']] }, 1, '0850')).toBeNull();
});

test('reads on-blocks in the zone of the arrival', () => {
  const fields = { report: '19:00', sectorTimes: [['20:40']] };

  expect(resolveDigits(fields, 1, '1630', 'Asia/Singapore')).toBe(parseTime('08:30+1'));
});

test('takes on-blocks in a repeated hour as the later instant', () => {
  const fields = { date: '2027-10-30', report: '20:00', sectorTimes: [['21:00']] };

  expect(resolveDigits(fields, 1, '0230', 'Europe/Paris')).toBe(Date.parse('2027-10-31T01:30Z'));
});

test('keeps the date of the first off-blocks of a duty without a report', () => {
  expect(resolveDigits({ report: null, sectorTimes: [['09:00', '11:00']] }, 0, '0840')).toBe(
    parseTime('08:40'),
  );
});
