import { formatTimeRange } from '../../../domain/crewRest/rotations.js';
import { splitCruise } from '../../../domain/crewRest/splitCruise.js';
import { createDuty, createSector } from '../../../domain/ftl/dutySchema.js';
import { buildDutyState } from '../../fixtures/ftlDuties.js';

export const parseUtc = (clockTime, day = 13) => Date.parse(`2027-01-${day}T${clockTime}Z`);

export const createRange = (startTime, endTime) => ({
  startAt: parseUtc(startTime),
  endAt: parseUtc(endTime),
});

/** Three pilots who report at 22:30 on the 12th and fly one sector, from 23:45 to 09:00. */
export const createNightDuty = (overrides) =>
  createDuty({
    id: 'duty',
    reportAt: parseUtc('22:30', 12),
    savedAt: parseUtc('22:30', 12),
    augmentation: '3FC',
    sectors: [
      createSector({
        id: 'sector',
        offBlocksAt: parseUtc('23:45', 12),
        onBlocksAt: parseUtc('09:00'),
        carriesCrewRest: true,
      }),
    ],
    ...overrides,
  });

/** Relief pilot 00:30 to 03:00, first officer to 05:30 and captain to 08:00. */
export const createPeriods = (overridesByRole = {}) =>
  splitCruise('threePilots', createRange('00:30', '08:00')).map((period) => ({
    ...period,
    ...overridesByRole[period.role],
  }));

/** The stored state with `restPlan` in `duty`, or planned without one when `duty` is null. */
export const buildRestState = (duty, restPlan) =>
  duty
    ? buildDutyState({ ...duty, restPlan: { ...duty.restPlan, ...restPlan } })
    : { ...buildDutyState(null), crewRest: { unassignedPlan: restPlan } };

export const describePeriods = (periods) =>
  periods.map((period) => `${period.crewLabel} ${formatTimeRange(period)}`);
