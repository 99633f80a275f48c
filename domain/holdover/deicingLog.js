import { createEnumSchema, instantSchema } from '../schemaFields.js';
import { pickConditions } from './conditions.js';
import {
  hasHoldoverTime,
  isTimerExpired,
  permitsContaminationCheck,
  timerSchema,
} from './timer.js';

const FORMAT_1_SEASON = '2026-27';
const OUTCOMES = [
  'takeoff',
  'takeoffBeforeExpiry',
  'takeoffAfterCheck',
  'takeoffAfterPrecipitation',
  'newTreatment',
  'noTakeoff',
  'replaced',
  'notStopped',
];

/** An ended timer. A share has "replaced" it, or it was cleared as "notStopped". */
export const logEntrySchema = timerSchema.shape({
  records: timerSchema.fields.records.min(1),
  outcome: createEnumSchema(OUTCOMES),
  endedAt: instantSchema,
});

// After expiry, a bare "takeoff" would read as a takeoff without protection.
function listTakeoffOutcomes({ timer, inputs }, now) {
  if (!isTimerExpired(timer, now)) return ['takeoff'];
  return [
    'takeoffBeforeExpiry',
    permitsContaminationCheck(timer, inputs) && 'takeoffAfterCheck',
    timer.isAllowance && hasHoldoverTime(timer) && 'takeoffAfterPrecipitation',
  ].filter(Boolean);
}

/** Returns the outcomes that the pilot can state at `now`. */
export const listOutcomes = (holdover, now) => [
  ...listTakeoffOutcomes(holdover, now),
  'newTreatment',
  'noTakeoff',
];

/** A timer from storage format 1 has no records, so its current conditions become the first. */
export function listRecords(holdover) {
  const { records, startAt, limits } = holdover.timer;
  if (records.length > 0) return records;
  return [
    {
      ...pickConditions(holdover),
      kind: 'entry',
      recordedAt: Math.max(startAt, ...Object.values(holdover.enteredAtByInput)),
      season: FORMAT_1_SEASON,
      tableNumber: null,
      fluidName: null,
      limits,
    },
  ];
}

/** `ending` is `{ outcome, endedAt }`, and is omitted for the running treatment. */
export const createLogEntry = (holdover, ending) => ({
  ...holdover.timer,
  records: listRecords(holdover),
  ...ending,
});

export const getLogEntryKey = ({ startAt, endedAt }) => `${startAt}-${endedAt}`;
