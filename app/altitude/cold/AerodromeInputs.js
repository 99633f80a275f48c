import { useDispatch } from 'react-redux';
import { ListRow } from '../../../components/ListRow.js';
import { NumberEntrySheet } from '../../../components/NumberEntrySheet.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { formatAltitude } from '../../../domain/altitude/altitudeUnits.js';
import { ELEVATION_RANGE_FEET, TEMPERATURE_RANGE_C } from '../../../domain/altitude/approach.js';
import { formatSignedNumber } from '../../../domain/text/formatNumber.js';
import { useSheet } from '../../../hooks/useSheet.js';
import {
  setAerodromeElevation,
  setAerodromeTemperature,
} from '../../../store/altitude/approachThunks.js';
import { SavedApproachesSheet } from './SavedApproachesSheet.js';

export function AerodromeInputs({ approach, temperatureC, temperatureAge }) {
  const dispatch = useDispatch();
  const temperatureSheet = useSheet();
  const elevationSheet = useSheet();
  const approachesSheet = useSheet();
  const { name, isEdited, elevationFeet } = approach;

  return (
    <>
      <RowGroup>
        <ListRow
          title="Aerodrome temperature"
          subtitle={temperatureAge?.text ?? 'As reported on the ground'}
          value={temperatureC === null ? 'Enter' : `${formatSignedNumber(temperatureC)} °C`}
          valueColor={temperatureAge?.isOld ? 'caution' : 'primary'}
          onPress={temperatureSheet.open}
        />
        <ListRow
          title="Aerodrome elevation"
          subtitle="From your chart"
          value={elevationFeet === null ? 'Enter' : `${formatAltitude(elevationFeet)} ft`}
          onPress={elevationSheet.open}
        />
        <ListRow
          title="Saved approaches"
          value={name && isEdited ? `${name}, edited` : name}
          onPress={approachesSheet.open}
        />
      </RowGroup>
      {temperatureSheet.isOpen && (
        <NumberEntrySheet
          title="Reported temperature"
          unit="°C"
          value={temperatureC}
          {...TEMPERATURE_RANGE_C}
          onSubmit={(value) => dispatch(setAerodromeTemperature(value))}
          onClose={temperatureSheet.close}
        />
      )}
      {elevationSheet.isOpen && (
        <NumberEntrySheet
          title="Elevation on the chart"
          unit="ft"
          value={elevationFeet}
          {...ELEVATION_RANGE_FEET}
          onSubmit={(value) => dispatch(setAerodromeElevation(value))}
          onClose={elevationSheet.close}
        />
      )}
      {approachesSheet.isOpen && (
        <SavedApproachesSheet approach={approach} onClose={approachesSheet.close} />
      )}
    </>
  );
}
