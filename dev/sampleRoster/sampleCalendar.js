import { parseClockDigits } from '../../domain/time/clockTime.js';
import { addMinutes } from '../../domain/time/intervals.js';
import { DAY_MS } from '../../domain/time/units.js';
import { listSampleDays } from './sampleDays.js';

// What a review asks about, by day.
const DAY_WITHOUT_REPORT = 3;
const EXTRA_EVENTS = {
  5: { title: 'Dentist', startTime: '0900', endTime: '0945' },
  17: { title: 'ELRN  Online course', startTime: '1445', endTime: '1645' },
};

function createEvent(dayAt, { title, notes = '', startTime, endTime }) {
  const createTime = (clock) => ({ wallTime: addMinutes(dayAt, parseClockDigits(clock)), zone: 0 });
  return {
    title,
    notes,
    location: '',
    startTime: startTime ? createTime(startTime) : { wallTime: dayAt, zone: null },
    endTime: endTime ? createTime(endTime) : { wallTime: dayAt + DAY_MS, zone: null },
    isAllDay: !startTime,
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
      startTime: hasReport ? report : offBlocks,
      endTime: onBlocks,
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
    ({ title, notes, startTime, endTime }, index) => [
      'BEGIN:VEVENT',
      `UID:sample-${index}`,
      `DTSTAMP${formatTime({ wallTime: now, zone: 0 })}`,
      `DTSTART${formatTime(startTime)}`,
      `DTEND${formatTime(endTime)}`,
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
