export const NOW = Date.parse('2027-01-12T06:00:00Z');

/** The value as it is after JSON encoding and decoding. */
export const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

export const COMPANION_SEASONS = { FAA: '2026-27', TCA: '2026-27' };

/** A payload as the companion app sends it. */
export const createCompanionPayload = (overrides) => ({
  type: 'noice.share',
  v: 1,
  sender: 'Deicing truck',
  db: COMPANION_SEASONS,
  source: 'FAA',
  weather: { condition: 'Light freezing rain', precipitations: 'all', intensity: 'all' },
  temperature: { c: -5, value: 23, unit: 'F' },
  fluid: { typeId: 4, table: '4-34', entryTempC: { lower: -8, upper: -3 }, ratio: '75/25' },
  flapsExtended: false,
  timer: { state: 'running', startedSecAgo: 300, holdMarksSec: [90.5] },
  ...overrides,
});
