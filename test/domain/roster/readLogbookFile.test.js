import Papa from 'papaparse';
import { MAX_ROW_COUNT } from '../../../domain/roster/limits.js';
import { readLogbookFile } from '../../../domain/roster/readLogbookFile.js';
import { readSample } from '../../fixtures/rosterFiles.js';
import { catchFailure } from './readEvents.js';

const FOREFLIGHT = 'Date;TimeOut;TimeIn;TotalTime;SimulatedFlight';
const PILOTLOG = 'PILOTLOG_DATE;TIME_TOTAL;AC_ISSIM';

const readFlights = (lines, options) => readLogbookFile(lines.join('\n'), options).flights;
const listMinutes = (lines) => readFlights(lines).map(({ flightMinutes }) => flightMinutes);
const listDates = (dates, options) =>
  readFlights([FOREFLIGHT, ...dates.map((date) => `${date};;;1.5;`)], options).map(
    ({ date }) => date,
  );
const changeDelimiter = (delimiter) => (text) =>
  Papa.unparse(Papa.parse(text, { delimiter: ';' }).data, { delimiter });

test.each([
  ['commas', changeDelimiter(',')],
  ['tabs', changeDelimiter('\t')],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['CR line ends', (text) => text.replaceAll('\r\n', '\r')],
  ['title rows', (text) => `sep=;\nMy "logbook, 2027\n\n${text}`],
  ['small letters', (text) => text.toLowerCase()],
  ['spaces around cells', (text) => text.replace(/;(?!")/g, ' ; ')],
  ['a repeated header', (text) => text + text.split('\n')[0]],
  ['a row of sums', (text) => `${text}Total;;;;;;;;;;;;;673;673;`],
])('a logbook with %s gives the same flights', (_name, saveAgain) => {
  const text = readSample('pilotlog.csv');

  expect(readLogbookFile(saveAgain(text)).flights).toEqual(readLogbookFile(text).flights);
});

test.each([
  ['PILOTLOG with its former header', 'mcc_DATE;TIME_TOTAL', '04.01.2027;1:30'],
  ['LogTen with keys', 'flight_flightDate\t flight_totalTime', '2027-01-04\t1:30'],
  [
    'MyFlightbook in hours and minutes',
    '"Date","Total Flight Time (HH:MM)"',
    '"2027-01-04","1:30"',
  ],
  ['AIMS, whose day always comes first', 'Date,FltTime', '04/01/27,01:30'],
])('reads %s', (_name, ...lines) => {
  expect(readFlights(lines)).toEqual([{ date: '2027-01-04', flightMinutes: 90 }]);
});

test.each([
  '2027/1/14',
  '20270114',
  '14.01.27',
  '1/14/2027',
  '14-Jan-27',
  '14JAN2027',
  'Thursday, January 14th, 2027',
  '2027-01-14 00:00:00',
  '46401',
])('reads the date %s', (date) => {
  expect(listDates([date])).toEqual(['2027-01-14']);
});

describe('the order of day and month', () => {
  test('is asked when no date shows it', () => {
    expect(catchFailure(() => listDates(['04/01/2027']))).toEqual({
      code: 'dateOrderAmbiguous',
      value: '04/01/2027',
      dates: ['2027-01-04', '2027-04-01'],
    });
  });

  test('is asked once a spreadsheet has respelled a day-first logbook', () => {
    expect(catchFailure(() => readFlights([PILOTLOG, '1/4/2027;90;'])).code).toBe(
      'dateOrderAmbiguous',
    );
  });

  test('follows the answer', () => {
    expect(listDates(['04/01/2027'], { dateOrder: 'monthFirst' })).toEqual(['2027-04-01']);
  });

  test('follows one date that shows it', () => {
    expect(listDates(['04/01/2027', '04/13/2027'])).toEqual(['2027-04-01', '2027-04-13']);
  });

  test('must be the same in every row', () => {
    expect(catchFailure(() => listDates(['13/01/2027', '01/14/2027']))).toEqual({
      code: 'dateUnreadable',
      rowNumber: 3,
      value: '01/14/2027',
    });
  });
});

test.each(['1,5', '1:30', '01:30:00', '1:30:00 AM', '1.499'])('reads the total %s', (total) => {
  expect(listMinutes([FOREFLIGHT, `2027-01-04;;;${total};`])).toEqual([90]);
});

test.each(['23:15;00:45;0.0', '2315;45;', '11:15 PM;12:45 AM;'])(
  'subtracts the block times in %s across midnight',
  (cells) => {
    expect(listMinutes([FOREFLIGHT, `2027-01-04;${cells};`])).toEqual([90]);
  },
);

test('reports a row whose only time is an unrecorded 00:00', () => {
  expect(readLogbookFile(`${FOREFLIGHT}\n2027-01-04;08:00;00:00;;`)).toEqual({
    flights: [],
    skippedRows: [{ rowNumber: 2, reason: 'noTime' }],
  });
});

test.each(['sim', 'True', 'WAHR', '1'])('the simulator flag %s excludes a row', (flag) => {
  expect(listMinutes([PILOTLOG, `2027-01-04;240;${flag}`, '2027-01-05;90;FALSCH'])).toEqual([90]);
});

test('a total carried forward from an earlier logbook is no flight', () => {
  expect(listMinutes([FOREFLIGHT, '2027-01-01;;;1500.0;'])).toEqual([]);
});

test.each([
  [{ code: 'cellUnreadable', rowNumber: 2, value: '2.5' }, [PILOTLOG, '2027-01-04;2.5;']],
  [{ code: 'cellUnreadable', rowNumber: 2, value: '-90' }, [PILOTLOG, '2027-01-04;-90;']],
  [{ code: 'dateUnreadable', rowNumber: 2, value: '2027-02-30' }, [PILOTLOG, '2027-02-30;90;']],
  [{ code: 'dateUnreadable', rowNumber: 2, value: '' }, [PILOTLOG, ';90;', '2027-01-04;90;']],
  [{ code: 'quoteUnclosed', rowNumber: 2 }, [PILOTLOG, '2027-01-04;90;"', '2027-01-05;90;']],
  [{ code: 'rosterFileUnknown' }, ['Name;Telephone']],
])('refuses a file with %j', (failure, lines) => {
  expect(catchFailure(() => readFlights(lines))).toEqual(failure);
});

test('quotation marks in the remarks of a tab-separated file lose no row', () => {
  const rows = [
    '2027-01-04\t1:00\t"Windy" day',
    '2027-01-05\t2:00\t',
    '2027-01-06\t3:00\tSaid "thanks"',
  ];

  expect(listMinutes(['Date\tTotal Time\tRemarks', ...rows])).toEqual([60, 120, 180]);
});

test('a stray quotation mark that would join rows refuses the file', () => {
  const rows = ['2027-01-04;90;;"Windy" day', '2027-01-05;90;;Said "thanks"'];

  expect(catchFailure(() => readFlights([PILOTLOG, ...rows]))).toEqual({
    code: 'quoteUnclosed',
    rowNumber: 2,
  });
});

test('rows with quoted line breaks keep their numbers throughout a long file', () => {
  const rows = Array(999).fill('2027-01-04;90;;"First line\nSecond line"');

  expect(
    catchFailure(() => readFlights([`\uFEFF${PILOTLOG}`, ...rows, '2027-02-30;90;'])).rowNumber,
  ).toBe(1001);
});

test('refuses more rows than the limit', () => {
  const rows = '2027-01-04;90;\n'.repeat(MAX_ROW_COUNT + 1);

  expect(catchFailure(() => readFlights([PILOTLOG, rows])).code).toBe('tooManyRows');
});
