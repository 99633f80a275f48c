import { parseGroups } from './parseGroups.js';

export const MAX_TEXT_LENGTH = 20_000;
export const MAX_REPORT_LENGTH = 400;

// Flight plans and ACARS print SA, SP, FT and FC for METAR, SPECI and the long and short TAF.
const TYPE_SOURCE = 'METAR|SPECI|TAF|SA|SP|FT|FC';
const FORECAST_TYPES = ['TAF', 'FT', 'FC'];
const HEADER_PATTERN = new RegExp(
  [
    String.raw`\b(?:(?<dateLine>\d{4}[/-]\d\d[/-]\d\d)[ T][\d ]+Z? )?`,
    `(?:(?<leadingType>${TYPE_SOURCE}) )?(?:COR |AMD )?`,
    String.raw`(?:(?<station>[A-Z][A-Z\d]{3}) )?(?:(?<trailingType>${TYPE_SOURCE}) )?`,
    String.raw`(?<day>0[1-9]|[12]\d|3[01])(?<hour>[01]\d|2[0-3])(?<minute>[0-5]\d)(?<zone>Z)?(?!\S)`,
  ].join(''),
  'g',
);
const VALIDITY_PATTERN = /^ (\d{4}\/\d{4}|\d{6}) /;
const OBSERVATION_END_PATTERN =
  / (?:=|RMK|(?:TEMPO|BECMG|NOSIG|INTER|TAF|PROB\d\d|FM\d{4,6}|\d{4}\/\d{4})\b)/;

const normalizeReportText = (text) =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u2044/g, '/')
    .replace(/[,;:"“”<>()\u200B]|\.(?!\d)|METAR ?[/&] ?TAF/g, ' ')
    .replace(/=/g, ' = ')
    .replace(/\s+/g, ' ')
    .replace(/ ([+-]) (?=FZ|SH|TS|DZ|RA|SN|SG|PL|GR|GS|UP)/g, ' $1')
    .replace(/(\d) SM\b/g, '$1SM');

const getReportType = ({ leadingType, trailingType }) => leadingType ?? trailingType;

function splitReports(text) {
  const headers = [...text.matchAll(HEADER_PATTERN)].filter(
    ({ groups }) => getReportType(groups) || (groups.station && groups.zone),
  );
  return headers.map((header, index) => ({
    header: header.groups,
    headerText: header[0],
    body: text.slice(header.index + header[0].length, headers[index + 1]?.index),
  }));
}

const isForecast = ({ header, body }) =>
  FORECAST_TYPES.includes(getReportType(header)) || VALIDITY_PATTERN.test(body);

function parseReport({ header: { dateLine, station, day, hour, minute }, headerText, body }) {
  const [observationText] = body.split(OBSERVATION_END_PATTERN);
  const observation = parseGroups(observationText);
  const headerGroup = { text: `${station ?? 'METAR'} ${day}${hour}${minute}Z`, kind: 'other' };
  const groups = [headerGroup, ...observation.groups];
  return {
    ...observation,
    groups,
    text: groups.map((group) => group.text).join(' '),
    station: station ?? null,
    dateLine: dateLine?.replaceAll('/', '-') ?? null,
    day: Number(day),
    minuteOfDay: hour * 60 + Number(minute),
    isCorrection: /\b(COR|CC[A-Z])\b/.test(headerText + observationText),
  };
}

// A report has no month. Of two days that are far apart, the lower one is in the next month.
const MAX_DAY_DIFFERENCE = 15;

function compareReports(first, second) {
  const dayDifference = first.day - second.day;
  return (
    (Math.abs(dayDifference) > MAX_DAY_DIFFERENCE ? -dayDifference : dayDifference) ||
    first.minuteOfDay - second.minuteOfDay ||
    first.isCorrection - second.isCorrection
  );
}

function selectLatestReports(reports) {
  const latestByStation = new Map();
  for (const report of reports) {
    // Reports without a station can belong to different airports.
    const key = report.station ?? report.text;
    const latestReport = latestByStation.get(key);
    if (!latestReport || compareReports(report, latestReport) > 0) latestByStation.set(key, report);
  }
  return [...latestByStation.values()];
}

/**
 * Returns `{ reports }`, the latest METAR or SPECI of each station in `text`, or `{ failure }`.
 * A report has the fields of parseGroups. Its `text` omits the trend and the remarks.
 */
export function findMetars(text) {
  if (text.length > MAX_TEXT_LENGTH) return { failure: { code: 'textTooLong' } };
  const normalizedText = normalizeReportText(text);
  const candidates = splitReports(normalizedText);
  const reports = candidates
    .filter((candidate) => !isForecast(candidate))
    .map(parseReport)
    .filter((report) => report.hasObservation && report.text.length <= MAX_REPORT_LENGTH);

  if (reports.length > 0) return { reports: selectLatestReports(reports) };
  if (candidates.some(isForecast) || /\bTAF\b/.test(normalizedText)) {
    return { failure: { code: 'tafNotMetar' } };
  }
  return { failure: { code: candidates.length > 0 ? 'unreadableMetar' : 'notMetar' } };
}

/** Returns the report for the `text` of a report that findMetars has returned. */
export const parseMetar = (text) => findMetars(text).reports?.[0];
