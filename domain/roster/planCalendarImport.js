import isEqual from 'fast-deep-equal';
import { addDays, LAST_DATE } from '../ftl/calendarDates.js';
import { getWorkStartAt } from '../ftl/dutyTimes.js';
import { replaceSectors } from '../ftl/editSectors.js';
import { indexById } from '../lists.js';
import { addMinutes } from '../time/intervals.js';
import { getZonedDate } from '../time/timeZones.js';
import {
  arePeriodsOverlapping,
  describeKnownPeriods,
  listBoundedGaps,
  listKnownPeriods,
  mergePeriods,
  subtractPeriods,
} from './datePeriods.js';
import { matchDuties } from './merge/matchDuties.js';
import { mergeDuty } from './merge/mergeDuty.js';
import {
  createImportedDuty,
  createRosteredDuty,
  formatIdTime,
  hasSameContent,
  keepSectorIds,
} from './merge/rosteredDuties.js';
import { splitPositioning } from './merge/splitPositioning.js';
import { listRouteBreaks } from './routeBreaks.js';
import { mapInSteps } from './steps.js';

const ROSTER_MARGIN_DAY_COUNT = 28;
const MAX_GAP_COUNT = 50;

/** The same at each planning, so that the user's answers about a new duty find it again. */
function createDutyId(rostered, usedIds) {
  const firstId = `roster-${formatIdTime(getWorkStartAt(rostered))}`;
  let id = firstId;
  for (let number = 2; usedIds.has(id); number += 1) id = `${firstId}.${number}`;
  usedIds.add(id);
  return id;
}

/** Gives each duty of the reading the id of the stored duty, or else the deleted one, that it is. */
function* identifyDuties(readDuties, { dutiesById, rosteredById, isFromDevice, now }) {
  const incoming = yield* mapInSteps(readDuties, createRosteredDuty);
  const stored = [...dutiesById].map(([id, duty]) => rosteredById.get(id) ?? duty);
  const deleted = [...rosteredById.values()].filter(({ id }) => !dutiesById.has(id));
  const storedMatches = yield* matchDuties(incoming, stored, now);
  const deletedMatches = yield* matchDuties(
    incoming.filter((duty) => !storedMatches.has(duty)),
    deleted,
    now,
  );
  const usedIds = new Set([...dutiesById.keys(), ...rosteredById.keys()]);

  return yield* mapInSteps(incoming, (duty) => {
    const id =
      (storedMatches.get(duty) ?? deletedMatches.get(duty))?.id ?? createDutyId(duty, usedIds);
    return {
      ...duty,
      id,
      isFromDevice,
      sectors: keepSectorIds(duty.sectors, rosteredById.get(id)?.sectors),
    };
  });
}

function fillReport(duty, reportLeadMinutes) {
  if (duty.reportAt !== null || reportLeadMinutes === null) return duty;
  const offBlocksAt = Math.min(
    duty.sectors[0].scheduledOffBlocksAt ?? Infinity,
    getWorkStartAt(duty),
  );
  return { ...duty, reportAt: addMinutes(offBlocksAt, -reportLeadMinutes) };
}

function markPositioning(duty, positioningBySectorId) {
  if (!positioningBySectorId || duty.sectors.length === 0) return duty;
  const sectors = duty.sectors.map((sector) => ({
    ...sector,
    isPositioning: positioningBySectorId[sector.id] ?? sector.isPositioning,
  }));
  return { ...duty, ...replaceSectors(duty, sectors) };
}

function planDuty(rostered, context) {
  const { dutiesById, rosteredById, dutyAnswers, reportLeadMinutes, settings } = context;
  const [savedDuty, previous] = [dutiesById.get(rostered.id), rosteredById.get(rostered.id)];
  const { isIncluded, positioningBySectorId } = dutyAnswers[rostered.id] ?? {};
  const mergedDuty = savedDuty
    ? mergeDuty(savedDuty, previous, rostered, context)
    : createImportedDuty(rostered, settings);
  const duty = markPositioning(fillReport(mergedDuty, reportLeadMinutes), positioningBySectorId);
  const entry = { duty, savedDuty, rostered, lacksReport: mergedDuty.reportAt === null };

  if (savedDuty) {
    return { ...entry, change: isEqual(duty, savedDuty) ? 'unchanged' : 'changed' };
  }
  const wasDeleted = Boolean(previous) && hasSameContent(previous, rostered);
  return { ...entry, change: (isIncluded ?? !wasDeleted) ? 'new' : 'leftOut' };
}

/** The duties after the import, with those that the user has left out on purpose. */
function listPlannedDuties(storedDuties, entries) {
  const dutiesById = indexById(storedDuties);
  for (const { change, duty } of entries) {
    if (change === 'removed') dutiesById.delete(duty.id);
    else dutiesById.set(duty.id, duty);
  }
  return [...dutiesById.values()];
}

/** The days of the unread events in and around the roster. */
function listUnreadPeriods(unreadEvents, coveredPeriods) {
  const periods = subtractPeriods(unreadEvents, [
    {
      firstDate: '0001-01-01',
      lastDate: addDays(coveredPeriods[0].firstDate, -ROSTER_MARGIN_DAY_COUNT),
    },
    {
      firstDate: addDays(coveredPeriods.at(-1).lastDate, ROSTER_MARGIN_DAY_COUNT),
      lastDate: LAST_DATE,
    },
  ]);
  // Every rule looks at every gap, so very many become one.
  return periods.length > MAX_GAP_COUNT ? mergePeriods(periods, Infinity) : periods;
}

/**
 * Compares a `reading` of readCalendarEvents with the `stored` duties, rostered duties and duty
 * settings. `dutyAnswers` holds `{ isIncluded, positioningBySectorId }` by duty id. Returns the
 * `changes` to store, the `unreadEvents`, the `dismissedEvents` that the Set `dismissedChecksums`
 * takes from them, and `entries` of `{ change, duty, savedDuty, rostered, lacksReport }`, where
 * `change` is "new", "changed", "unchanged", "removed", "kept" or "leftOut".
 */
export function* planCalendarImport(reading, stored, options) {
  const { coveredPeriods } = reading;
  const { dutyAnswers, dismissedChecksums, reportLeadMinutes, isFromDevice, homeZone, now } =
    options;
  const partitionEvents = (events) => ({
    unreadEvents: events.filter(({ checksum }) => !dismissedChecksums.has(checksum)),
    dismissedEvents: events.filter(({ checksum }) => dismissedChecksums.has(checksum)),
  });
  // A calendar without a duty is the wrong one, or not synchronised: it cancels and confirms nothing.
  if (reading.duties.length === 0) {
    return { ...partitionEvents(reading.unreadEvents), entries: [], changes: null };
  }

  const [dutiesById, rosteredById] = [stored.duties, stored.rosteredDuties].map(indexById);
  const context = {
    dutiesById,
    rosteredById,
    dutyAnswers,
    reportLeadMinutes,
    isFromDevice,
    now,
    settings: stored.dutySettings,
  };

  const rosteredDuties = yield* identifyDuties(splitPositioning(reading.duties), context);
  const readIds = new Set(rosteredDuties.map(({ id }) => id));
  const getPeriod = (duty) => {
    const date = getZonedDate(getWorkStartAt(duty), homeZone);
    return { firstDate: date, lastDate: date };
  };
  const isCovered = (duty) =>
    coveredPeriods.some((period) => arePeriodsOverlapping(period, getPeriod(duty)));
  // A device calendar is read whole, while a file says nothing beyond its own dates.
  const cancelledDuties = stored.rosteredDuties.filter(
    (previous) =>
      !readIds.has(previous.id) &&
      getWorkStartAt(dutiesById.get(previous.id) ?? previous) > now &&
      ((isFromDevice && previous.isFromDevice) || isCovered(previous)),
  );

  const entries = [
    ...(yield* mapInSteps(rosteredDuties, (rostered) => planDuty(rostered, context))),
    ...cancelledDuties
      .flatMap(({ id }) => dutiesById.get(id) ?? [])
      .map((duty) => ({
        change: dutyAnswers[duty.id]?.isIncluded ? 'kept' : 'removed',
        duty,
        savedDuty: duty,
      })),
  ];
  const changedRosteredDuties = yield* mapInSteps(rosteredDuties, (rostered) =>
    isEqual(rostered, rosteredById.get(rostered.id)) ? [] : rostered,
  );
  const routeBreaks = listRouteBreaks(
    listPlannedDuties(stored.duties, entries),
    coveredPeriods,
    homeZone,
  );
  const events = partitionEvents([...reading.unreadEvents, ...routeBreaks]);
  const unreadPeriods = listUnreadPeriods(events.unreadEvents, coveredPeriods);
  const knownPeriods = subtractPeriods(
    [...listKnownPeriods(stored.dutySettings), ...coveredPeriods],
    [...unreadPeriods, ...cancelledDuties.filter((duty) => !isCovered(duty)).map(getPeriod)],
  );

  return {
    ...events,
    entries,
    changes: {
      rosteredDuties: {
        saved: changedRosteredDuties.flat(),
        deletedIds: cancelledDuties.map(({ id }) => id),
      },
      dutySettings: describeKnownPeriods(knownPeriods, [
        ...listBoundedGaps(stored.dutySettings),
        ...unreadPeriods,
      ]),
    },
  };
}
