import { NUDGE_TITLE } from '../../domain/crewRest/restNotifications.js';
import { formatTimeRange } from '../../domain/crewRest/rotations.js';
import { formatUtcTime } from '../../domain/time/formatTime.js';

export const CREW_REST_NOTICES = {
  restAlarmDropped: ({ crewLabel }) => ({
    tone: 'caution',
    message: `The alarm for ${crewLabel} is no longer set`,
  }),
  restStartsSoon: () => ({ message: NUDGE_TITLE }),
  noRestTimeLeft: ({ endAt }) => ({
    tone: 'caution',
    message: `No time is left to divide before ${formatUtcTime(endAt)}`,
  }),
  restRedivided: ({ endAt }) => ({ message: `Rest redivided up to ${formatUtcTime(endAt)}` }),
  restPlanned: (range) => ({ message: `Rest planned, ${formatTimeRange(range)} UTC` }),
  restReplanned: () => ({ message: 'Cruise split again' }),
  restMoved: () => ({ message: 'Rest and alarms moved' }),
  restCleared: () => ({ message: 'Crew rest cleared' }),
  cruiseTimerStopped: () => ({ message: 'Cruise timer stopped' }),
  restPeriodAdded: () => ({ message: 'Rest period added' }),
  restPeriodsSwapped: () => ({ message: 'Rest periods swapped' }),
  restPeriodDeleted: () => ({ message: 'Rest period deleted' }),
};
