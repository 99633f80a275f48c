import { getMinutesBetween } from '../../time/intervals.js';
import { calculateFdp } from '../calculateFdp.js';
import { getDayIndex } from '../calendarDates.js';
import { getActualReportAt } from '../delayedReporting.js';
import { findLastOperatedIndex } from '../sectors.js';
import { findPreviousTime, getOnBlocksIndex } from '../sectorTimes.js';
import tables from '../tables.json' with { type: 'json' };
import { buildFdpInput } from './buildFdpInput.js';
import { describeMissing } from './dutyPeriods.js';
import { EARLIER_DUTIES, reportFinding, reportNotChecked } from './outcomes.js';
import { findGapMissing } from './rosterGaps.js';

// ORO.FTL.205(d)(1).
const EXTENSION_PERIOD_DAYS = 7;

function findMissingInput({ entries, acclimatisation }) {
  const entryWithoutReport = entries.find(({ duty }) => duty.reportAt === null);
  if (entryWithoutReport) return describeMissing('reportTime', entryWithoutReport);
  return acclimatisation.state === null ? acclimatisation.missing : null;
}

/**
 * The `input` and result `fdp` of calculateFdp, both null without a flight duty or while something
 * is `missing`. `extensionDays` holds the last day at home base of each recent extended duty.
 */
export function calculateFlight(previous, period, { home, hasFrm }) {
  const firstDay = getDayIndex(period.startAt, home.timeZone) - EXTENSION_PERIOD_DAYS + 1;
  const extensionDays = previous.flight.extensionDays.filter((day) => day >= firstDay);
  const missing = period.flightEntry && findMissingInput(period);
  if (!period.flightEntry || missing) return { input: null, fdp: null, missing, extensionDays };

  const input = buildFdpInput(period, { hasFrm, otherExtensionCountIn7Days: extensionDays.length });
  const fdp = calculateFdp(input);
  if (fdp.appliedOption === 'plannedExtension') {
    extensionDays.push(getDayIndex(period.endAt, home.timeZone));
  }
  if (period.flightEntry.duty.needsConfirmation) {
    // The limit is withheld, but a finding against it is not.
    const unconfirmed = { input, fdp };
    return {
      input: null,
      fdp: null,
      missing: { code: 'confirmation' },
      extensionDays,
      unconfirmed,
    };
  }
  return { input, fdp, missing, extensionDays, firstExtensionDay: firstDay };
}

export function checkMaximumFdp(_previous, { flightEntry, flight }) {
  if (!flightEntry) return null;
  const { input, fdp } = flight.unconfirmed ?? flight;
  if (!fdp) return reportNotChecked(flightEntry, 'fdp', flight.missing);
  if (fdp.codes.includes('sector_count_not_allowed')) {
    return reportFinding(flightEntry, 'sectorCount', { sectorCount: input.sectorCount });
  }

  // Without the last on-blocks there is no margin, but an earlier time can already be too late.
  const { duty } = flightEntry;
  const lastTimeAt = findPreviousTime(
    duty,
    getOnBlocksIndex(findLastOperatedIndex(duty.sectors)) + 1,
  );
  if (fdp.limitAt !== null && lastTimeAt > fdp.limitAt) {
    return reportFinding(flightEntry, 'fdp', {
      excessMinutes: getMinutesBetween(fdp.limitAt, lastTimeAt),
      maxFdpMinutes: fdp.maxFdpMinutes,
      isRestUnplanned: input.inFlightRest?.isPlanned === false,
    });
  }
  const missingTimes = fdp.marginMinutes === null && describeMissing('sectorTimes', flightEntry);
  return reportNotChecked(flightEntry, 'fdp', flight.missing ?? missingTimes);
}

/** A limit is shown on these assumptions, so the result names them. */
export function checkFdpAssumptions(_previous, period, { knownFromDay, gaps }) {
  const { flightEntry, flight, acclimatisation } = period;
  if (!flight.fdp) return null;
  const firstDay = flight.firstExtensionDay;
  const countedDays = { firstDay, lastDay: firstDay + EXTENSION_PERIOD_DAYS - 1 };
  const missingDuties =
    firstDay < knownFromDay ? EARLIER_DUTIES : findGapMissing(gaps, countedDays);
  const isExtended = flight.fdp.appliedOption === 'plannedExtension';
  return [
    reportNotChecked(flightEntry, 'acclimatisation', acclimatisation.missing),
    reportNotChecked(flightEntry, 'extensionCount', isExtended && missingDuties),
  ];
}

/** CS FTL.1.225(b)(1). Standby lasts until the actual report of its call-out. */
export function checkStandbyDuration(_previous, { firstEntry, firstDutyEntry, startAt, endAt }) {
  if (firstEntry.type !== 'otherStandby') return null;
  const calledOutDuty = firstDutyEntry?.duty;
  const standbyEndAt = calledOutDuty?.delay
    ? getActualReportAt(calledOutDuty)
    : (firstDutyEntry?.startAt ?? endAt);
  const excessMinutes =
    getMinutesBetween(startAt, standbyEndAt) - tables.standby.other.maxDurationMinutes;
  return excessMinutes > 0 && reportFinding(firstEntry, 'standbyDuration', { excessMinutes });
}
