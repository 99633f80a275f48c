import { splitTerms } from '../qrh/searchText.js';
import { formatZoneCity } from '../time/timeZones.js';
import airportTable from './airportTable.json' with { type: 'json' };

let airportsByCode = null;
let searchIndex = null;

/** Each row of the table is "IATA ICAO Name". */
function getAirportsByCode() {
  if (airportsByCode) return airportsByCode;
  airportsByCode = new Map();
  for (const [timeZone, rows] of Object.entries(airportTable.rowsByTimeZone)) {
    for (const row of rows) {
      const airport = {
        iata: row.slice(0, 3),
        icao: row.slice(4, 8),
        name: row.slice(9),
        timeZone,
      };
      airportsByCode.set(airport.iata, airport).set(airport.icao, airport);
    }
  }
  return airportsByCode;
}

/** Returns `{ iata, icao, name, timeZone }` for an IATA or ICAO `code` in any case, or null. */
export const findAirport = (code) => getAirportsByCode().get(code.toUpperCase()) ?? null;

/** The IATA code of a listed airport, otherwise `code` in capitals. */
export const normalizeAirportCode = (code) => findAirport(code)?.iata ?? code.toUpperCase();

/**
 * Reads typed airport codes, such as "VIE CDG VIE" or "loww-lfpg". Returns `{ codes }`, or
 * `{ failure }` with the first `word` that is no code. A code need not be in the table.
 */
export function parseRoute(text) {
  const words = text.split(/[\s,;./>→–—-]+/).filter(Boolean);
  const word = words.find((candidate) => !/^[a-z][a-z\d]{2,3}$/i.test(candidate));
  if (word) return { failure: { code: 'airportCodeInvalid', word } };
  return { codes: words.map(normalizeAirportCode) };
}

const MAX_MATCH_COUNT = 8;

const joinTerms = (text) => splitTerms(text).join(' ');

/** The `airports` whose code or name, and the `timeZones` whose city, match `query`. */
export function searchLocations(query) {
  const words = ` ${joinTerms(query)}`;
  searchIndex ??= [...new Set(getAirportsByCode().values())].map((airport) => ({
    airport,
    name: ` ${joinTerms(airport.name)} `,
  }));
  const listNamed = (text) =>
    searchIndex.filter(({ name }) => name.includes(text)).map(({ airport }) => airport);
  // Whole words rank before the starts of words.
  const namedAirports = [...listNamed(`${words} `), ...listNamed(words)];
  const airports = new Set([findAirport(query.trim()), ...namedAirports].filter(Boolean));
  const timeZones = Object.keys(airportTable.rowsByTimeZone).filter((timeZone) =>
    ` ${joinTerms(formatZoneCity(timeZone))}`.includes(words),
  );
  return {
    airports: [...airports].slice(0, MAX_MATCH_COUNT),
    timeZones: timeZones.slice(0, MAX_MATCH_COUNT),
  };
}
