import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/layout.js';
import { formatQnhDigits, getQnhDigits } from '../../../domain/altitude/qnh.js';
import { formatSignedNumber } from '../../../domain/text/formatNumber.js';
import {
  selectAltitudeEntry,
  selectAltitudeInputs,
  setAltitudeInput,
} from '../../../store/altitude/altitudeSlice.js';
import { useInputAge } from '../useInputAge.js';

const SCALE_OPTIONS = [
  { value: 'icao', label: 'ICAO FL' },
  { value: 'metric', label: 'Metric' },
];

function InputTile({ name, label, valueText, onEdit }) {
  const age = useInputAge(useSelector((state) => selectAltitudeEntry(state, name)));
  const ageText = age?.isOld ? age.text : null;

  return (
    <Touchable
      aria-label={[label, valueText, ageText].filter(Boolean).join(', ')}
      onPress={() => onEdit(name)}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="heading" color="primary">
          {valueText}
        </AppText>
        {ageText && (
          <AppText variant="small" color="caution">
            {ageText}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

/** `onEdit` receives the name of the numeric input that was pressed. */
export const AltitudeInputs = memo(function AltitudeInputs({ onEdit }) {
  const dispatch = useDispatch();
  const { isaDeviationC, qnhHpa, qnhUnit, scale } = useSelector(selectAltitudeInputs);

  return (
    <>
      <View style={styles.tiles}>
        <InputTile
          name="isaDeviationC"
          label="ISA deviation"
          valueText={`${formatSignedNumber(isaDeviationC)} °C`}
          onEdit={onEdit}
        />
        <InputTile
          name="qnhHpa"
          label="QNH"
          valueText={formatQnhDigits(getQnhDigits({ qnhHpa, qnhUnit }))}
          onEdit={onEdit}
        />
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
  card: { flexGrow: 1, gap: 0, padding: SPACING.md },
});
