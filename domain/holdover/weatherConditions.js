/** `columns` lists the table columns that apply, where they differ from `id`. */
export const HOLDOVER_CONDITIONS = [
  { id: 'veryLightSnow', title: 'Very light snow', columns: ['veryLightSnow', 'snow'] },
  { id: 'lightSnow', title: 'Light snow', columns: ['lightSnow', 'snow'] },
  { id: 'moderateSnow', title: 'Moderate snow', columns: ['moderateSnow', 'snow'] },
  { id: 'snowWithFreezingFog', title: 'Snow with freezing fog' },
  // FAA Table 20, note 8.
  { id: 'lightSnowWithRain', title: 'Light snow with light rain', columns: ['lightFreezingRain'] },
  { id: 'moderateSnowWithRain', title: 'Moderate snow with rain' },
  { id: 'freezingFog', title: 'Freezing fog' },
  { id: 'freezingDrizzle', title: 'Freezing drizzle' },
  { id: 'lightFreezingRain', title: 'Light freezing rain' },
  { id: 'rainOnColdSoakedWing', title: 'Rain on cold-soaked wing' },
  { id: 'activeFrost', title: 'Active frost' },
];

/** FAA Table 20, note 10. */
export const NO_TIME_CONDITIONS = [
  { id: 'heavySnow', title: 'Heavy snow' },
  { id: 'moderateFreezingRain', title: 'Moderate freezing rain' },
  { id: 'heavyFreezingRain', title: 'Heavy freezing rain' },
  { id: 'hail', title: 'Hail' },
];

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
  ...HOLDOVER_CONDITIONS,
  ...NO_TIME_CONDITIONS,
  ...ICE_PELLET_CONDITIONS,
];

export const findWeatherCondition = (weatherCondition) =>
  WEATHER_CONDITIONS.find(({ id }) => id === weatherCondition);

export const isIcePelletCondition = (weatherCondition) =>
  ICE_PELLET_CONDITIONS.some(({ id }) => id === weatherCondition);
