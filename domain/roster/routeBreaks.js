// A crew system can omit a sector from the calendar. Its duty would then look shorter, and the rest
// after it longer, than they are.
import CRC32 from 'crc-32';
import { hasSectorTimes } from '../ftl/sectors.js';
import { getZonedDate } from '../time/timeZones.js';

/**
 * Each arrival of `duties` that the next departure does not leave from, within one of
 * `coveredPeriods`, in the form of an unread event of readCalendarEvents.
 */
export function listRouteBreaks(duties, coveredPeriods, homeZone) {
  const sectors = duties.flatMap((duty) => duty.sectors).filter(hasSectorTimes);
  sectors.sort((first, second) => first.offBlocksAt - second.offBlocksAt);

  return sectors.slice(1).flatMap(({ from, offBlocksAt }, previousIndex) => {
    const { to, onBlocksAt } = sectors[previousIndex];
    if (!from || !to || from === to) return [];
    const [firstDate, lastDate] = [onBlocksAt, offBlocksAt]
      .map((instant) => getZonedDate(instant, homeZone))
      .sort();
    const isCovered = coveredPeriods.some(
      (period) => period.firstDate <= firstDate && lastDate <= period.lastDate,
    );
    if (!isCovered) return [];
    return {
      title: `${to} – ${from}`,
      firstDate,
      lastDate,
      failure: { code: 'sectorMissing' },
      checksum: CRC32.str(`${to} ${from} ${firstDate}`),
    };
  });
}
