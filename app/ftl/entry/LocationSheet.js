import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SearchField } from '../../../components/SearchField.js';
import { Sheet } from '../../../components/Sheet.js';
import { SheetRow } from '../../../components/SheetRow.js';
import { BASE_TIME_ZONES } from '../../../constants/timeZones.js';
import { useServices } from '../../../context/ServicesProvider.js';
import { findAirport, searchLocations } from '../../../domain/airports/airports.js';
import { findAirportZone } from '../../../domain/ftl/rules/locations.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatUtcOffset } from '../../../domain/time/formatTime.js';
import {
  formatZoneCity,
  getZoneOffsetMinutes,
  isTimeZone,
} from '../../../domain/time/timeZones.js';
import { HOUR_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import {
  airportTimeZoneChosen,
  selectAirportTimeZones,
} from '../../../store/ftl/dutySettingsSlice.js';
import { formatLocation } from '../dutyText.js';

const MIN_QUERY_LENGTH = 2;

function listLocations(query, deviceZone) {
  if (query.trim().length < MIN_QUERY_LENGTH) {
    return [...new Set([deviceZone, ...BASE_TIME_ZONES])].map((timeZone) => ({ timeZone }));
  }
  const { airports, timeZones } = searchLocations(query);
  return [
    ...airports.map(({ iata, name, timeZone }) => ({ code: iata, name, timeZone })),
    ...timeZones.map((timeZone) => ({ timeZone })),
  ];
}

/** Finds an airport or a zone, and passes `{ code?, timeZone }` to `onSelect`. */
export function LocationSheet({ title, onSelect, onClose }) {
  const { deviceTimeZone } = useServices();
  const now = useCurrentTime(HOUR_MS);
  const [query, setQuery] = useState('');
  const locations = listLocations(query, deviceTimeZone.getTimeZone()).filter(({ timeZone }) =>
    isTimeZone(timeZone),
  );

  function renderLocation(location) {
    const { code, name, timeZone } = location;
    const offsetText = formatUtcOffset(getZoneOffsetMinutes(timeZone, now));
    return (
      <ListRow
        key={code ?? timeZone}
        icon={code ? 'airplane-outline' : 'globe-outline'}
        title={formatLocation(location)}
        subtitle={joinTexts([name, `Now ${offsetText}`])}
        trailing={null}
        onPress={() => {
          onClose();
          onSelect(location);
        }}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField
        autoFocus
        placeholder="Airport code, name or city"
        value={query}
        onChangeText={setQuery}
      />
      {locations.length === 0 && (
        <Banner
          tone="neutral"
          icon="search"
          message="Nothing matches. Try a larger airport in the same time zone."
        />
      )}
      <SheetRows>{locations.map(renderLocation)}</SheetRows>
      <AppText variant="small" color="textSecondary">
        Airports from airport-data-js by Aashish Vivekanand, CC BY 4.0
      </AppText>
    </Sheet>
  );
}

/** Shows and edits an IANA zone. */
export function ZoneRow({ title, timeZone, onChange }) {
  return (
    <SheetRow
      title={title}
      value={timeZone ? formatZoneCity(timeZone) : 'Select'}
      renderSheet={(onClose) => (
        <LocationSheet
          title={title}
          onSelect={(location) => onChange(location.timeZone)}
          onClose={onClose}
        />
      )}
    />
  );
}

/** Sets the zone of an airport for every duty. */
export function AirportZoneSheet({ airportCode, onClose }) {
  const dispatch = useDispatch();
  return (
    <LocationSheet
      title={`Time zone of ${airportCode}`}
      onSelect={({ timeZone }) => dispatch(airportTimeZoneChosen({ airportCode, timeZone }))}
      onClose={onClose}
    />
  );
}

export function AirportZoneRow({ airportCode }) {
  const timeZone = findAirportZone(airportCode, useSelector(selectAirportTimeZones));
  return (
    <SheetRow
      title={airportCode}
      subtitle={findAirport(airportCode)?.name ?? 'Not in the airport list'}
      value={timeZone ? formatLocation({ timeZone }) : 'Choose its zone'}
      valueColor={timeZone ? 'primary' : 'caution'}
      renderSheet={(onClose) => <AirportZoneSheet airportCode={airportCode} onClose={onClose} />}
    />
  );
}
