// A fictional short-haul pilot based in Vienna. Times are UTC.
import { DAY_MS, getStartOfDay } from '../../domain/time/units.js';

const parseSectors = (text) =>
  text.split(', ').map((sector) => {
    const [number, from, offBlocks, to, onBlocks] = sector.split(' ');
    return { number, from, offBlocks, to, onBlocks };
  });

const DAY_OFF = { title: 'D/O  Day Off' };
const LEAVE = { title: 'V    Leave' };
const WEEK = [
  { report: '0715', sectors: parseSectors('9101 VIE 0815 CDG 1015, 9102 CDG 1100 VIE 1255') },
  { report: '0645', sectors: parseSectors('9103 VIE 0745 LCA 1045, 9104 LCA 1140 VIE 1500') },
  {
    report: '1030',
    sectors: parseSectors('9105 VIE 1130 ZRH 1255, 9106 ZRH 1345 VIE 1505, 9107 VIE 1605 LHR 1830'),
  },
  { report: '1100', sectors: parseSectors('9108 LHR 1200 VIE 1415') },
  { title: 'HSBY  Home Standby', startTime: '0700', endTime: '1700' },
  DAY_OFF,
  DAY_OFF,
];
const WEEKS_PER_CYCLE = 6;
const LEAVE_WEEK_INDEX = 3;

/** The days from `firstDay` to `lastDay`, counted from that of `now`, on which a block starts. */
export const listSampleDays = (now, firstDay, lastDay) =>
  Array.from({ length: lastDay - firstDay + 1 }, (_, index) => {
    const day = firstDay + index;
    const isLeave = (Math.floor(day / WEEK.length) - LEAVE_WEEK_INDEX) % WEEKS_PER_CYCLE === 0;
    return {
      day,
      dayAt: getStartOfDay(now) + day * DAY_MS,
      ...(isLeave ? LEAVE : WEEK.at(day % WEEK.length)),
    };
  });
