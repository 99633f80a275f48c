import { dutySchema } from '../../../domain/ftl/dutySchema.js';
import { MAX_SECTOR_COUNT } from '../../../domain/ftl/sectors.js';
import { buildDutyPayload, readDutyPayload } from '../../../domain/share/dutyPayload.js';
import { DAY_MS } from '../../../domain/time/units.js';
import { buildDuty, parseTime } from '../../fixtures/ftlDuties.js';
import { createNightDuty, createPeriods, parseUtc } from '../crewRest/fixtures.js';
import { copyAsJson } from './fixtures.js';

const createPayload = (duty, periods = []) =>
  copyAsJson(buildDutyPayload({ senderName: 'Captain', duty, restPlan: { periods } }));

test.each([
  ['default values', {}],
  ['the most sectors', { sectorTimes: Array(MAX_SECTOR_COUNT).fill([]) }],
  ['positioning', { sectorTimes: [['09:00', '10:00', { isPositioning: true }], ['11:00']] }],
  ['no report', { report: null, sectorTimes: [['09:00', '10:00']] }],
  [
    'two delays',
    {
      delay: {
        delayedReportAt: parseTime('09:00'),
        secondNotificationAt: parseTime('08:30'),
        finalReportAt: parseTime('11:00'),
      },
    },
  ],
])('a duty with %s arrives with its values', (_name, fields) => {
  const duty = dutySchema.cast(buildDuty(fields));

  expect(duty).toMatchObject(readDutyPayload(createPayload(duty)).share.duty);
});

test('the alarms and personal details of the sender are not in the payload', () => {
  const payload = createPayload(createNightDuty(), createPeriods({ captain: { alarmOn: true } }));

  expect(JSON.stringify(payload)).not.toMatch(/alarmOn|standby|acclimatisation|restLocation/);
});

test('crew rest can be shared without a duty', () => {
  const { share } = readDutyPayload(createPayload(null, createPeriods()));

  expect(share.restPlan.periods.map(({ id }) => id)).toEqual([
    'reliefPilot',
    'firstOfficer',
    'captain',
  ]);
});

test.each([
  [{ type: 'noice.share' }, 'unreadable'],
  [{ v: '1' }, 'unreadable'],
  [{ v: 1 }, 'remoteOutdated'],
  [{ v: 3 }, 'localOutdated'],
  [{ duty: null }, 'invalidValues'],
])('a payload with %j is refused as %s', (overrides, code) => {
  expect(readDutyPayload({ ...createPayload(buildDuty()), ...overrides })).toEqual({
    failure: { code },
  });
});

test.each([
  ['a number as text', { breakExcludedMinutes: '30' }],
  ['an unknown field', { discretionMinutes: 60 }],
])('a payload with %s is refused', (_name, fields) => {
  const payload = createPayload(buildDuty());
  Object.assign(payload.duty, fields);

  expect(readDutyPayload(payload)).toEqual({ failure: { code: 'invalidValues' } });
});

test.each([
  ['a sector before the report', { sectorTimes: [['07:00', '09:00']] }],
  ['on-blocks before off-blocks', { sectorTimes: [['10:00', '09:00']] }],
  ['a sector of 30 days', { sectorTimes: [['09:00', '09:00+30']] }],
  ['a delay to an earlier time', { delay: { delayedReportAt: parseTime('07:00') } }],
  ['a report between two minutes', { reportAt: parseTime('08:00') + 1000 }],
  ['no sector', { sectorTimes: [] }],
])('a duty with %s is refused', (_name, fields) => {
  expect(readDutyPayload(createPayload(buildDuty(fields)))).toEqual({
    failure: { code: 'invalidValues' },
  });
});

test.each([
  ['no duration', { endAt: parseUtc('05:30') }],
  ['a duration of a year', { endAt: parseUtc('05:30') + 365 * DAY_MS }],
  ['a role of another crew', { role: 'cabinGroup1Of2' }],
  ['a repeated id', { id: 'reliefPilot' }],
])('a rest period with %s is refused', (_name, captain) => {
  const payload = createPayload(createNightDuty(), createPeriods({ captain }));

  expect(readDutyPayload(payload)).toEqual({ failure: { code: 'invalidValues' } });
});

test.each(Object.keys(createPayload(buildDuty()).duty))('a duty without %s is refused', (field) => {
  const payload = createPayload(buildDuty());
  delete payload.duty[field];

  expect(readDutyPayload(payload)).toEqual({ failure: { code: 'invalidValues' } });
});
