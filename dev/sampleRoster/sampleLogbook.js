import { formatClockDigits, parseClockDigits } from '../../domain/time/clockTime.js';
import { getZonedDate } from '../../domain/time/timeZones.js';
import { listSampleDays } from './sampleDays.js';

const HEADER = 'PILOTLOG_DATE;FLIGHTNUMBER;AF_DEP;TIME_DEP;AF_ARR;TIME_ARR;TIME_TOTAL';

/** The sample pilot's flights of the last `dayCount` days, in the PILOTLOG layout. */
export function buildSampleLogbook(now = Date.now(), dayCount = 380) {
  const lines = listSampleDays(now, -dayCount, -1).flatMap(({ dayAt, sectors = [] }) =>
    sectors.map(({ number, from, offBlocks, to, onBlocks }) => {
      const minutes = parseClockDigits(onBlocks) - parseClockDigits(offBlocks);
      return [
        getZonedDate(dayAt, 0),
        number,
        from,
        formatClockDigits(offBlocks),
        to,
        formatClockDigits(onBlocks),
        minutes,
      ].join(';');
    }),
  );
  return [HEADER, ...lines, ''].join('\r\n');
}
