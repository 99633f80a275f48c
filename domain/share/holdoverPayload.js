// Holdover shares use the companion protocol. The extension key `crosscheck` holds our exact ids,
// the source and age of the weather and the limits of the timer; the companion app ignores it.
import { deriveWeatherCondition } from '../holdover/conditionChanges.js';
import { OBSERVED_INPUT_NAMES } from '../holdover/conditions.js';
import { evaluateInputs } from '../holdover/evaluateInputs.js';
import { findFluid } from '../holdover/fluids.js';
import { loadGuidelines } from '../holdover/guidelines.js';
import { listMissingInputs } from '../holdover/inputs.js';
import { isTimerShortened } from '../holdover/timer.js';
import { matchesSchema } from '../schemaFields.js';
import { MINUTE_MS, SECOND_MS } from '../time/units.js';
import { buildCompanionFields, readCompanionFields } from './companionInputs.js';
import {
  holdoverHeaderSchema,
  holdoverPayloadSchema,
  PAYLOAD_TYPE,
} from './holdoverPayloadSchema.js';
import { findVersionError, readDeviceName } from './payloadFields.js';

const PROTOCOL_VERSION = 1;
const EXTENSION_VERSION = 2;
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

export const OFFER_MAX_AGE_MINUTES = 10;

const getSeasons = () => ({ FAA: loadGuidelines('FAA').season, TCA: loadGuidelines('TC').season });

export const buildHoldoverInfo = ({ id, name }) => ({
  v: PROTOCOL_VERSION,
  id,
  name,
  db: getSeasons(),
  crosscheck: { v: EXTENSION_VERSION },
});

/** Takes a device's info or a payload. Returns why it is incompatible with this device, or null. */
function findHeaderError({ v: version, db: seasons, crosscheck }) {
  const hasSameSeasons = Object.entries(getSeasons()).every(
    ([source, season]) => seasons?.[source] === season,
  );
  return (
    findVersionError(version, PROTOCOL_VERSION) ??
    findVersionError(crosscheck?.v ?? EXTENSION_VERSION, EXTENSION_VERSION) ??
    (hasSameSeasons ? null : 'differentSeasons')
  );
}

/** Returns why the device that published `info` cannot receive `share`, or null. */
export function findHoldoverIncompatibility(info, { inputs, timer }) {
  // The companion app calculates its limits from the current inputs alone.
  const losesLimits = !info.crosscheck && timer && isTimerShortened(timer, evaluateInputs(inputs));
  return findHeaderError(info) ?? (losesLimits ? 'shortenedTimer' : null);
}

/** Whether the device that published `info` will find no fluid or no weather in `payload`. */
export const isHoldoverPayloadPartial = (info, { fluid, weather }) =>
  !info.crosscheck && !(fluid && weather.condition);

function buildTimer(timer, now) {
  if (!timer) return { state: 'idle' };
  const getElapsedSeconds = (instant) => Math.max(0, instant - timer.startAt) / SECOND_MS;
  return {
    state: 'running',
    startedSecAgo: getElapsedSeconds(now),
    holdMarksSec: timer.holds.filter((holdAt) => holdAt >= timer.startAt).map(getElapsedSeconds),
  };
}

const mapObservedInputs = (getValue) =>
  Object.fromEntries(OBSERVED_INPUT_NAMES.map((name) => [name, getValue(name)]));

/** `share` is `{ senderName, ...conditions, timer }`, with complete inputs. */
export function buildHoldoverPayload(share, now) {
  const { senderName, inputs, enteredAtByInput, snowVisibility, metar, timer } = share;
  const { authority, oatC, flapsDeployed, ...exactInputs } = inputs;
  return {
    type: PAYLOAD_TYPE,
    v: PROTOCOL_VERSION,
    db: getSeasons(),
    sender: senderName,
    ...buildCompanionFields(inputs),
    timer: buildTimer(timer, now),
    crosscheck: {
      v: EXTENSION_VERSION,
      inputs: exactInputs,
      ageMsByInput: mapObservedInputs((name) => Math.max(0, now - (enteredAtByInput[name] ?? now))),
      snowVisibility,
      metar,
      timer: timer && { startAt: timer.startAt, isAllowance: timer.isAllowance, ...timer.limits },
    },
  };
}

function readConditions(payload, receivedAt) {
  const { crosscheck, timer } = payload;
  // The companion app states no age. Its weather can date from the start of its timer.
  const companionAgeMs = Math.round((timer.startedSecAgo ?? 0) * SECOND_MS);
  return {
    inputs: { ...readCompanionFields(payload), ...crosscheck?.inputs },
    enteredAtByInput: mapObservedInputs(
      (name) => receivedAt - (crosscheck?.ageMsByInput[name] ?? companionAgeMs),
    ),
    snowVisibility: crosscheck?.snowVisibility ?? null,
    metar: crosscheck?.metar ?? null,
  };
}

function isExtensionConsistent({ timer, crosscheck }, conditions) {
  if (listMissingInputs(conditions.inputs).length > 0) return false;
  if (deriveWeatherCondition(conditions) !== conditions.inputs.weatherCondition) return false;
  if (crosscheck.timer === null) return timer.state === 'idle';
  return timer.state !== 'idle' && crosscheck.timer.minMinutes <= crosscheck.timer.maxMinutes;
}

const isFluidListed = ({ authority, fluidType, fluidId }) =>
  fluidId === null || findFluid(loadGuidelines(authority), fluidId)?.fluidType === fluidType;

function readTimer({ timer, crosscheck }, receivedAt) {
  if (timer.state === 'idle') return null;
  const exactTimer = crosscheck?.timer ?? null;
  const relativeStartAt = receivedAt - Math.round(timer.startedSecAgo * SECOND_MS);
  // When the clocks agree, the sender's instant makes both devices show the same start time.
  const doClocksAgree =
    exactTimer && Math.abs(exactTimer.startAt - relativeStartAt) <= CLOCK_TOLERANCE_MS;
  const startAt = doClocksAgree ? exactTimer.startAt : relativeStartAt;
  return {
    startAt,
    holds: (timer.holdMarksSec ?? []).map((seconds) => startAt + Math.round(seconds * SECOND_MS)),
    limits: exactTimer && { minMinutes: exactTimer.minMinutes, maxMinutes: exactTimer.maxMinutes },
    isAllowance: exactTimer?.isAllowance ?? false,
  };
}

/**
 * Returns `{ share: { senderName, receivedAt, ...conditions, timer } }` or `{ failure }`
 * for any JSON value.
 */
export function readHoldoverPayload(payload, receivedAt) {
  if (!matchesSchema(payload, holdoverHeaderSchema)) return { failure: { code: 'unreadable' } };
  const headerError = findHeaderError(payload);
  if (headerError) return { failure: { code: headerError } };
  if (!matchesSchema(payload, holdoverPayloadSchema)) return { failure: { code: 'invalidValues' } };

  const conditions = readConditions(payload, receivedAt);
  const isConsistent = !payload.crosscheck || isExtensionConsistent(payload, conditions);
  if (!isConsistent || !isFluidListed(conditions.inputs)) {
    return { failure: { code: 'invalidValues' } };
  }

  const senderName = readDeviceName(payload.sender);
  return {
    share: { senderName, receivedAt, ...conditions, timer: readTimer(payload, receivedAt) },
  };
}

/** The sender may have changed or stopped its timer since. */
export const isHoldoverOfferExpired = ({ receivedAt }, now) =>
  now - receivedAt > OFFER_MAX_AGE_MINUTES * MINUTE_MS;
