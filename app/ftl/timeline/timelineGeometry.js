export const TIMELINE_HEIGHT = 92;

/** Vertical positions within the timeline; a text position is its baseline. */
export const TIMELINE_Y = {
  markerLabel: 12,
  plotTop: 18,
  sectorTop: 29,
  sectorCentre: 41,
  sectorLabel: 45,
  sectorBottom: 53,
  restTop: 57,
  restBottom: 63,
  plotBottom: 68,
  tickLabel: 86,
};
