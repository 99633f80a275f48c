import { CUMULATIVE_LIMIT_MINUTES } from '../../../domain/ftl/rules/cumulativeLimits.js';
import { formatDuration } from '../../../domain/time/formatTime.js';

export const CUMULATIVE_LIMIT_TEXTS = {
  duty7Days: { quantity: 'duty', period: '7 days' },
  duty14Days: { quantity: 'duty', period: '14 days' },
  duty28Days: { quantity: 'duty', period: '28 days' },
  flight28Days: { quantity: 'flight', period: '28 days' },
  flightCalendarYear: { quantity: 'flight', period: 'this year' },
  flight12CalendarMonths: { quantity: 'flight', period: '12 months' },
};

const formatShortfall = ({ requiredMinutes, restMinutes }) =>
  formatDuration(requiredMinutes - restMinutes);
const formatExcess = ({ excessMinutes }) => formatDuration(excessMinutes);

const DISRUPTIVE_READING =
  'Every duty period is classified, post-flight duty included, in the time that you are acclimatised to. Until you choose your authority’s type of disruptive schedule in SET, both types count.';
const LOCAL_NIGHT_READING =
  'A local night is 8:00, both elapsed and on the clock, within 22:00–08:00.';

function createCumulativeTexts([rule, { quantity, period }]) {
  const hours = CUMULATIVE_LIMIT_MINUTES[rule] / 60;
  const texts = {
    topic: 'totals',
    name: `${hours}\u00a0h of ${quantity} in ${period}`,
    getLabel: () => `${hours} h`,
    getTitle: (finding, owner) =>
      `${owner} ${quantity} time is ${formatExcess(finding)} over ${hours}\u00a0h in ${period}`,
    rule: `At most ${hours} hours of ${quantity} time in ${period}.`,
    reading:
      'Days are calendar days at home base. Home standby counts a quarter, and reserve nothing.',
  };
  return [rule, texts];
}

/**
 * For each rule: its `name`, its `topic` unless that is rest, the `rule` in short, the `reading`
 * where the regulation leaves a point open, and the pill label and title of a finding.
 * `owner` is "Your" or, for example, "Tuesday’s".
 */
export const RULE_TEXTS = {
  ...Object.fromEntries(Object.entries(CUMULATIVE_LIMIT_TEXTS).map(createCumulativeTexts)),
  acclimatisation: { topic: 'acclimatisation', name: 'Acclimatisation' },
  extensionCount: { topic: 'extensions', name: 'Two extensions in 7 days' },
  fdp: {
    topic: 'FDP',
    name: 'Maximum FDP',
    getLabel: (finding) =>
      finding.isRestUnplanned ? 'Plan rest' : `FDP +${formatExcess(finding)}`,
    getTitle: (finding, owner) =>
      finding.isRestUnplanned
        ? `${owner} FDP needs its crew rest planned`
        : `${owner} FDP is ${formatExcess(finding)} too long`,
    rule: 'The flight duty period ends at the last operated on-blocks. In-flight rest extends it only once the crew and their rest are entered.',
    reading:
      'Positioning or ground duty directly before the report starts the FDP. Without the time of the call, night standby counts in full.',
  },
  sectorCount: {
    getLabel: () => 'Sectors',
    getTitle: ({ sectorCount }, owner) => `${owner} ${sectorCount} sectors are not allowed`,
    rule: 'The tables end at 10 sectors, or 8 in an unknown state of acclimatisation. Positioning is no sector.',
  },
  standbyDuration: {
    getLabel: () => '16 h',
    getTitle: (finding, owner) => `${owner} standby is ${formatExcess(finding)} too long`,
    rule: 'Standby at home or in a hotel lasts at most 16 hours.',
  },
  overlap: {
    getLabel: () => 'Overlap',
    getTitle: ({ overlapMinutes }, owner) =>
      `${owner} duty overlaps another by ${formatDuration(overlapMinutes)}`,
    rule: 'Two duties cannot run at the same time, and both count toward your totals. Correct or delete one of them.',
    reading: 'Post-flight duty follows every flight, and positioning too.',
  },
  minimumRest: {
    name: 'Minimum rest',
    getLabel: (finding) => `Rest −${formatShortfall(finding)}`,
    getTitle: (finding, owner) => `${owner} rest is ${formatShortfall(finding)} short`,
    rule: 'Rest is at least as long as the duty before it, and at least 12:00 at home base or 10:00 away. It is 14:00 after in-flight rest, or away after crossing 4 time zones.',
    reading:
      'Rest is also due before standby. Reserve interrupts it, so the longest gap counts. The place of rest can be corrected on the duty before.',
  },
  reducedRestWithoutFrm: {
    getLabel: () => 'Reduced',
    getTitle: (_finding, owner) => `${owner} rest cannot be reduced`,
    rule: 'Rest can be reduced only under fatigue risk management, and never below 12:00 at home base or 10:00 away. If your operator has it, switch it on in SET.',
  },
  reducedRestCount: {
    name: 'Two reduced rests',
    getLabel: () => 'Reduced',
    getTitle: (_finding, owner) => `${owner} reduced rest is one too many`,
    rule: 'At most two reduced rests lie between two recovery rests.',
  },
  timeZoneRest: {
    name: 'Rest after a rotation',
    getLabel: () => 'Nights',
    getTitle: ({ nightCount, requiredNightCount }, owner) =>
      `${owner} rest has ${nightCount} of ${requiredNightCount} local nights`,
    rule: 'After a rotation with a time difference of 4:00 or more, the rest at home base holds 2 to 5 local nights.',
    reading: `Any duty, standby or reserve ends this rest. The rotation runs from the first report to the end of post-flight duty. ${LOCAL_NIGHT_READING}`,
  },
  eastWestTransition: {
    name: 'East-west transition',
    getLabel: () => 'East-west',
    getTitle: (_finding, owner) => `${owner} rotation needs 3 local nights before it`,
    rule: 'Between an eastward and a westward rotation lie at least 3 local nights at home base.',
    reading: `Both rotations rest at least 4:00 from home base, the shorter way round, and one rest must hold all 3 nights. ${LOCAL_NIGHT_READING}`,
  },
  recoveryRest: {
    name: '168\u00a0h between recovery rests',
    getLabel: () => '168 h',
    getTitle: (finding, owner) =>
      `${owner} duty ends ${formatExcess(finding)} after recovery rest is due`,
    rule: 'At most 168 hours lie between two rests of 36:00 with 2 local nights. Discretion cannot extend this.',
    reading: `Standby and reserve interrupt a rest. ${LOCAL_NIGHT_READING}`,
  },
  monthlyRest: {
    name: 'Two days off twice a month',
    getTitle: ({ restCount }) => `This month has ${restCount} of 2 rests with 2 local days`,
    rule: 'Twice a month, the recovery rest holds 2 whole local days.',
    reading:
      'A month is a calendar month, the two rests are separate, and both days of each lie in that month.',
  },
  disruptiveTransition: {
    name: 'Late finish to early start',
    getLabel: () => 'Night',
    getTitle: (_finding, owner) => `${owner} early start needs a local night before it`,
    rule: 'At home base, one local night lies between a late finish or night duty and an early start.',
    reading: `Other duties between the two flights change nothing. ${DISRUPTIVE_READING}`,
  },
  disruptiveRecoveryRest: {
    name: '60 h after disruptive duties',
    getLabel: (finding) => `Rest −${formatShortfall(finding)}`,
    getTitle: (finding, owner) => `${owner} recovery rest is ${formatShortfall(finding)} short`,
    rule: 'After 4 or more night duties, early starts or late finishes, the recovery rest lasts 60:00.',
    reading: `The first rest of 36:00 with 2 local nights is the one judged. ${DISRUPTIVE_READING}`,
  },
  consecutiveNightSectors: {
    topic: 'night duties',
    name: 'Consecutive night duties',
    getLabel: () => 'Sectors',
    getTitle: ({ sectorCount }, owner) =>
      `${owner} consecutive nights include ${sectorCount} sectors`,
    rule: 'Each of two consecutive night duties has at most 4 sectors.',
    reading:
      'A recovery rest or another duty separates two night duties; home standby and reserve do not. A duty without its last on-blocks is taken to run to its limit.',
  },
};

/** "acclimatisation, rest, totals" */
export const formatTopics = (notChecked) =>
  [...new Set(notChecked.map(({ rule }) => RULE_TEXTS[rule].topic ?? 'rest'))].join(', ');
