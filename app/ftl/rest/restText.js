import { findRestReference } from '../../../domain/ftl/rules/restBetweenDuties.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDuration } from '../../../domain/time/formatTime.js';

export const REST_LOCATION_OPTIONS = [
  { value: 'home', label: 'Home base' },
  { value: 'away', label: 'Away' },
  { value: 'home_with_accommodation', label: 'Base hotel' },
];

/** The calculation of the rest after a duty, for CalculationLines. */
export function explainRest({ rest, rotation, destination }, clock) {
  const explainAddition = (title, minutes, reference) =>
    minutes > 0 && { title, value: `+${formatDuration(minutes)}`, reference };

  return [
    {
      title: 'Duty ends',
      value: clock.formatDayAndTime(rest.startAt),
      detail: destination.isHome
        ? 'At home base'
        : `Away, after a time difference of ${rest.isZoneUnknown ? 'unknown size' : formatDuration(rest.timeDifferenceMinutes)}`,
    },
    {
      title: 'Basic rest',
      value: formatDuration(Math.max(rest.precedingDutyMinutes, rest.floorMinutes)),
      detail: `The greater of the ${formatDuration(rest.precedingDutyMinutes)} duty and ${formatDuration(rest.floorMinutes)}`,
      reference: findRestReference(rest),
    },
    explainAddition('After an extension', rest.extensionAdditionMinutes, 'ORO.FTL.205(d)(1)'),
    explainAddition('Travel over 0:30', rest.travelAdditionMinutes, 'AMC1 ORO.FTL.235(b)'),
    explainAddition('After a reduced rest', rest.restReductionMinutes, 'CS FTL.1.235(c)'),
    rest.localNights > 0 && {
      title: 'After the rotation',
      value: formatCount(rest.localNights, 'local night'),
      detail: joinTexts([
        `Up to ${formatDuration(rotation.maxDifferenceMinutes)} from home`,
        rotation.isDerived && `${formatDuration(rotation.elapsedMinutes)} away`,
      ]),
      reference: 'CS FTL.1.235(b)(3)',
    },
  ].filter(Boolean);
}
