import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BASE_TIME_ZONES } from '../../../constants/timeZones.js';
import { formatUtcOffset } from '../../../domain/time/formatTime.js';
import { formatZoneCity, getZoneOffsetMinutes } from '../../../domain/time/timeZones.js';
import { HOUR_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { dutySettingsChanged, selectHomeBaseTimeZone } from '../../../store/ftl/dutySlice.js';

const getDeviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The stored home base zone, or the device's zone until one is stored. */
export const useHomeBaseTimeZone = () => useSelector(selectHomeBaseTimeZone) ?? getDeviceTimeZone();

function listZoneOptions(selectedTimeZone, now) {
  return [...new Set([selectedTimeZone, getDeviceTimeZone(), ...BASE_TIME_ZONES])].map(
    (timeZone) => ({
      value: timeZone,
      label: formatZoneCity(timeZone),
      description: `Now ${formatUtcOffset(getZoneOffsetMinutes(timeZone, now))}`,
    }),
  );
}

/** The `title`, `options`, `value` and `onChange` of the home base zone. */
export function useHomeBaseSetting() {
  const dispatch = useDispatch();
  const value = useHomeBaseTimeZone();
  const now = useCurrentTime(HOUR_MS);

  return {
    title: 'Home base zone',
    options: useMemo(() => listZoneOptions(value, now), [value, now]),
    value,
    onChange: (homeBaseTimeZone) =>
      dispatch(dutySettingsChanged({ homeBaseTimeZone, isHomeBaseConfirmed: true })),
  };
}
