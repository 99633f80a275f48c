import { formatUtcOffset } from '../../../domain/time/formatTime.js';

const WHOLE_HOUR_OFFSETS = Array.from({ length: 26 }, (_, index) => index - 11);
const FRACTIONAL_HOUR_OFFSETS = [
  -9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75,
];

export const UTC_OFFSET_OPTIONS = [...WHOLE_HOUR_OFFSETS, ...FRACTIONAL_HOUR_OFFSETS]
  .sort((first, second) => first - second)
  .map((hours) => ({ value: hours * 60, label: formatUtcOffset(hours * 60) }));
