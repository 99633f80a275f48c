import { readdirSync } from 'node:fs';
import { readCalendarFile } from '../../../domain/roster/readCalendarFile.js';
import { readImportFile } from '../../../domain/roster/readImportFile.js';
import { readLogbookFile } from '../../../domain/roster/readLogbookFile.js';
import { runSteps } from '../../../domain/roster/steps.js';
import { parseInstants } from '../../fixtures/ftlDuties.js';
import { readExpected, readSample, SAMPLE_DIRECTORY } from '../../fixtures/rosterFiles.js';

const listSamples = (extension) =>
  readdirSync(SAMPLE_DIRECTORY).filter((name) => name.endsWith(extension));

test.each(listSamples('.ics'))('%s gives its expected duties', (fileName) => {
  const { homeBase, duties } = parseInstants(readExpected(fileName));

  expect(readCalendarFile(readSample(fileName), { homeBase }).duties).toMatchObject(duties);
});

test.each(listSamples('.csv'))('%s gives its expected flights', (fileName) => {
  const { flights } = readLogbookFile(readSample(fileName));
  const flightMinutes = flights.reduce((sum, flight) => sum + flight.flightMinutes, 0);

  expect({ flightMinutes, flightCount: flights.length }).toEqual(readExpected(fileName));
});

test.each([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['LF line ends', (text) => text.replaceAll('\r\n', '\n')],
  ['CR line ends', (text) => text.replaceAll('\r\n', '\r')],
  ['spaces after each line', (text) => text.replaceAll('\r\n', '  \r\n')],
  ['a second export appended', (text) => text.repeat(2)],
])('a calendar with %s gives the same duties', (_name, saveAgain) => {
  const text = readSample('aims-local-station.ics');
  const readDuties = (fileText) => readCalendarFile(fileText, { homeBase: 'ATH' }).duties;

  expect(readDuties(saveAgain(text))).toEqual(readDuties(text));
});

test.each(['pilotlog.csv', 'ita.ics'])(
  '%s saved as UTF-16 is refused for its encoding',
  (fileName) => {
    const bytes = Buffer.from(`\uFEFF${readSample(fileName)}`, 'utf16le');

    expect(() => runSteps(readImportFile(bytes))).toThrow('"rosterFileNotUtf8"');
  },
);
