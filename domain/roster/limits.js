// Ten years of short-haul flying are about 8,000 sectors, 12,000 events and 7 MB.
import { FailureError } from '../failure.js';
import { getScheduledStartAt } from '../ftl/dutyTimes.js';
import { sumValues } from '../lists.js';
import { DAY_MS } from '../time/units.js';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_EVENT_COUNT = 30_000;
export const MAX_ROW_COUNT = 50_000;
export const MAX_DUTY_DAY_COUNT = 8000;
export const MAX_DUTIES_PER_DAY = 24;
export const MAX_DISMISSED_COUNT = 2000;

export function assertFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_MEGABYTES * 1_000_000) throw new FailureError('rosterFileTooLarge');
}

export function assertEventCount(eventCount) {
  if (eventCount > MAX_EVENT_COUNT) throw new FailureError('tooManyEvents');
}

/** `duties` are in order. One that lasts several days counts for each. */
export function assertDutyCount(duties) {
  const startAts = duties.map(getScheduledStartAt);
  const exceedsDailyLimit = startAts.some(
    (startAt, index) => startAts[index + MAX_DUTIES_PER_DAY] - startAt < DAY_MS,
  );
  const dayCount = sumValues(duties, ({ reportAt, endAt }) =>
    endAt ? Math.ceil((endAt - reportAt) / DAY_MS) : 1,
  );
  if (exceedsDailyLimit || dayCount > MAX_DUTY_DAY_COUNT) throw new FailureError('tooManyDuties');
}
