import { CardList } from '../../components/CardList.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { IconTile } from '../../components/IconTile.js';
import { OptionRow } from '../../components/OptionSheet.js';
import { StatusView } from '../../components/StatusView.js';
import { filterFleet } from '../../domain/fleet/filterFleet.js';
import { useGetFleetQuery } from '../../store/handbook/handbookApi.js';

export function FleetList({ qrhPackage, query, selectedMsn, onSelect }) {
  const fleetQuery = useGetFleetQuery(qrhPackage.id);
  if (!fleetQuery.currentData) return <QueryFallback query={fleetQuery} />;

  const fleet = filterFleet(fleetQuery.currentData, query);
  if (fleet.length === 0) {
    return (
      <StatusView
        icon="search-outline"
        title="No aircraft found"
        message={`Check the MSN or registration.\nOnly ${qrhPackage.aircraftType} aircraft are listed.`}
      />
    );
  }

  function renderAircraft(aircraft) {
    const { msn, registration, variant } = aircraft;
    const typeText = variant ?? qrhPackage.aircraftType;
    return (
      <OptionRow
        leading={<IconTile icon="airplane-outline" />}
        title={registration ?? `MSN ${msn}`}
        titleWeight="medium"
        subtitle={registration ? `MSN ${msn} · ${typeText}` : typeText}
        isSelected={msn === selectedMsn}
        onPress={() => onSelect(aircraft)}
      />
    );
  }

  return (
    <CardList
      data={fleet}
      query={query}
      renderRow={renderAircraft}
      keyExtractor={({ msn }) => msn}
    />
  );
}
