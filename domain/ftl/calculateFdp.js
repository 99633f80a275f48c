import { addMinutes, getMinutesBetween } from '../time/intervals.js';
import { resolveFdpStart } from './delayedReporting.js';
import { applyFdpOptions } from './fdpOptions.js';
import { calculateStandbyLimits } from './standby.js';
import { findLowestCell } from './tableLookup.js';
import tables from './tables.json' with { type: 'json' };

export const GREEN_MARGIN_MINUTES = 60;

const DEFAULT_INPUT = {
  crewType: 'FC',
  acclimatisation: 'acclimatised',
  flightCrewReportDifferenceMinutes: 0,
  plannedExtension: false,
  otherExtensionCountIn7Days: 0,
  restReductionMinutes: 0,
  inFlightRest: null,
  splitDuty: null,
  delay: null,
  standby: null,
  plannedOnBlocksAt: null,
};

const UNKNOWN_STATE_TABLES = {
  unknown: tables.unknownStateFdp,
  unknown_frm: tables.unknownStateFrmFdp,
};

const NO_MARGIN = { marginMinutes: null, marginStatus: null };
const NO_LIMIT = {
  ...NO_MARGIN,
  maxFdpMinutes: null,
  limitAt: null,
  discretionLimitAt: null,
  appliedOption: null,
  rejections: {},
};

/** ORO.FTL.205(c). */
function calculateCabinCredit({ crewType, flightCrewReportDifferenceMinutes }) {
  if (crewType !== 'CC') return { cabinCreditMinutes: 0, codes: [] };
  if (flightCrewReportDifferenceMinutes > tables.cabinCrewEarlierReporting.maxDifferenceMinutes) {
    return { cabinCreditMinutes: 0, codes: ['cabin_report_difference_exceeded'] };
  }
  return { cabinCreditMinutes: Math.max(0, flightCrewReportDifferenceMinutes), codes: [] };
}

/** ORO.FTL.205(b). */
function findBasicCell(context) {
  if (context.acclimatisation === 'acclimatised') return findLowestCell(tables.basicFdp, context);
  const { maxFdpMinutes } = UNKNOWN_STATE_TABLES[context.acclimatisation];
  return { lookupAt: null, minutes: maxFdpMinutes[context.sectorCount - 1] ?? null };
}

export function calculateMargin(limitAt, plannedOnBlocksAt) {
  if (!Number.isFinite(plannedOnBlocksAt)) return NO_MARGIN;
  const marginMinutes = getMinutesBetween(plannedOnBlocksAt, limitAt);
  if (marginMinutes < 0) return { marginMinutes, marginStatus: 'red' };
  return { marginMinutes, marginStatus: marginMinutes < GREEN_MARGIN_MINUTES ? 'amber' : 'green' };
}

function canReadTables({ acclimatisation, referenceZone, lookupInstants, sectorCount }) {
  const hasReferenceZone = typeof referenceZone === 'string' || Number.isFinite(referenceZone);
  return (
    [...lookupInstants, sectorCount].every(Number.isFinite) &&
    (acclimatisation === 'acclimatised'
      ? hasReferenceZone
      : acclimatisation in UNKNOWN_STATE_TABLES)
  );
}

/**
 * Calculates the maximum flight duty period by the procedure in docs/duty-rules.md.
 * `reportAt`, `sectorCount` and either `referenceTimeZone` or `referenceOffsetMinutes` are required.
 * Besides the limits and the rejection `codes`, the result holds each intermediate value.
 */
export function calculateFdp(partialInput) {
  const input = { ...DEFAULT_INPUT, ...partialInput };
  const { fdpStartAt, lookupInstants, delayRule } = resolveFdpStart(input);
  const { cabinCreditMinutes, codes } = calculateCabinCredit(input);
  const context = {
    ...input,
    fdpStartAt,
    cabinCreditMinutes,
    referenceZone: input.referenceTimeZone ?? input.referenceOffsetMinutes ?? null,
    lookupInstants: lookupInstants.map((instant) => addMinutes(instant, cabinCreditMinutes)),
  };
  const refuseLimit = (code) => ({ ...NO_LIMIT, fdpStartAt, codes: [...codes, code] });
  if (!Number.isFinite(fdpStartAt) || !canReadTables(context)) {
    return refuseLimit('input_incomplete');
  }

  const { lookupAt, minutes: basicFdpMinutes } = findBasicCell(context);
  if (basicFdpMinutes === null) return refuseLimit('sector_count_not_allowed');

  const options = applyFdpOptions({ ...context, basicFdpMinutes });
  const { appliedOption, fdpMinutes, cabinMaxMinutes } = options;
  const standbyLimits = calculateStandbyLimits(context, appliedOption);

  function applyLimits(minutes) {
    const reductionMinutes = standbyLimits.standbyReductionMinutes + input.restReductionMinutes;
    const reducedMinutes = Math.min(minutes, cabinMaxMinutes ?? Infinity) - reductionMinutes;
    return Math.max(0, Math.min(reducedMinutes, standbyLimits.standbyCapMinutes ?? Infinity));
  }

  const maxFdpMinutes = applyLimits(fdpMinutes + cabinCreditMinutes);
  const limitAt = addMinutes(fdpStartAt, maxFdpMinutes);
  if (!Number.isFinite(limitAt)) return refuseLimit('input_incomplete');

  // ORO.FTL.205(f): discretion adds to neither a planned extension nor the cabin credit.
  const { maxIncreaseMinutes, maxIncreaseAugmentedMinutes } = tables.commanderDiscretion;
  const discretionMinutes =
    appliedOption === 'inFlightRest' ? maxIncreaseAugmentedMinutes : maxIncreaseMinutes;
  const discretionBaseMinutes = applyLimits(
    appliedOption === 'plannedExtension' ? basicFdpMinutes : fdpMinutes,
  );

  return {
    fdpStartAt,
    maxFdpMinutes,
    limitAt,
    discretionLimitAt: addMinutes(fdpStartAt, discretionBaseMinutes + discretionMinutes),
    codes: [...codes, ...Object.values(options.rejections)],
    ...calculateMargin(limitAt, input.plannedOnBlocksAt),
    ...options,
    ...standbyLimits,
    delayRule,
    lookupAt,
    basicFdpMinutes,
    cabinCreditMinutes,
    discretionBaseMinutes,
    discretionMinutes,
  };
}
