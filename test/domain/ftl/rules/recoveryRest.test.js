import { evaluateRoster } from '../../../../domain/ftl/checkRoster.js';
import { checkMonthlyRest } from '../../../../domain/ftl/rules/monthlyRest.js';
import {
  buildDayTotal,
  buildDuty,
  evaluateInRoster,
  findMissingCode,
  listViolations,
  ROSTER_SETTINGS,
} from '../../../fixtures/ftlDuties.js';

const listDays = (firstDay, length) => Array.from({ length }, (_, index) => firstDay + index);
const buildShortDuty = (day) => buildDuty({ day, report: '10:00', end: '12:00' });

test('a 13th consecutive duty day is a finding, also in an unconfirmed roster', () => {
  const duties = listDays(0, 13).map(buildShortDuty);

  expect(listViolations(duties, { knownFromAt: null }).at(-1)).toEqual(['recoveryRest']);
});

test('a duty after 12 consecutive day totals is a finding', () => {
  const dayTotals = listDays(-12, 12).map((day) => buildDayTotal(day, { dutyMinutes: 120 }));

  expect(listViolations([buildDuty()], { dayTotals })).toEqual([['recoveryRest']]);
});

test('the 168 hours are not checked until the recovery rest before them is known', () => {
  const duties = listDays(0, 3).map(buildShortDuty);

  expect(findMissingCode('recoveryRest', duties, { knownFromAt: null })).toBe('earlierDuties');
});

describe('two rests of 2 local days in January', () => {
  // From 31 December to 1 February.
  const ALL_DAYS = listDays(-12, 33);
  function checkJanuary(freeDays, settings) {
    const duties = ALL_DAYS.filter((day) => !freeDays.includes(day)).map(buildShortDuty);
    return checkMonthlyRest(evaluateRoster(duties, { ...ROSTER_SETTINGS, ...settings }), '2027-01');
  }

  test('are enough', () => {
    expect(checkJanuary([0, 1, 7, 8])).toEqual({});
  });

  test.each([
    ['single days', [0, 1, 7, 14]],
    ['one long rest', [0, 1, 2, 3]],
    ['a rest with one of its days in February', [0, 1, 19, 20]],
  ])('are not met by %s', (_description, freeDays) => {
    expect(checkJanuary(freeDays).finding).toMatchObject({ rule: 'monthlyRest', restCount: 1 });
  });

  test('are not checked while the rest of the month is empty', () => {
    expect(checkJanuary(listDays(5, 16))).toEqual({ missing: { code: 'laterDuties' } });
  });

  test('are not checked while the free days are unconfirmed', () => {
    expect(checkJanuary([0, 1, 7, 8], { knownFromAt: null })).toEqual({
      missing: { code: 'earlierDuties' },
    });
  });
});

test('the 168 hours are at risk when they end before the FDP limit', () => {
  const duties = [...listDays(-7, 7).map(buildShortDuty), buildDuty({ report: '07:00' })];

  expect(evaluateInRoster(duties, {}, -1).limitsAtRisk).toEqual(['recoveryRest']);
});
