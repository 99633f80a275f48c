import { formatCount } from '../../../domain/text/formatNumber.js';
import {
  formatClockTime,
  formatDuration,
  formatUtcOffset,
} from '../../../domain/time/formatTime.js';
import { formatDay } from '../dutyText.js';

export const REST_LOCATION_OPTIONS = [
  { value: 'home', label: 'Home base' },
  { value: 'away', label: 'Away' },
  { value: 'home_with_accommodation', label: 'Base hotel' },
];

/** "Wed 13 Jan 08:15 (UTC+1)". The place of rest may be in another zone than the duty. */
export const formatRestTime = (instant, offsetMinutes) =>
  `${formatDay(instant, offsetMinutes)} ${formatClockTime(instant, offsetMinutes)} (${formatUtcOffset(offsetMinutes)})`;

/** The calculation of `rest`, a result of calculateRestAfterDuty, for CalculationLines. */
export function explainRest(rest, duty) {
  const explainAddition = (title, minutes, reference) =>
    minutes > 0 && { title, value: `+${formatDuration(minutes)}`, reference };

  return [
    { title: 'Duty ends', value: formatRestTime(rest.startAt, rest.offsetMinutes) },
    {
      title: 'Basic rest',
      value: formatDuration(Math.max(rest.precedingDutyMinutes, rest.floorMinutes)),
      detail: `The greater of the ${formatDuration(rest.precedingDutyMinutes)} duty and ${formatDuration(rest.floorMinutes)}`,
      reference: duty.augmentation === 'none' ? 'ORO.FTL.235' : 'ORO.FTL.235, CS FTL.1.205(c)(6)',
    },
    explainAddition('After an extension', rest.extensionAdditionMinutes, 'ORO.FTL.205(d)(1)'),
    explainAddition('Travel over 0:30', rest.travelAdditionMinutes, 'AMC1 ORO.FTL.235(b)'),
    explainAddition('After a reduced rest', duty.restReductionMinutes, 'CS FTL.1.235(c)'),
    rest.localNights > 0 && {
      title: 'After the rotation',
      value: formatCount(rest.localNights, 'local night'),
      reference: 'CS FTL.1.235(b)(3)',
    },
  ].filter(Boolean);
}
