import { object } from 'yup';
import { findCrewId, REST_CREWS } from '../crewRest/restCrews.js';
import { listRotationTimes } from '../crewRest/rotations.js';
import { getActualReportAt } from '../ftl/delayedReporting.js';
import { findReportFailure } from '../ftl/reportTimes.js';
import { listSectorTimes } from '../ftl/sectorTimes.js';
import { createEnumSchema } from '../schemaFields.js';
import { DAY_MS, MINUTE_MS } from '../time/units.js';
import { dutyPayloadSchema } from './dutySchema.js';
import { findVersionError, matchesSchema, readDeviceName, versionSchema } from './payloadFields.js';

const PAYLOAD_TYPE = 'crosscheck.duty';
const PAYLOAD_VERSION = 2;
// Far above any real duty. It bounds the calculations that iterate over days or minutes.
const MAX_SPAN_MS = 7 * DAY_MS;

const headerSchema = object({ type: createEnumSchema([PAYLOAD_TYPE]), v: versionSchema });

const hasUniqueIds = (records) => new Set(records.map(({ id }) => id)).size === records.length;

const isValidSequence = (instants) =>
  instants
    .slice(1)
    .every((instant, index) => instant >= instants[index] && instant - instants[0] <= MAX_SPAN_MS);

function isDutyConsistent(duty) {
  const { standby, sectors } = duty;
  const instants = [
    standby?.startAt,
    getActualReportAt(duty),
    ...listSectorTimes(sectors),
    duty.endAt,
  ];
  return (
    !findReportFailure(duty) &&
    isValidSequence(instants.filter(Number.isFinite)) &&
    instants.every((instant) => !instant || instant % MINUTE_MS === 0) &&
    hasUniqueIds(sectors) &&
    sectors.filter((sector) => sector.carriesCrewRest).length <= 1
  );
}

const arePeriodsConsistent = (periods) =>
  hasUniqueIds(periods) &&
  isValidSequence(listRotationTimes(periods)) &&
  periods.every(({ startAt, endAt }) => startAt < endAt) &&
  periods.every(({ role }) => REST_CREWS[findCrewId(periods)].roles.includes(role));

const omitPersonalFields = ({ crewType, needsConfirmation, restPlan, ...sharedFields }) =>
  sharedFields;
const omitAlarm = ({ alarmOn, ...sharedFields }) => sharedFields;

export const buildDutyInfo = ({ id, name }) => ({ v: PAYLOAD_VERSION, id, name });

/** Returns why the device that published `info` cannot receive a duty, or null. */
export const findDutyIncompatibility = (info) => findVersionError(info.v, PAYLOAD_VERSION);

/** `duty` is null for crew rest that was planned without a duty. */
export const buildDutyPayload = ({ senderName, duty, periods }) => ({
  type: PAYLOAD_TYPE,
  v: PAYLOAD_VERSION,
  sender: senderName,
  duty: duty && omitPersonalFields(duty),
  periods: periods.map(omitAlarm),
});

/** Returns `{ share: { senderName, duty, periods } }` or `{ failure }` for any JSON value. */
export function readDutyPayload(payload) {
  if (!matchesSchema(payload, headerSchema)) return { failure: { code: 'unreadable' } };
  const versionError = findVersionError(payload.v, PAYLOAD_VERSION);
  if (versionError) return { failure: { code: versionError } };
  if (!matchesSchema(payload, dutyPayloadSchema)) return { failure: { code: 'invalidValues' } };

  const { sender, duty, periods } = payload;
  const hasValidContent = duty ? isDutyConsistent(duty) : periods.length > 0;
  if (!hasValidContent || !arePeriodsConsistent(periods)) {
    return { failure: { code: 'invalidValues' } };
  }
  return { share: { senderName: readDeviceName(sender), duty, periods } };
}
