import { joinTexts } from '../../domain/text/joinTexts.js';
import { formatClockTime, formatDuration } from '../../domain/time/formatTime.js';

export const CREW_LABELS = {
  twoPilots: '2 pilots',
  threePilots: '3 pilots',
  fourPilots: '4 pilots',
  twoCabinGroups: '2 cabin groups',
  threeCabinGroups: '3 cabin groups',
};

export const BREAK_OPTIONS = [
  { value: 'single', label: 'Equal', description: 'One break each' },
  { value: 'shortLong', label: 'Short, then long', description: 'A round of short breaks first' },
  { value: 'longShort', label: 'Long, then short', description: 'A round of short breaks last' },
  { value: 'double', label: 'Two equal', description: 'Two rounds of the same length' },
];

export const CONTROLLED_REST_MESSAGE =
  'Two pilots can only take controlled rest, within your operator’s limits. It does not extend the FDP.';

const FAILURE_TEXTS = {
  startMissing: () => 'Enter a start from 00:00 to 23:59',
  endMissing: () => 'Enter an end from 00:00 to 23:59',
  endOutOfRange: () => 'The end must be after the start, by 18:00 at most',
  cruiseTooShort: () => 'The cruise is too short for this pattern',
  noRestLeft: ({ crewLabel }) => `That leaves no rest for ${crewLabel}`,
  noSector: () => 'On no operated sector: does not count',
  overlap: () => 'Overlaps another rest: does not count',
  outsideCruise: ({ countedMinutes }) =>
    countedMinutes > 0
      ? `Only ${formatDuration(countedMinutes)} is in the assumed cruise`
      : 'Outside the assumed cruise: does not count',
  tooShort: ({ minMinutes }) => `Below the ${formatDuration(minMinutes)} minimum`,
};

export const formatRestFailure = (failure) => FAILURE_TEXTS[failure.code](failure);

/** The class of the user's own rest facility, or null for two pilots. */
export const formatFacility = ({ augmentation, crewType, facilityClass, cabinFacilityClass }) =>
  augmentation === 'none'
    ? null
    : `Class ${crewType === 'CC' ? cabinFacilityClass : facilityClass}`;

/** "Equal · 10 min handover" */
export function formatPattern(pattern) {
  const { breaks, handoverMinutes, firstServiceMinutes, middleServiceMinutes, lastServiceMinutes } =
    pattern;
  return joinTexts([
    BREAK_OPTIONS.find(({ value }) => value === breaks).label,
    handoverMinutes > 0 && `${handoverMinutes} min handover`,
    firstServiceMinutes + middleServiceMinutes + lastServiceMinutes > 0 && 'Service',
  ]);
}

/** The sentences for a result of findNextRotation. */
export function describeRotation({ rotationAt, endingPeriod, nextPeriod }) {
  const startText =
    nextPeriod?.startAt > rotationAt ? ` from ${formatClockTime(nextPeriod.startAt)}` : '';
  return [
    endingPeriod && `${endingPeriod.crewLabel} returns.`,
    nextPeriod && `${nextPeriod.crewLabel} rests${startText}.`,
  ].filter(Boolean);
}
