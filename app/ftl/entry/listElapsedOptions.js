function formatElapsedBand({ fromMinutes, toMinutes }) {
  const fromHours = fromMinutes / 60;
  if (toMinutes === null) return `${fromHours} h or more`;
  const toHours = (toMinutes + 1) / 60;
  return fromHours === 0 ? `Under ${toHours} h` : `${fromHours} h to under ${toHours} h`;
}

/** One option for each elapsed-time column of a regulation table. */
export const listElapsedOptions = (table) =>
  table.elapsedBands.map((band) => ({ value: band.fromMinutes, label: formatElapsedBand(band) }));
