// A gap is a period after `knownFromAt` that can hold a duty which the roster lacks.
import { getZonedInstant } from '../../time/timeZones.js';
import { MINUTES_PER_DAY } from '../../time/units.js';
import { LAST_DATE, parseDayRange } from '../calendarDates.js';

export const describeGaps = (rosterGaps, homeZone) =>
  rosterGaps.map((gap) => ({
    ...parseDayRange(gap),
    startAt: getZonedInstant(gap.firstDate, 0, homeZone),
    endAt: getZonedInstant(gap.lastDate, MINUTES_PER_DAY, homeZone),
    isOpenEnded: gap.lastDate === LAST_DATE,
    missing: { code: 'rosterGap', ...gap },
  }));

/** What the last gap within a range of days lacks, or null. */
export const findGapMissing = (gaps, { firstDay, lastDay }) =>
  gaps.findLast((gap) => gap.firstDay <= lastDay && gap.lastDay >= firstDay)?.missing ?? null;
