import { object } from 'yup';
import { findCrewId, REST_CREWS } from '../crewRest/restCrews.js';
import { restPlanSchema } from '../crewRest/restPlanSchema.js';
import { listRotationTimes } from '../crewRest/rotations.js';
import { getActualReportAt } from '../ftl/delayedReporting.js';
import { restoreSchedule } from '../ftl/delays.js';
import { dutySchema } from '../ftl/dutySchema.js';
import { findReportFailure } from '../ftl/reportTimes.js';
import { listSectorTimes } from '../ftl/sectorTimes.js';
import { createEnumSchema, matchesSchema } from '../schemaFields.js';
import { DAY_MS, MINUTE_MS } from '../time/units.js';
import { dutyPayloadSchema, SHARED_DUTY_FIELDS } from './dutyPayloadSchema.js';
import {
  findVersionError,
  readDeviceName,
  sharedInstantSchema,
  versionSchema,
} from './payloadFields.js';

const PAYLOAD_TYPE = 'crosscheck.duty';
const PAYLOAD_VERSION = 2;
// Far above any real duty. It bounds the calculations that iterate over days or minutes.
const MAX_SPAN_MS = 7 * DAY_MS;

const headerSchema = object({ type: createEnumSchema([PAYLOAD_TYPE]), v: versionSchema });

const hasUniqueIds = (records) => new Set(records.map(({ id }) => id)).size === records.length;

const isAscending = (instants) =>
  instants.slice(1).every((instant, index) => instant >= instants[index]);

function isDutyConsistent(duty) {
  const { sectors } = duty;
  const instants = [getActualReportAt(duty), ...listSectorTimes(sectors)].filter(Number.isFinite);
  return (
    instants.length > 0 &&
    isAscending(instants) &&
    !findReportFailure(duty) &&
    sectors.length > 0 &&
    hasUniqueIds(sectors) &&
    sectors.filter((sector) => sector.carriesCrewRest).length <= 1
  );
}

const arePeriodsConsistent = (periods) =>
  hasUniqueIds(periods) &&
  isAscending(periods.map(({ startAt }) => startAt)) &&
  periods.every(({ startAt, endAt }) => startAt < endAt) &&
  periods.every(({ role }) => REST_CREWS[findCrewId(periods)].includes(role));

function areInstantsPlausible({ duty, restPlan }) {
  const instants = [
    duty?.reportAt,
    ...listSectorTimes(duty?.sectors ?? []),
    ...listSectorTimes(restoreSchedule(duty?.sectors ?? [])),
    ...listRotationTimes(restPlan.periods),
  ].filter(Number.isFinite);
  return (
    instants.length > 0 &&
    instants.every(
      (instant) => instant % MINUTE_MS === 0 && matchesSchema(instant, sharedInstantSchema),
    ) &&
    Math.max(...instants) - Math.min(...instants) <= MAX_SPAN_MS
  );
}

const isPayloadValid = (payload) =>
  matchesSchema(payload, dutyPayloadSchema) &&
  areInstantsPlausible(payload) &&
  (!payload.duty || isDutyConsistent(payload.duty)) &&
  arePeriodsConsistent(payload.restPlan.periods);

const pickSharedDuty = (duty) =>
  Object.fromEntries(SHARED_DUTY_FIELDS.map((name) => [name, duty[name]]));

const pickSharedPlan = ({ periods, pattern, cruiseMargins }) => ({
  periods: periods.map(({ alarmOn, ...sharedFields }) => sharedFields),
  pattern,
  cruiseMargins,
});

export const buildDutyInfo = ({ id, name }) => ({ v: PAYLOAD_VERSION, id, name });

/** Returns why the device that published `info` cannot receive a duty, or null. */
export const findDutyIncompatibility = (info) => findVersionError(info.v, PAYLOAD_VERSION);

/** `duty` is null for crew rest that was planned without a duty. */
export const buildDutyPayload = ({ senderName, duty, restPlan }) => ({
  type: PAYLOAD_TYPE,
  v: PAYLOAD_VERSION,
  sender: senderName,
  duty: duty && pickSharedDuty(dutySchema.cast(duty)),
  restPlan: pickSharedPlan(restPlanSchema.cast(restPlan)),
});

/** Returns `{ share: { senderName, receivedAt, duty, restPlan } }` or `{ failure }` for any JSON value. */
export function readDutyPayload(payload, receivedAt) {
  if (!matchesSchema(payload, headerSchema)) return { failure: { code: 'unreadable' } };
  const versionError = findVersionError(payload.v, PAYLOAD_VERSION);
  if (versionError) return { failure: { code: versionError } };
  if (!isPayloadValid(payload)) return { failure: { code: 'invalidValues' } };

  const { sender, duty, restPlan } = payload;
  return { share: { senderName: readDeviceName(sender), receivedAt, duty, restPlan } };
}
