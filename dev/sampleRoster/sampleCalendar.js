import { parseClockDigits } from '../../domain/time/clockTime.js';
import { addMinutes } from '../../domain/time/intervals.js';
import { DAY_MS } from '../../domain/time/units.js';
import { listSampleDays } from './sampleDays.js';

// What a review asks about, by day.
const DAY_WITHOUT_REPORT = 3;
const EXTRA_EVENTS = {
  5: { title: 'Dentist', start: '0900', end: '0945' },
  17: { title: 'ELRN  Online course', start: '1445', end: '1645' },
};

function createEvent(dayAt, { title, notes = '', start, end }) {
  const createTime = (clock) => ({ wallTime: addMinutes(dayAt, parseClockDigits(clock)), zone: 0 });
  return {
    title,
    notes,
    location: '',
    start: start ? createTime(start) : { wallTime: dayAt, zone: null },
    end: end ? createTime(end) : { wallTime: dayAt + DAY_MS, zone: null },
    isAllDay: !start,
    isCancelled: false,
  };
}

const describeSectors = ({ day, report, sectors }) =>
  sectors.map(({ number, from, offBlocks, to, onBlocks }, index) => {
    const hasReport = index === 0 && day !== DAY_WITHOUT_REPORT;
    const reportLine = hasReport ? `Reporting time : ${report}\n` : '';
    return {
      title: `${number}  ${from}-${to}`,
      notes: `${reportLine}${number}  - ${from}  (${offBlocks}) - ${to}  (${onBlocks})\n* All times in UTC`,
      start: hasReport ? report : offBlocks,
      end: onBlocks,
    };
  });

/** The sample roster in the AIMS layout, as events of the calendar service. */
export const listSampleEvents = (now, firstDay = -35, lastDay = 34) =>
  listSampleDays(now, firstDay, lastDay).flatMap((sampleDay) =>
    [sampleDay.sectors ? describeSectors(sampleDay) : sampleDay, EXTRA_EVENTS[sampleDay.day] ?? []]
      .flat()
      .map((fields) => createEvent(sampleDay.dayAt, fields)),
  );

function formatTime({ wallTime, zone }) {
  const digits = new Date(wallTime).toISOString().replace(/[-:]|\.\d+/g, '');
  return zone === null ? `;VALUE=DATE:${digits.slice(0, 8)}` : `:${digits}`;
}

/** The same as the text of an .ics file. */
export function buildSampleCalendarFile(now = Date.now(), ...dayRange) {
  const eventLines = listSampleEvents(now, ...dayRange).flatMap(
    ({ title, notes, start, end }, index) => [
      'BEGIN:VEVENT',
      `UID:sample-${index}`,
      `DTSTAMP${formatTime({ wallTime: now, zone: 0 })}`,
      `DTSTART${formatTime(start)}`,
      `DTEND${formatTime(end)}`,
      `SUMMARY:${title}`,
      `DESCRIPTION:${notes.replaceAll('\n', '\\n')}`,
      'END:VEVENT',
    ],
  );
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Crosscheck//Fictional sample//EN',
    ...eventLines,
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
