import { MAX_ENTRY_MINUTES } from '../../ftl/dutySchema.js';
import { getMinutesBetween } from '../../time/intervals.js';
import { MAX_DUTIES_PER_DAY } from '../limits.js';

function splitDuty(duty, laterDuties) {
  const { sectors } = duty;
  const enclosedDuties = laterDuties.filter(
    ({ reportAt, endAt }) =>
      endAt && reportAt >= sectors[0].onBlocksAt && endAt <= sectors.at(-1).offBlocksAt,
  );
  if (enclosedDuties.length === 0) return duty;

  const { endAt } = enclosedDuties.at(-1);
  const returnIndex = sectors.findIndex(({ offBlocksAt }) => offBlocksAt >= endAt);
  const gapMinutes = getMinutesBetween(
    sectors[returnIndex - 1].onBlocksAt,
    enclosedDuties[0].reportAt,
  );
  if (gapMinutes < 0) return duty;
  const postFlightMinutes = Math.min(gapMinutes, MAX_ENTRY_MINUTES.postFlightMinutes);
  return [
    { ...duty, sectors: sectors.slice(0, returnIndex), postFlightMinutes },
    { ...duty, sectors: sectors.slice(returnIndex), reportAt: endAt },
  ];
}

/**
 * Positioning to a simulator and back reads as one of the ordered `duties`, which would overlap the
 * session. Its two halves adjoin the session instead, so the whole day is one duty period.
 */
export const splitPositioning = (duties) =>
  duties.flatMap((duty, index) =>
    duty.type === 'positioning'
      ? splitDuty(duty, duties.slice(index + 1, index + MAX_DUTIES_PER_DAY))
      : duty,
  );
