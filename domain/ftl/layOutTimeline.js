import { getWallTime, listWallTimeInstants } from '../time/timeZones.js';
import { getStartOfDay, HOUR_MS } from '../time/units.js';

const EDGE_PADDING = 18;
const MIN_TICK_SPACING = 48;
const TICK_STEP_HOURS = [1, 2, 3, 4, 6, 12, 24];
const CHARACTER_WIDTH = 7;
const LABEL_GAP = 4;

const getLabelWidth = (label) => label.length * CHARACTER_WIDTH + LABEL_GAP;

/** Each argument is `{ label, labelX }`, where `labelX` is the centre of the label. */
export const areLabelsOverlapping = (first, second) =>
  Math.abs(first.labelX - second.labelX) <
  (getLabelWidth(first.label) + getLabelWidth(second.label) - LABEL_GAP) / 2;

/** Moves the labels of ordered markers apart and keeps them within `width`. */
function separateLabels(markers, width) {
  const labelled = markers.map((marker) => ({ ...marker, labelX: marker.x }));
  let maxX = width;
  for (const marker of labelled.toReversed()) {
    marker.labelX = Math.min(marker.labelX, maxX - getLabelWidth(marker.label) / 2);
    maxX = marker.labelX - getLabelWidth(marker.label) / 2;
  }
  let minX = 0;
  for (const marker of labelled) {
    marker.labelX = Math.max(marker.labelX, minX + getLabelWidth(marker.label) / 2);
    minX = marker.labelX + getLabelWidth(marker.label) / 2;
  }
  return labelled;
}

/** Maps instants to x positions. `markers` is `[{ label, instant }]`. */
export function layOutTimeline({ startAt, endAt, zone, width, markers }) {
  const widthPerMs = (width - 2 * EDGE_PADDING) / (endAt - startAt);
  const getX = (instant) => EDGE_PADDING + (instant - startAt) * widthPerMs;

  const minStepHours = MIN_TICK_SPACING / (widthPerMs * HOUR_MS);
  const stepHours =
    TICK_STEP_HOURS.find((hours) => hours >= minStepHours) ?? Math.ceil(minStepHours);
  const tickInstants = [];
  for (
    let wallTime = getStartOfDay(getWallTime(startAt, zone));
    wallTime <= getWallTime(endAt, zone);
    wallTime += stepHours * HOUR_MS
  ) {
    const [tickAt] = listWallTimeInstants(wallTime, zone);
    if (tickAt >= startAt && getWallTime(tickAt, zone) === wallTime) tickInstants.push(tickAt);
  }

  const orderedMarkers = markers
    .map((marker) => ({ ...marker, x: getX(marker.instant) }))
    .sort((first, second) => first.x - second.x);
  return { startAt, endAt, getX, tickInstants, markers: separateLabels(orderedMarkers, width) };
}
