import { useSelector } from 'react-redux';
import { findAirportZone } from '../../domain/ftl/rules/locations.js';
import { findLastOperatedIndex } from '../../domain/ftl/sectors.js';
import { getOnBlocksIndex, getSectorIndex, isOnBlocksIndex } from '../../domain/ftl/sectorTimes.js';
import { selectAirportTimeZones, selectIsUtcEntry } from '../../store/ftl/dutySettingsSlice.js';
import { createClock } from './createClock.js';

/**
 * The clocks of `duty`. A sector time is local at its airport, and without one at the `origin`.
 * The `limit` is read at the last operated arrival.
 */
export function useDutyClocks({ duty, origin }) {
  const isUtc = useSelector(selectIsUtcEntry);
  const airportTimeZones = useSelector(selectAirportTimeZones);

  function getSectorClock(timeIndex) {
    const sector = duty.sectors[getSectorIndex(timeIndex)];
    const code = (isOnBlocksIndex(timeIndex) ? sector?.to : sector?.from) ?? null;
    const timeZone = findAirportZone(code, airportTimeZones);
    const originZone = origin?.timeZone ?? duty.timeZone ?? 'UTC';
    return createClock(
      timeZone
        ? { code, timeZone }
        : { code: origin?.missing ? null : origin?.code, timeZone: originZone },
      isUtc,
    );
  }

  return {
    isUtc,
    getSectorClock,
    report: getSectorClock(0),
    limit: getSectorClock(getOnBlocksIndex(findLastOperatedIndex(duty.sectors))),
  };
}
