import isEqual from 'fast-deep-equal';
import { addDays } from '../ftl/calendarDates.js';
import { getDutyEndAt } from '../ftl/dutyTimes.js';
import { indexById } from '../lists.js';
import { getZonedDate } from '../time/timeZones.js';
import {
  describeKnownPeriods,
  listBoundedGaps,
  listKnownPeriods,
  mergePeriods,
  subtractPeriods,
} from './datePeriods.js';
import { matchDuties } from './merge/matchDuties.js';
import { mapInSteps } from './steps.js';

/** `items`, where a later one replaces an earlier one with the same `key`. */
export const replaceByKey = (items, key) => [
  ...new Map(items.map((item) => [item[key], item])).values(),
];

function* listEntries(exportedDuties, storedDuties, now) {
  const storedById = indexById(storedDuties);
  const exportedIds = new Set(exportedDuties.map(({ id }) => id));
  const matches = yield* matchDuties(
    exportedDuties.filter(({ id }) => !storedById.has(id)),
    storedDuties.filter(({ id }) => !exportedIds.has(id)),
    now,
  );

  return yield* mapInSteps(exportedDuties, (exportedDuty) => {
    const savedDuty = storedById.get(exportedDuty.id) ?? matches.get(exportedDuty);
    if (!savedDuty) return { change: 'new', duty: exportedDuty };
    const duty = { ...exportedDuty, id: savedDuty.id };
    // Only the user's own edits set savedAt.
    const keepsSaved = savedDuty.savedAt > duty.savedAt || isEqual(duty, savedDuty);
    return keepsSaved
      ? { change: 'unchanged', duty: savedDuty, savedDuty }
      : { change: 'changed', duty, savedDuty };
  });
}

/**
 * A restored duty brings what its roster last gave, and a deleted one stays deleted, so the next
 * import tells the user's edits from the roster's changes as it did on the old device.
 */
function listRosteredChanges(exported, stored, entries) {
  const entriesByExportedId = new Map(exported.duties.map(({ id }, index) => [id, entries[index]]));
  const storedIds = new Set([...stored.duties, ...stored.rosteredDuties].map(({ id }) => id));
  return {
    saved: exported.rosteredDuties.flatMap((rostered) => {
      const entry = entriesByExportedId.get(rostered.id);
      if (!entry) return storedIds.has(rostered.id) ? [] : rostered;
      return entry.change === 'unchanged' ? [] : { ...rostered, id: entry.duty.id };
    }),
    deletedIds: entries.filter(({ change }) => change === 'changed').map(({ duty }) => duty.id),
  };
}

/** The days that have passed since both the export and its last duty. */
function listDaysAfterExport({ exportedAt, duties }, now) {
  const lastAt = duties.reduce(
    (latestAt, duty) => Math.max(latestAt, getDutyEndAt(duty)),
    exportedAt,
  );
  const period = {
    firstDate: addDays(getZonedDate(lastAt, 0), 1),
    lastDate: addDays(getZonedDate(now, 0), -1),
  };
  return period.firstDate <= period.lastDate ? [period] : [];
}

/** Adds the `exported` data of readDutyExport to the `stored` data. It removes nothing. */
export function* planRestore(exported, stored, { now }) {
  const [own, restored] = [stored.dutySettings, exported.dutySettings];
  const totalIds = new Set(stored.dayTotals.map(({ id }) => id));
  const knownPeriods = subtractPeriods(
    listKnownPeriods(restored),
    listDaysAfterExport(exported, now),
  );
  const { codeMeanings, carrierMeanings, reportLeadMinutes } = exported.importSettings;
  const entries = yield* listEntries(exported.duties, stored.duties, now);

  return {
    entries,
    changes: {
      rosteredDuties: listRosteredChanges(exported, stored, entries),
      dayTotals: { saved: exported.dayTotals.filter(({ id }) => !totalIds.has(id)) },
      dutySettings: {
        ...restored,
        ...describeKnownPeriods(
          [...listKnownPeriods(own), ...knownPeriods],
          [own, restored].flatMap(listBoundedGaps),
        ),
        logbookPeriods: mergePeriods([...own.logbookPeriods, ...restored.logbookPeriods]),
        openingBalances: replaceByKey(
          [...restored.openingBalances, ...own.openingBalances],
          'month',
        ),
        airportTimeZones: { ...restored.airportTimeZones, ...own.airportTimeZones },
      },
      importSettings: {
        codeMeanings: replaceByKey(
          [...codeMeanings, ...stored.importSettings.codeMeanings],
          'code',
        ),
        carrierMeanings: replaceByKey(
          [...carrierMeanings, ...stored.importSettings.carrierMeanings],
          'carrier',
        ),
        reportLeadMinutes: stored.importSettings.reportLeadMinutes ?? reportLeadMinutes,
      },
    },
  };
}
