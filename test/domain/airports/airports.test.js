import { findAirport, parseRoute, searchLocations } from '../../../domain/airports/airports.js';
import airportTable from '../../../domain/airports/airportTable.json' with { type: 'json' };
import { isTimeZone } from '../../../domain/time/timeZones.js';

test.each(['VIE', 'LOWW', 'vie'])('finds Vienna by the code %s', (code) => {
  expect(findAirport(code)).toEqual({
    iata: 'VIE',
    icao: 'LOWW',
    name: 'Vienna',
    timeZone: 'Europe/Vienna',
  });
});

test('omits an airport whose time zone is disputed', () => {
  expect(findAirport('CUU')).toBeNull();
});

test('lists only valid time zones', () => {
  expect(Object.keys(airportTable.rowsByTimeZone).filter((name) => !isTimeZone(name))).toEqual([]);
});

test.each(['VIE CDG VIE', ' vie-cdg–vie ', 'LOWW, LFPG, LOWW', 'VIE → LFPG/vie\n'])(
  'reads the route %j as IATA codes',
  (text) => {
    expect(parseRoute(text)).toEqual({ codes: ['VIE', 'CDG', 'VIE'] });
  },
);

test('keeps a code that is not in the table', () => {
  expect(parseRoute('mex cuu')).toEqual({ codes: ['MEX', 'CUU'] });
});

test('names a word that is no airport code', () => {
  expect(parseRoute('VIE Paris').failure).toEqual({ code: 'airportCodeInvalid', word: 'Paris' });
});

test.each([
  ['lszh', 'ZRH'],
  ['Zürich ', 'ZRH'],
  ['heathr', 'LHR'],
  ['paris orly', 'ORY'],
])('a search for %j lists %s first', (query, expectedCode) => {
  expect(searchLocations(query).airports[0].iata).toBe(expectedCode);
});

test('a search finds a zone by its city', () => {
  expect(searchLocations('new york').timeZones).toEqual(['America/New_York']);
});
