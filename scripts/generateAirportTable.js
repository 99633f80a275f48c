// Writes domain/airports/airportTable.json from the airport-data-js package.
import { writeFile } from 'node:fs/promises';
import airportData from 'airport-data-js';
import { isTimeZone } from '../domain/time/timeZones.js';

const OUTPUT_URL = new URL('../domain/airports/airportTable.json', import.meta.url);
const SOURCE =
  'Trimmed from airport-data-js by Aashish Vivekanand (https://github.com/aashishvanand/airport-data-js), CC BY 4.0.';

// The airportsdata project gives these airports another UTC offset, so the app asks for their zone.
const DISPUTED_CODES = `AAT BAX BBA BWT CCH CEW CUU DEE EKS FTK GXQ HQL HVD IBB IQM JCR JIO KCA KIE
  LGR LUW MLG MXB MZS NIU NPO OVS PHH PNT PSC PSU PUQ RGK RMT SIP STM SWT TBM TCG TJG TLQ TMT TOF
  UKS ULG ULK ULO WPR WPU ZFL ZRJ`.split(/\s+/);

const servesAirlines = ({ type, scheduled_service: scheduledService }) =>
  ['large_airport', 'medium_airport'].includes(type) ||
  (type === 'small_airport' && scheduledService === 'TRUE');

const hasValidFields = ({ iata, icao, time }) =>
  /^[A-Z]{3} [A-Z]{4}$/.test(`${iata} ${icao}`) &&
  !DISPUTED_CODES.includes(iata) &&
  isTimeZone(time);

const shortenName = (name) => name.replace(/( International| Intl\.?)?( Airport)?\s*$/, '');

const rowsByTimeZone = {};
const airports = (await airportData.findAirports({})).filter(servesAirlines).filter(hasValidFields);
for (const { iata, icao, airport: name, time: timeZone } of airports) {
  (rowsByTimeZone[timeZone] ??= []).push(`${iata} ${icao} ${shortenName(name)}`);
}

const zoneLines = Object.keys(rowsByTimeZone)
  .sort()
  .map((timeZone) => `"${timeZone}":${JSON.stringify(rowsByTimeZone[timeZone].sort())}`);
await writeFile(
  OUTPUT_URL,
  `{"source":"${SOURCE}","rowsByTimeZone":{\n${zoneLines.join(',\n')}\n}}\n`,
);
console.log(`Wrote ${airports.length} airports in ${zoneLines.length} time zones.`);
