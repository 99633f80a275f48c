// Storage format 1 held one duty with fixed UTC offsets, and the day totals of closed duties.
import { BASE_TIME_ZONES } from '../../constants/timeZones.js';
import { buildPlan, widenCruise } from '../../domain/crewRest/cruiseTimes.js';
import { EMPTY_REST_PLAN } from '../../domain/crewRest/restPlanSchema.js';
import { getRestWindow } from '../../domain/crewRest/rotations.js';
import { createDuty } from '../../domain/ftl/dutySchema.js';
import { getZoneOffsetMinutes, isTimeZone } from '../../domain/time/timeZones.js';
import { partitionDayTotals } from './dayTotalsSlice.js';
import { partitionDuties } from './dutiesSlice.js';

// Zones for the offsets that BASE_TIME_ZONES lacks in summer or in winter.
const OTHER_TIME_ZONES = `Pacific/Pago_Pago Pacific/Marquesas Pacific/Gambier Pacific/Pitcairn
  America/St_Johns America/Noronha Atlantic/Cape_Verde Asia/Tehran Asia/Kabul Asia/Kathmandu
  Asia/Dhaka Asia/Yangon Australia/Eucla Australia/Darwin Australia/Brisbane Australia/Adelaide
  Australia/Lord_Howe Pacific/Tarawa Pacific/Chatham Pacific/Tongatapu Pacific/Kiritimati`.split(
  /\s+/,
);

/** The first zone, home base before the others, that is nearest to `offsetMinutes` at `instant`. */
function findTimeZone(offsetMinutes, instant, homeBaseTimeZone) {
  if (!Number.isFinite(offsetMinutes)) return null;
  const getDistanceMinutes = (timeZone) =>
    Math.abs(getZoneOffsetMinutes(timeZone, instant) - offsetMinutes);
  return [homeBaseTimeZone, ...BASE_TIME_ZONES, ...OTHER_TIME_ZONES]
    .filter(isTimeZone)
    .reduce((nearest, timeZone) =>
      getDistanceMinutes(timeZone) < getDistanceMinutes(nearest) ? timeZone : nearest,
    );
}

/** Format 1 counted rest anywhere within its sector, so the cruise is taken to include it. */
function migrateRestPlan({ periods = [], cruiseTimer = null }, duty) {
  const restPlan = { ...EMPTY_REST_PLAN, periods, cruiseTimer };
  const cruiseMargins = widenCruise(buildPlan(restPlan, duty), getRestWindow(periods));
  return { ...restPlan, cruiseMargins };
}

export function migrateDuties({ duty: { current, homeBaseTimeZone }, crewRest }) {
  if (!current) return {};
  const { localOffsetMinutes, restOffsetMinutes, acclimatisation, standby, ...fields } = current;
  const getZone = (offsetMinutes) =>
    findTimeZone(offsetMinutes, current.reportAt, homeBaseTimeZone);

  const duty = createDuty({
    ...fields,
    timeZone: getZone(localOffsetMinutes),
    restLocation: fields.restLocation === 'home' ? null : fields.restLocation,
    restTimeZone: getZone(restOffsetMinutes),
    acclimatisation: acclimatisation && {
      type: acclimatisation.type,
      timeZone: getZone(acclimatisation.acclimatisedOffsetMinutes),
      elapsedMinutes: acclimatisation.elapsedMinutes,
    },
    standby: standby && { type: standby.type, startAt: standby.startAt },
    contactAt: standby?.contactAt,
    restPlan: migrateRestPlan(crewRest ?? {}, current),
  });
  return partitionDuties([duty]);
}

export function migrateDayTotals({ duty: { current, history = [] } }) {
  // A closed duty that was received again is the current duty, and must not count twice.
  const dayTotals = history
    .filter(({ dutyId }) => !current || dutyId !== current.id)
    .map(({ rest, ...fields }) => ({
      ...fields,
      rest: rest && { startAt: rest.startAt, earliestReportAt: rest.earliestReportAt },
    }));
  return partitionDayTotals(dayTotals);
}

export const migrateDutySettings = ({ duty }) => ({
  ...duty.presets,
  homeBase: duty.homeBaseTimeZone,
  isHomeBaseConfirmed: duty.isHomeBaseConfirmed,
  hasFrm: duty.hasFrm,
  isUtcEntry: duty.isUtcEntry,
});

/** The rest of a duty moves into that duty. */
export const migrateCrewRest = ({ duty, crewRest: { restAlertMinutes, ...restPlan } }) => ({
  restAlertMinutes,
  unassignedPlan: duty?.current ? EMPTY_REST_PLAN : restPlan,
});
