import { createEnumSchema, instantSchema } from '../schemaFields.js';
import { pickConditions } from './conditions.js';
import { isTimerExpired, permitsContaminationCheck, timerSchema } from './timer.js';

const FORMAT_1_SEASON = '2026-27';
const PILOT_OUTCOMES = ['takeoff', 'takeoffAfterCheck', 'newTreatment', 'noTakeoff'];

/** An ended timer. A share has "replaced" it, or it was cleared as "notStopped". */
export const logEntrySchema = timerSchema.shape({
  records: timerSchema.fields.records.min(1),
  outcome: createEnumSchema([...PILOT_OUTCOMES, 'replaced', 'notStopped']),
  endedAt: instantSchema,
});

/** Returns the outcomes that the pilot can state at `now`. */
export function listOutcomes({ timer, inputs }, now) {
  const isCheckPossible = isTimerExpired(timer, now) && permitsContaminationCheck(timer, inputs);
  return PILOT_OUTCOMES.filter((outcome) => outcome !== 'takeoffAfterCheck' || isCheckPossible);
}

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
