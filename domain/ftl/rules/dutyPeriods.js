// An entry is one stretch of one type of duty: `{ type, duty, dutyIndex, startAt, endAt }`.
// Entries without a gap form a period, which holds at most one flight duty.
import { getMinutesBetween } from '../../time/intervals.js';
import { getDutyEndAt, getWorkStartAt, isDutyEndKnown } from '../dutyTimes.js';
import { hasSectors, listOperatedSectors } from '../sectors.js';
import tables from '../tables.json' with { type: 'json' };

const STANDBY_TYPES = { airport: 'airportStandby', other: 'otherStandby' };

export const isStandby = ({ type }) => type === 'airportStandby' || type === 'otherStandby';

/** Other standby and reserve interrupt rest, but are no part of a duty period. */
const countsAsDuty = ({ type }) => type !== 'otherStandby' && type !== 'reserve';

const isOnCall = (entry) => isStandby(entry) || entry.type === 'reserve';

function getEntryType(duty) {
  if (!hasSectors(duty)) return duty.type;
  const isOperating = duty.type === 'flight' && listOperatedSectors(duty.sectors).length > 0;
  return isOperating ? 'flight' : 'positioning';
}

function listEntries(duty, dutyIndex) {
  const startAt = getWorkStartAt(duty);
  const entry = { type: getEntryType(duty), duty, dutyIndex, startAt, endAt: getDutyEndAt(duty) };
  const { standby } = duty;
  if (!standby) return [entry];
  return [
    { ...entry, type: STANDBY_TYPES[standby.type], startAt: standby.startAt, endAt: startAt },
    entry,
  ];
}

/** A gap that is as long as the shortest minimum rest is rest, whatever the user has joined. */
export const canJoin = ({ endAt }, { startAt }) =>
  getMinutesBetween(endAt, startAt) < tables.minimumRest.awayMinutes;

/** A call-out ends standby or reserve, and a joined duty prolongs the entry before it. */
function endsAtStartOf(entry, nextEntry) {
  if (nextEntry.startAt >= entry.endAt) {
    return nextEntry.duty.joinsPrevious && canJoin(entry, nextEntry);
  }
  return isOnCall(entry) && !isOnCall(nextEntry);
}

function continuesPeriod(entries, nextEntries) {
  const lastEntry = entries.at(-1);
  const [nextEntry] = nextEntries;
  const isFlight = ({ type }) => type === 'flight';
  return (
    nextEntry.startAt === lastEntry.endAt &&
    lastEntry.type !== 'reserve' &&
    (countsAsDuty(nextEntry) || nextEntry.type === lastEntry.type) &&
    !(entries.some(isFlight) && nextEntries.some(isFlight))
  );
}

/** What the user has to add to the duty of `entry`. */
export const describeMissing = (code, { duty, startAt }) => ({ code, dutyId: duty.id, startAt });

function createPeriod(entries) {
  const [firstEntry] = entries;
  const lastEntry = entries.at(-1);
  const endCode = hasSectors(lastEntry) ? 'sectorTimes' : 'endTime';
  return {
    entries,
    firstEntry,
    lastEntry,
    firstDutyEntry: entries.find(countsAsDuty) ?? null,
    flightEntry: entries.find(({ type }) => type === 'flight') ?? null,
    startAt: firstEntry.startAt,
    endAt: lastEntry.endAt,
    missingStart:
      firstEntry.duty.reportAt === null ? describeMissing('reportTime', firstEntry) : null,
    missingEnd: isDutyEndKnown(lastEntry.duty) ? null : describeMissing(endCode, lastEntry),
  };
}

/** Groups the ordered `duties`, from `firstIndex` on. */
export function groupIntoPeriods(duties, firstIndex) {
  const groups = [];
  for (let dutyIndex = firstIndex; dutyIndex < duties.length; dutyIndex += 1) {
    const entries = listEntries(duties[dutyIndex], dutyIndex);
    const group = groups.at(-1);
    if (group && endsAtStartOf(group.at(-1), entries[0])) group.at(-1).endAt = entries[0].startAt;
    if (group && continuesPeriod(group, entries)) group.push(...entries);
    else groups.push(entries);
  }
  return groups.map(createPeriod);
}

export const groupEntriesByDuty = ({ entries }) =>
  [...new Set(entries.map(({ duty }) => duty))].map((duty) =>
    entries.filter((entry) => entry.duty === duty),
  );
