// `columns` lists the table columns that apply, where they differ from `id`. The column choices
// and each `note` come from the notes of FAA Table 20. A condition with `hasNoTime` is listed
// beside the milder one that could otherwise be selected instead.
export const SNOW_CONDITIONS = [
  { id: 'veryLightSnow', title: 'Very light snow', columns: ['veryLightSnow', 'snow'] },
  { id: 'lightSnow', title: 'Light snow', columns: ['lightSnow', 'snow'] },
  { id: 'moderateSnow', title: 'Moderate snow', columns: ['moderateSnow', 'snow'] },
  { id: 'heavySnow', title: 'Heavy snow', hasNoTime: true },
  { id: 'snowWithFreezingFog', title: 'Snow with freezing fog', note: 'Not for heavy snow' },
  {
    id: 'lightSnowWithRain',
    title: 'Light snow with light rain',
    note: 'Or with drizzle',
    columns: ['lightFreezingRain'],
  },
  { id: 'moderateSnowWithRain', title: 'Moderate snow with rain' },
];

export const FREEZING_CONDITIONS = [
  { id: 'freezingFog', title: 'Freezing fog', note: 'Or freezing mist, ice crystals' },
  { id: 'freezingDrizzle', title: 'Freezing drizzle', note: 'If unsure, use light freezing rain' },
  { id: 'lightFreezingRain', title: 'Light freezing rain' },
  { id: 'moderateFreezingRain', title: 'Moderate freezing rain', hasNoTime: true },
  { id: 'heavyFreezingRain', title: 'Heavy freezing rain', hasNoTime: true },
  { id: 'rainOnColdSoakedWing', title: 'Rain on cold-soaked wing' },
  { id: 'activeFrost', title: 'Active frost' },
  { id: 'hail', title: 'Hail', hasNoTime: true },
];

export const HOLDOVER_CONDITIONS = [...SNOW_CONDITIONS, ...FREEZING_CONDITIONS].filter(
  ({ hasNoTime }) => !hasNoTime,
);

/** These have no holdover time. Each `id` is a METAR code of a row in the allowance tables. */
export const ICE_PELLET_CONDITIONS = [
  { id: '-PL', title: 'Light ice pellets' },
  { id: '-PLSN', title: 'Light ice pellets with light snow' },
  { id: '-PLFZDZ', title: 'Light ice pellets with light freezing drizzle' },
  { id: '-PLDZ', title: 'Light ice pellets with light drizzle' },
  { id: '-PLFZRA', title: 'Light ice pellets with light freezing rain' },
  { id: '-PLRA', title: 'Light ice pellets with light rain' },
  { id: '-PLFZRASN', title: 'Light ice pellets with light freezing rain and light snow' },
  { id: '-PLRASN', title: 'Light ice pellets with light rain and light snow' },
  { id: 'PL', title: 'Moderate ice pellets' },
  { id: 'PLSN', title: 'Moderate ice pellets with moderate snow' },
  { id: 'PLFZDZ', title: 'Moderate ice pellets with light or moderate freezing drizzle' },
  { id: 'PLDZ', title: 'Moderate ice pellets with light or moderate drizzle' },
  { id: 'PLRA', title: 'Moderate ice pellets with moderate rain' },
];

export const WEATHER_CONDITIONS = [
  ...SNOW_CONDITIONS,
  ...FREEZING_CONDITIONS,
  ...ICE_PELLET_CONDITIONS,
];

export const findWeatherCondition = (weatherCondition) =>
  WEATHER_CONDITIONS.find(({ id }) => id === weatherCondition);

export const isIcePelletCondition = (weatherCondition) =>
  ICE_PELLET_CONDITIONS.some(({ id }) => id === weatherCondition);
