import { buildDuty, buildFlight, findMissingCode } from '../../../fixtures/ftlDuties.js';

const removeReport = (duty) => ({ ...duty, reportAt: null });
const buildHomeFlight = (day, report, onBlocks) => buildFlight(day, 'LHR LHR', report, onBlocks);

describe('a missing report time suspends', () => {
  const earlierDuty = buildHomeFlight(-7, '10:00', '12:00');

  test('the minimum rest after its duty', () => {
    const duties = [
      removeReport(buildHomeFlight(0, '08:00', '19:30')),
      buildHomeFlight(1, '08:00', '12:00'),
    ];

    expect(findMissingCode('minimumRest', duties)).toBe('reportTime');
  });

  test('the acclimatisation that counts from it', () => {
    const duties = [
      earlierDuty,
      removeReport(buildFlight(0, 'LHR JFK', '10:00', '18:00')),
      buildFlight(2, 'JFK LHR', '09:30', '16:30'),
    ];

    expect(findMissingCode('acclimatisation', duties)).toBe('reportTime');
  });

  test('the local night before a start that may be early', () => {
    const duties = [
      buildHomeFlight(0, '00:00', '04:00'),
      buildDuty({ report: '20:00', end: '00:30+1' }),
      removeReport(buildHomeFlight(1, '07:15', '10:00')),
    ];

    expect(findMissingCode('disruptiveTransition', duties)).toBe('reportTime');
  });

  test('the sector limit of what may be a second night duty', () => {
    const sectorTimes = [['05:30', '06:30'], [], [], [], ['11:00', '12:00']];
    const duties = [
      buildHomeFlight(0, '00:00', '04:00'),
      buildDuty({ day: 1, report: null, sectorTimes }),
    ];

    expect(findMissingCode('consecutiveNightSectors', duties)).toBe('reportTime');
  });

  test('the count of disruptive duties', () => {
    const duties = [
      earlierDuty,
      ...[0, 1, 2, 3].map((day) => removeReport(buildHomeFlight(day, '07:15', '12:00'))),
      buildHomeFlight(5, '12:00', '15:00'),
    ];

    expect(findMissingCode('disruptiveRecoveryRest', duties)).toBe('reportTime');
  });
});

describe('a layover at an unknown airport suspends', () => {
  const outboundDuty = buildFlight(4, 'LHR CUU', '20:00', '04:00+1');
  const inboundDuty = buildFlight(6, 'CUU LHR', '18:00', '23:00');

  test('the recovery rest that it may be', () => {
    expect(findMissingCode('recoveryRest', [outboundDuty, inboundDuty])).toBe('airport');
  });

  test('the 14:00 before ground duty', () => {
    const duties = [outboundDuty, buildDuty({ day: 5, report: '16:00', end: '18:00' })];

    expect(findMissingCode('minimumRest', duties)).toBe('airport');
  });

  test('the east-west transition from the rotation before it', () => {
    const duties = [
      buildFlight(0, 'LHR JFK', '10:00', '18:00'),
      buildFlight(1, 'JFK LHR', '22:30', '05:30+1'),
      outboundDuty,
    ];

    expect(findMissingCode('eastWestTransition', duties)).toBe('airport');
  });

  test('the east-west transition to the rotation after it', () => {
    const duties = [outboundDuty, inboundDuty, buildFlight(8, 'LHR JFK', '10:00', '18:00')];

    expect(findMissingCode('eastWestTransition', duties)).toBe('airport');
  });

  test('the acclimatisation until 120:00 after the return', () => {
    const duties = [outboundDuty, inboundDuty, buildHomeFlight(11, '23:29', '02:00+1')];

    expect(findMissingCode('acclimatisation', duties)).toBe('airport');
  });
});
