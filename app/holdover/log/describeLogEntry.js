import { evaluateInputs } from '../../../domain/holdover/evaluateInputs.js';
import { getTimeName } from '../../../domain/holdover/formatHoldover.js';
import { loadGuidelines } from '../../../domain/holdover/guidelines.js';
import { getLimitInstants, hasHoldoverTime } from '../../../domain/holdover/timer.js';
import { findWeatherCondition } from '../../../domain/holdover/weatherConditions.js';
import { formatDate, formatUtcTime } from '../../../domain/time/formatTime.js';
import { CONFIRMED_REPORT_TEXT, describeFluid, describeSnowVisibility } from '../conditionTexts.js';
import { formatHold, formatLimits, formatTableName, formatTemperature } from '../holdoverTexts.js';
import { OUTCOME_LABELS } from '../timer/StopPrompt.js';

const RECORD_KIND_SUFFIXES = { entry: '', correction: ', corrected', share: ', received' };

export const formatLogStart = ({ startAt }) => `${formatDate(startAt)} ${formatUtcTime(startAt)}`;

export const describeOutcome = ({ outcome }) => OUTCOME_LABELS[outcome] ?? 'In progress';

const describeRecordedFluid = ({ inputs, fluidName }) =>
  describeFluid(inputs, fluidName) ?? 'Fluid not entered';

export const describeLoggedFluid = ({ records }) => describeRecordedFluid(records.at(-1));

function describeTable({ inputs, season, tableNumber }) {
  const { authority } = inputs;
  // A record from storage format 1 names no table.
  const isCurrentSeason = loadGuidelines(authority).season === season;
  const currentTableNumber = isCurrentSeason ? evaluateInputs(inputs).tableNumber : null;
  return formatTableName({ authority, season }, tableNumber ?? currentTableNumber);
}

function describeRecord(record, entry) {
  const { inputs, metar } = record;
  const fluidText = describeRecordedFluid(record);
  const weatherTexts = [
    findWeatherCondition(inputs.weatherCondition)?.title ?? 'Weather not entered',
    inputs.oatC !== null && formatTemperature(inputs.oatC),
  ];
  return {
    label: `${formatUtcTime(record.recordedAt)}${RECORD_KIND_SUFFIXES[record.kind]}`,
    value: weatherTexts.filter(Boolean).join(', '),
    details: [
      describeSnowVisibility(record),
      fluidText !== describeLoggedFluid(entry) && fluidText,
      inputs.flapsDeployed && 'Flaps/slats deployed',
      `${formatLimits(record.limits)} · ${describeTable(record)}`,
      metar?.text,
      metar?.isConfirmedCurrent && CONFIRMED_REPORT_TEXT,
    ].filter(Boolean),
  };
}

/** Returns `[{ title, rows: [{ label, value, details? }] }]` for the screen and the shared text. */
export function listLogSections(entry) {
  const isStoppedByPilot = entry.outcome && entry.outcome !== 'notStopped';
  const treatmentRows = [
    { label: 'Fluid', value: describeLoggedFluid(entry) },
    { label: 'Final application began', value: formatUtcTime(entry.startAt) },
    { label: `${getTimeName(entry)} time`, value: formatLimits(entry.limits) },
    hasHoldoverTime(entry) && {
      label: 'Expiry',
      value: formatUtcTime(getLimitInstants(entry).expiresAt),
    },
    { label: 'Outcome', value: describeOutcome(entry) },
    isStoppedByPilot && { label: 'Timer stopped', value: formatUtcTime(entry.endedAt) },
  ];
  return [
    { title: 'Treatment', rows: treatmentRows.filter(Boolean) },
    { title: 'Weather', rows: entry.records.map((record) => describeRecord(record, entry)) },
    {
      title: 'Holds',
      rows: entry.holds.map((holdAt, index) => ({
        label: `Hold ${index + 1}`,
        value: formatHold(entry, holdAt),
      })),
    },
  ].filter(({ rows }) => rows.length > 0);
}

/** Returns the `{ title, text }` of systemShare.shareText. */
export function formatLogEntry(entry) {
  const title = `Deicing ${formatLogStart(entry)}`;
  const formatRow = ({ label, value, details = [] }) =>
    [`${label}: ${value}`, ...details].join('\n  ');
  const sections = listLogSections(entry).map((section) =>
    [section.title.toUpperCase(), ...section.rows.map(formatRow)].join('\n'),
  );
  return { title, text: [title, ...sections].join('\n\n') };
}
