// Each function takes the holdover state, `{ ...conditions, timer }`, and returns its changed fields.
import { HOUR_MS, SECOND_MS } from '../time/units.js';
import { applyConditionChange } from './conditionChanges.js';
import { pickConditions } from './conditions.js';
import { listRecords } from './deicingLog.js';
import { evaluateInputs } from './evaluateInputs.js';
import { findFluid } from './fluids.js';
import { loadGuidelines } from './guidelines.js';
import {
  createSharedTimer,
  createTimer,
  isDuplicateHold,
  isTimerExpired,
  isIncomplete,
  shortenTimer,
} from './timer.js';

// Two pilots who time one treatment do not press Start at the same instant.
const SAME_START_TOLERANCE_MS = 60 * SECOND_MS;

/** Adds the conditions to the records of `timer`, where they replace an incomplete last record. */
function recordConditions(timer, conditions, { kind, recordedAt }) {
  const guidelines = loadGuidelines(conditions.inputs.authority);
  const record = {
    ...pickConditions(conditions),
    kind,
    recordedAt,
    season: guidelines.season,
    tableNumber: evaluateInputs(conditions.inputs).tableNumber ?? null,
    fluidName: findFluid(guidelines, conditions.inputs.fluidId)?.name ?? null,
    limits: timer.limits,
  };
  const lastRecord = timer.records.at(-1);
  const replacesLast = lastRecord && isIncomplete(evaluateInputs(lastRecord.inputs));
  const keptRecords = replacesLast ? timer.records.slice(0, -1) : timer.records;
  return { ...timer, records: [...keptRecords, record] };
}

const getRecordedTimer = (holdover) => ({ ...holdover.timer, records: listRecords(holdover) });

/** With incomplete inputs the timer keeps `startAt` and gets its limits later. */
export function startTreatment(holdover, startAt) {
  const timer = createTimer({ startAt }, evaluateInputs(holdover.inputs));
  return { timer: recordConditions(timer, holdover, { kind: 'entry', recordedAt: startAt }) };
}

/** Whether the timer expired, and was last changed, so long ago that a change is for the next departure. */
export function isTreatmentAbandoned(holdover, now) {
  const thresholdAt = now - HOUR_MS;
  return (
    isTimerExpired(holdover.timer, thresholdAt) &&
    listRecords(holdover).at(-1).recordedAt <= thresholdAt
  );
}

/** Applies a `change` of applyConditionChange. A running timer can only become shorter. */
export function changeTreatment(holdover, change, now) {
  const conditions = applyConditionChange(holdover, change, now);
  if (!holdover.timer) return conditions;
  const timer = shortenTimer(getRecordedTimer(holdover), evaluateInputs(conditions.inputs));
  return {
    ...conditions,
    timer: recordConditions(timer, conditions, { kind: 'entry', recordedAt: now }),
  };
}

/** Recalculates the limits from the current inputs alone. */
export function correctTreatment(holdover, now) {
  const timer = createTimer(getRecordedTimer(holdover), evaluateInputs(holdover.inputs));
  return { timer: recordConditions(timer, holdover, { kind: 'correction', recordedAt: now }) };
}

/** Either timer may be null. */
export const isSameTreatment = (timer, otherTimer) =>
  Boolean(timer && otherTimer) &&
  Math.abs(timer.startAt - otherTimer.startAt) <= SAME_START_TOLERANCE_MS;

/** Returns `sharedTimer` with the records and holds that `holdover` has for the same treatment. */
function addOwnHistory(sharedTimer, holdover) {
  const ownHolds = holdover.timer.holds.filter((holdAt) => !isDuplicateHold(sharedTimer, holdAt));
  const holds = [...sharedTimer.holds, ...ownHolds].sort((first, second) => first - second);
  return { ...sharedTimer, holds, records: listRecords(holdover) };
}

/** Replaces the conditions and the timer with those of `share`, a result of readHoldoverPayload. */
export function adoptTreatment(holdover, share, now) {
  const conditions = pickConditions(share);
  if (!share.timer) return { ...conditions, timer: null };
  const sharedTimer = createSharedTimer(share.timer, evaluateInputs(share.inputs), now);
  const timer = isSameTreatment(holdover.timer, share.timer)
    ? addOwnHistory(sharedTimer, holdover)
    : sharedTimer;
  return {
    ...conditions,
    timer: recordConditions(timer, conditions, { kind: 'share', recordedAt: now }),
  };
}
