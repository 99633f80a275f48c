// A rule's outcome for one entry is a finding, or "not checked" with what is `missing`:
// `{ code, ...values }`, where `code` is "earlierDuties", "rosterGap", "reportTime", "endTime",
// "sectorTimes", "dutyTimes", "airport", "restZone", "acclimatisation", "confirmation" or
// "openingBalances".

const REFERENCES = {
  fdp: 'ORO.FTL.205',
  sectorCount: 'ORO.FTL.205(b)',
  standbyDuration: 'CS FTL.1.225(b)(1)',
  overlap: 'ORO.FTL.105(11)',
  minimumRest: 'ORO.FTL.235',
  reducedRestWithoutFrm: 'CS FTL.1.235(c)',
  reducedRestCount: 'CS FTL.1.235(c)',
  timeZoneRest: 'CS FTL.1.235(b)(3)',
  eastWestTransition: 'CS FTL.1.235(b)(4)',
  recoveryRest: 'ORO.FTL.235(d)',
  monthlyRest: 'ORO.FTL.235(d)',
  disruptiveTransition: 'CS FTL.1.235(a)(1)',
  disruptiveRecoveryRest: 'CS FTL.1.235(a)(2)',
  consecutiveNightSectors: 'CS FTL.1.205(a)(1)',
  duty7Days: 'ORO.FTL.210(a)(1)',
  duty14Days: 'ORO.FTL.210(a)(2)',
  duty28Days: 'ORO.FTL.210(a)(3)',
  flight28Days: 'ORO.FTL.210(b)(1)',
  flightCalendarYear: 'ORO.FTL.210(b)(2)',
  flight12CalendarMonths: 'ORO.FTL.210(b)(3)',
};

export const createFinding = (rule, values) => ({ rule, reference: REFERENCES[rule], ...values });

export const reportFinding = ({ dutyIndex }, rule, values) => ({
  dutyIndex,
  finding: createFinding(rule, values),
});

/** Returns null when nothing is `missing`. */
export const reportNotChecked = ({ dutyIndex }, rule, missing) =>
  missing && { dutyIndex, notChecked: { rule, missing } };

export const EARLIER_DUTIES = { code: 'earlierDuties' };

/** Whether whole duties can be absent, as opposed to a time or a zone. */
export const lacksDuties = (missing) => missing === EARLIER_DUTIES || missing?.code === 'rosterGap';
