import { formatCount } from '../../../domain/text/formatNumber.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { formatLocation } from '../dutyText.js';

export const REPORT_FAILURE_TEXTS = {
  delayOutOfRange: 'A delayed report must be within 20 hours after the original report.',
  secondDelayOutOfOrder: 'The second delayed report must be after the first.',
  secondNotificationMissing: 'Enter when you were told of the second delay.',
  standbyStartMissing: 'Enter when the standby started.',
  standbyAfterReport: 'The standby must start before the report.',
  delayOnAirportStandby:
    'A delayed report does not apply on airport standby. Remove the delay, and enter the start of your flight duty as the report.',
  callOutsideStandby: 'The call must be between the start of standby and the report.',
};

/** How the roster gives the state in `acclimatisation`, a result of trackAcclimatisation. */
export function explainAcclimatisation({
  state,
  basis,
  previousTimeZone,
  differenceMinutes,
  elapsedMinutes,
  localNights,
}) {
  const zoneText = formatLocation({ timeZone: previousTimeZone });
  if (state === null) return 'Your roster does not show how you came here.';
  if (basis === 'nearZone') return `You report within 2:00 of ${zoneText}.`;
  if (basis === 'table') {
    return `${formatDuration(elapsedMinutes)} since you reported on ${zoneText}, with a difference of ${formatDuration(differenceMinutes)}.`;
  }
  const nightsText = formatCount(localNights, 'local night');
  return basis === 'rested'
    ? `You have had the ${nightsText} due after your last change of zone.`
    : `You changed zone again after leaving ${zoneText}, and have not had ${nightsText} since.`;
}
