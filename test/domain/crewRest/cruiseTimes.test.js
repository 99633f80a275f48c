import {
  resolveTimeRange,
  suggestCruise,
  suggestRestSector,
} from '../../../domain/crewRest/cruiseTimes.js';
import { createSector } from '../../../domain/ftl/dutySchema.js';
import { createNightDuty, createRange, parseUtc } from './fixtures.js';

const NO_PRESET = { startAt: null, endAt: null };

const resolveDigits = (startAt, endAt, preset = NO_PRESET) =>
  resolveTimeRange({ digits: { startAt, endAt }, preset, referenceAt: parseUtc('23:45', 12) });

describe('resolveTimeRange', () => {
  test('dates a start after midnight on the next day', () => {
    expect(resolveDigits('30', '800')).toEqual(createRange('00:30', '08:00'));
  });

  test('does not roll a start shortly before the reference a day on', () => {
    expect(resolveDigits('2330', '600')).toEqual({
      startAt: parseUtc('23:30', 12),
      endAt: parseUtc('06:00'),
    });
  });

  test('keeps the preset of a time that is not typed', () => {
    expect(resolveDigits('100', null, createRange('00:30', '08:00'))).toEqual(
      createRange('01:00', '08:00'),
    );
  });

  test.each([
    [null, '800', 'Enter a start'],
    ['100', '2460', 'Enter an end'],
    ['100', '100', 'after the start'],
    ['300', '200', 'after the start'],
  ])('refuses "%s" to "%s"', (startDigits, endDigits, expectedText) => {
    expect(resolveDigits(startDigits, endDigits).errorMessage).toContain(expectedText);
  });
});

test('suggests the longest operated sector when none carries the rest', () => {
  const createTimedSector = (id, start, end, overrides) =>
    createSector({ id, offBlocksAt: parseUtc(start), onBlocksAt: parseUtc(end), ...overrides });
  const sectors = [
    createTimedSector('short', '00:00', '01:00'),
    createTimedSector('long', '02:00', '06:00'),
    createTimedSector('positioning', '07:00', '15:00', { isPositioning: true }),
  ];
  expect(suggestRestSector(createNightDuty({ sectors })).id).toBe('long');
});

test('suggests no cruise times to two pilots', () => {
  expect(suggestCruise(createNightDuty().sectors[0], 'twoPilots')).toEqual(NO_PRESET);
});
