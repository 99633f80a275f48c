import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/layout.js';
import { formatSignedNumber } from '../../domain/text/formatNumber.js';
import { selectAltitudeInputs, setAltitudeInput } from '../../store/altitude/altitudeSlice.js';

const SCALE_OPTIONS = [
  { value: 'icao', label: 'ICAO FL' },
  { value: 'metric', label: 'Metric' },
];

function InputTile({ label, valueText, onPress }) {
  return (
    <Touchable aria-label={`${label}, ${valueText}`} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="heading" color="primary">
          {valueText}
        </AppText>
      </Card>
    </Touchable>
  );
}

/** `onEdit` receives the name of the numeric input that was pressed. */
export const AltitudeInputs = memo(function AltitudeInputs({ onEdit }) {
  const dispatch = useDispatch();
  const { isaDeviationC, qnhHpa, scale } = useSelector(selectAltitudeInputs);

  return (
    <>
      <View style={styles.tiles}>
        <InputTile
          label="ISA deviation"
          valueText={`${formatSignedNumber(isaDeviationC)} °C`}
          onPress={() => onEdit('isaDeviationC')}
        />
        <InputTile label="QNH" valueText={`${qnhHpa} hPa`} onPress={() => onEdit('qnhHpa')} />
      </View>
      <SegmentedControl
        label="Scale"
        options={SCALE_OPTIONS}
        value={scale}
        onChange={(value) => dispatch(setAltitudeInput('scale', value))}
      />
    </>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, minWidth: '47%' },
  card: { gap: 0, padding: SPACING.md },
});
