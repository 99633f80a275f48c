import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import {
  selectInstalledPackages,
  selectSelectedAircraft,
} from '../../store/packages/packagesSlice.js';

export function HandbookSettings() {
  const navigation = useNavigation();
  const packageCount = useSelector((state) => selectInstalledPackages(state).length);
  const aircraft = useSelector(selectSelectedAircraft);
  const aircraftText = aircraft ? (aircraft.registration ?? `MSN ${aircraft.msn}`) : 'Select';

  return (
    <RowGroup label="Handbook">
      {packageCount > 0 && (
        <ListRow
          icon="airplane-outline"
          title="Aircraft"
          value={aircraftText}
          onPress={() => navigation.navigate('AircraftPicker')}
        />
      )}
      <ListRow
        icon="folder-open-outline"
        title="Installed packages"
        value={packageCount || 'None'}
        onPress={() => navigation.navigate('Packages')}
      />
    </RowGroup>
  );
}
