// Joins the items of layoutParts.js, each with its `event`, into duties.
import { MAX_ENTRY_MINUTES } from '../../ftl/dutySchema.js';
import { getScheduledStartAt } from '../../ftl/dutyTimes.js';
import { canJoin, isStandby } from '../../ftl/rules/dutyPeriods.js';
import { MAX_SECTOR_COUNT } from '../../ftl/sectors.js';
import { getMinutesBetween } from '../../time/intervals.js';

const KIND_ORDER = ['report', 'sector', 'activity'];

const compareItems = (first, second) =>
  first.startAt - second.startAt ||
  KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind);

const getGroupEndAt = ({ items }) => items.at(-1).sector?.onBlocksAt ?? items.at(-1).startAt;

function continuesGroup(group, item) {
  const endAt = getGroupEndAt(group);
  const reportAt = item.kind === 'report' ? item.startAt : item.reportAt;
  // Some systems repeat the duty's report on every sector.
  return reportAt ? reportAt <= endAt : canJoin({ endAt }, item);
}

function groupFlightItems(items) {
  const groups = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && continuesGroup(group, item)) group.items.push(item);
    else groups.push({ items: [item] });
  }
  return groups;
}

/** Of two exports of one sector, that with actual times counts, otherwise the later arrival. */
function removeRepeatedSectors(sectors) {
  const distinctSectors = [];
  for (const sector of sectors) {
    const last = distinctSectors.at(-1);
    const isRepeated =
      last?.from === sector.from && last.to === sector.to && sector.offBlocksAt < last.onBlocksAt;
    if (!isRepeated) distinctSectors.push(sector);
    else if (
      !last.isOnBlocksActual &&
      (sector.isOnBlocksActual || sector.onBlocksAt > last.onBlocksAt)
    ) {
      distinctSectors.splice(-1, 1, sector);
    }
  }
  return distinctSectors;
}

function createFlightDuty({ items }) {
  const sectors = removeRepeatedSectors(items.flatMap(({ sector }) => sector ?? []));
  if (sectors.length === 0 || sectors.length > MAX_SECTOR_COUNT) return null;

  const [{ kind, code, startAt }] = items;
  // Positioning without a route is an activity, which starts with its event.
  const reportAts =
    kind === 'report' || code ? [startAt] : items.flatMap((item) => item.reportAt ?? []);
  const reportAt = Math.min(...reportAts);
  const postFlightMinutes = getMinutesBetween(sectors.at(-1).onBlocksAt, items.at(-1).debriefAt);
  return {
    type: sectors.every(({ isPositioning }) => isPositioning) ? 'positioning' : 'flight',
    ...(code && items.length === 1 && { code }),
    reportAt: reportAt <= sectors[0].offBlocksAt ? reportAt : null,
    sectors,
    ...(postFlightMinutes > 0 && {
      postFlightMinutes: Math.min(postFlightMinutes, MAX_ENTRY_MINUTES.postFlightMinutes),
    }),
  };
}

/** Standby ends at the report of its call-out, and is void if that report is not after its start. */
function listActivityDuties(items, flightDuties) {
  const dutiesByContent = new Map();
  let flightIndex = 0;
  for (const { type, code, startAt, endAt } of items) {
    while (flightDuties[flightIndex]?.sectors.at(-1).onBlocksAt <= startAt) flightIndex += 1;
    const flightDuty = isStandby({ type }) && flightDuties[flightIndex];
    const callOutAt = flightDuty ? getScheduledStartAt(flightDuty) : Infinity;
    // Airport standby can also follow a flight that arrives late.
    if (callOutAt === startAt || (callOutAt < startAt && type === 'otherStandby')) continue;
    const isCalledOut = callOutAt > startAt && callOutAt < endAt;
    const duty = {
      type,
      code,
      reportAt: startAt,
      endAt: isCalledOut ? callOutAt : endAt,
      sectors: [],
    };
    dutiesByContent.set(`${type} ${startAt} ${duty.endAt}`, duty);
  }
  return [...dutiesByContent.values()];
}

/** Returns the `duties` in order, and the `unusedEvents` that form none, such as a lone report. */
export function* assembleDuties(items) {
  const orderedItems = [...items].sort(compareItems);
  const flightDuties = [];
  const unusedEvents = new Set();
  for (const group of groupFlightItems(orderedItems.filter(({ kind }) => kind !== 'activity'))) {
    const duty = createFlightDuty(group);
    if (duty) flightDuties.push(duty);
    else for (const { event } of group.items) unusedEvents.add(event);
    yield;
  }

  const activityItems = orderedItems.filter(({ kind }) => kind === 'activity');
  const duties = [...listActivityDuties(activityItems, flightDuties), ...flightDuties];
  duties.sort((first, second) => getScheduledStartAt(first) - getScheduledStartAt(second));
  return { duties, unusedEvents: [...unusedEvents] };
}
