// Holdover shares use the companion protocol. The extension key `crosscheck` holds our exact ids
// and the limits of the timer; the companion app ignores it.
import { evaluateInputs } from '../holdover/evaluateInputs.js';
import { findFluid } from '../holdover/fluids.js';
import { loadGuidelines } from '../holdover/guidelines.js';
import { listMissingInputs } from '../holdover/inputs.js';
import { isTimerShortened } from '../holdover/timer.js';
import { MINUTE_MS, SECOND_MS } from '../time/units.js';
import { buildCompanionFields, readCompanionFields } from './companionInputs.js';
import { holdoverHeaderSchema, holdoverPayloadSchema, PAYLOAD_TYPE } from './holdoverSchema.js';
import { findVersionError, matchesSchema, readDeviceName } from './payloadFields.js';

const PROTOCOL_VERSION = 1;
const EXTENSION_VERSION = 1;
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
    holdMarksSec: timer.holds.map(getElapsedSeconds),
  };
}

/** `inputs` must be complete. */
export function buildHoldoverPayload({ senderName, inputs, timer }, now) {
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
      timer: timer && { startAt: timer.startAt, ...timer.limits },
    },
  };
}

function isExtensionConsistent({ timer, crosscheck }, inputs) {
  if (listMissingInputs(inputs).length > 0) return false;
  if (crosscheck.timer === null) return timer.state === 'idle';
  return timer.state !== 'idle' && crosscheck.timer.minMinutes <= crosscheck.timer.maxMinutes;
}

const isFluidListed = ({ authority, fluidType, fluidId }) =>
  fluidId === null || findFluid(loadGuidelines(authority), fluidId)?.fluidType === fluidType;

function readTimer({ timer, crosscheck }, receivedAt) {
  if (timer.state === 'idle') return { startAt: null, holds: [], limits: null };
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
  };
}

/**
 * Returns `{ share: { senderName, receivedAt, inputs, startAt, holds, limits } }` or `{ failure }`
 * for any JSON value.
 */
export function readHoldoverPayload(payload, receivedAt) {
  if (!matchesSchema(payload, holdoverHeaderSchema)) return { failure: { code: 'unreadable' } };
  const headerError = findHeaderError(payload);
  if (headerError) return { failure: { code: headerError } };
  if (!matchesSchema(payload, holdoverPayloadSchema)) return { failure: { code: 'invalidValues' } };

  const inputs = { ...readCompanionFields(payload), ...payload.crosscheck?.inputs };
  const isConsistent = !payload.crosscheck || isExtensionConsistent(payload, inputs);
  if (!isConsistent || !isFluidListed(inputs)) return { failure: { code: 'invalidValues' } };

  const senderName = readDeviceName(payload.sender);
  return { share: { senderName, receivedAt, inputs, ...readTimer(payload, receivedAt) } };
}

/** Accepting an old offer would present its weather as newly entered. */
export const isHoldoverOfferExpired = ({ receivedAt }, now) =>
  now - receivedAt > OFFER_MAX_AGE_MINUTES * MINUTE_MS;
