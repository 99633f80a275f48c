export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

export const roundDown = (value, step) => Math.floor(value / step) * step;

export const roundUp = (value, step) => Math.ceil(value / step) * step;

export const getStartOfDay = (instant) => roundDown(instant, DAY_MS);
