import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import { formatCount } from '../../../domain/text/formatNumber.js';
import { formatClockTime, formatDuration } from '../../../domain/time/formatTime.js';
import { getWallTime } from '../../../domain/time/timeZones.js';
import { formatAcclimatisation, formatLocation } from '../dutyText.js';
import { explainAcclimatisation } from '../report/reportTexts.js';

const DELAY_TEXTS = {
  shortDelay: 'Delay under 4:00: the original report sets the maximum',
  longDelay: 'Delay of 4:00 or more: the more limiting report sets the maximum',
  restPeriod: 'An undisturbed delay of 10:00 or more is a rest period',
  secondAmendment: 'The earlier of the second call plus 1:00 and the first delayed report',
};

const formatCredit = (minutes) => `+${formatDuration(minutes)}`;

function explainBasicFdp(input, fdp) {
  const sectorText = formatCount(input.sectorCount, 'sector');
  const line = { title: 'Basic maximum', value: formatDuration(fdp.basicFdpMinutes) };
  if (input.acclimatisation === 'acclimatised') {
    const timeZone = input.referenceTimeZone;
    const timeText = `${formatClockTime(getWallTime(fdp.lookupAt, timeZone))} ${formatLocation({ timeZone })}`;
    return { ...line, detail: `${timeText}, ${sectorText}`, reference: tables.basicFdp.reference };
  }
  const { reference } =
    input.acclimatisation === 'unknown' ? tables.unknownStateFdp : tables.unknownStateFrmFdp;
  return { ...line, detail: `Unknown state of acclimatisation, ${sectorText}`, reference };
}

function explainIncreases({ inFlightRest }, fdp) {
  return [
    fdp.appliedOption === 'inFlightRest' && {
      title: 'With in-flight rest',
      value: formatDuration(fdp.fdpMinutes - fdp.longSectorCreditMinutes),
      detail: `${inFlightRest.augmentation === '3FC' ? 3 : 4} pilots in a class ${inFlightRest.facilityClass} facility, each with the minimum rest`,
      reference: 'CS FTL.1.205(c)(2)',
    },
    fdp.longSectorCreditMinutes > 0 && {
      title: 'Long sector',
      value: formatCredit(fdp.longSectorCreditMinutes),
      detail: 'At most 2 sectors, one of them over 9:00',
      reference: 'CS FTL.1.205(c)(4)',
    },
    fdp.appliedOption === 'splitDuty' && {
      title: 'Split duty',
      value: formatCredit(fdp.fdpMinutes - fdp.basicFdpMinutes),
      detail: `Half of the ${formatDuration(fdp.breakMinutes)} break`,
      reference: tables.splitDuty.reference,
    },
    fdp.appliedOption === 'plannedExtension' && {
      title: 'Rostered extension',
      value: formatCredit(fdp.fdpMinutes - fdp.basicFdpMinutes),
      detail: `The extension table gives ${formatDuration(fdp.fdpMinutes)}`,
      reference: tables.plannedExtension.reference,
    },
    fdp.cabinCreditMinutes > 0 && {
      title: 'Earlier cabin report',
      value: formatCredit(fdp.cabinCreditMinutes),
      detail: 'The table is read at the pilots’ report',
      reference: tables.cabinCrewEarlierReporting.reference,
    },
  ];
}

function explainReductions({ inFlightRest, standby, restReductionMinutes }, fdp) {
  return [
    fdp.cabinMaxMinutes !== null && {
      title: 'Cabin rest',
      value: `at most ${formatDuration(fdp.cabinMaxMinutes)}`,
      detail: `${formatDuration(inFlightRest.cabinRestMinutes)} in a class ${inFlightRest.cabinFacilityClass} facility`,
      reference: tables.cabinCrewInFlightRest.reference,
    },
    standby && {
      title: standby.type === 'airport' ? 'Airport standby' : 'Home or hotel standby',
      value: formatDuration(-fdp.standbyReductionMinutes),
      detail: `${formatDuration(fdp.standbyMinutes)} counted`,
      reference: tables.standby.reference,
    },
    fdp.standbyCapMinutes !== null && {
      title: 'Standby plus FDP',
      value: `at most ${formatDuration(Math.max(0, fdp.standbyCapMinutes))}`,
      detail: 'Together they may not exceed 16:00',
      reference: 'CS FTL.1.225(a)',
    },
    restReductionMinutes > 0 && {
      title: 'Reduced rest',
      value: formatDuration(-restReductionMinutes),
      detail: 'The rest missed before this duty',
      reference: 'CS FTL.1.235(c)',
    },
  ];
}

/** The calculation of a limit, for CalculationLines. `clocks` are from useDutyClocks. */
export function explainFdp({ duty, input, fdp, acclimatisation }, clocks) {
  const formatTime = clocks.limit.formatWeekdayTime;
  return [
    {
      title: 'Acclimatisation',
      value: `${formatAcclimatisation(acclimatisation)} (${acclimatisation.state})`,
      detail: duty.acclimatisation ? 'From your answer' : explainAcclimatisation(acclimatisation),
      reference: 'ORO.FTL.105(1)',
    },
    {
      title: 'FDP starts',
      value: clocks.report.formatWeekdayTime(fdp.fdpStartAt),
      detail:
        DELAY_TEXTS[fdp.delayRule] ??
        (input.reportAt === duty.reportAt ? 'At report' : 'With the duty that leads into this one'),
      reference: fdp.delayRule ? tables.delayedReporting.reference : 'ORO.FTL.105(12)',
    },
    explainBasicFdp(input, fdp),
    ...explainIncreases(input, fdp),
    ...explainReductions(input, fdp),
    {
      title: 'Latest on-blocks',
      value: formatTime(fdp.limitAt),
      detail: `Start plus the maximum FDP of ${formatDuration(fdp.maxFdpMinutes)}`,
      reference: 'ORO.FTL.105(12)',
    },
    fdp.marginMinutes !== null && {
      title: 'Margin',
      value: formatDuration(fdp.marginMinutes),
      detail: `From the last operated on-blocks, ${formatTime(input.plannedOnBlocksAt)}`,
    },
    {
      title: 'Commander’s discretion',
      value: formatTime(fdp.discretionLimitAt),
      detail: `${formatDuration(fdp.discretionBaseMinutes)} plus ${formatDuration(fdp.discretionMinutes)}, for unforeseen circumstances only`,
      reference: tables.commanderDiscretion.reference,
    },
  ].filter(Boolean);
}
