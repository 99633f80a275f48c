import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton.js';
import { TextScale } from '../../components/TextScale.js';
import { SPACING } from '../../constants/layout.js';
import { formatAltitude } from '../../domain/altitude/altitudeUnits.js';
import { TEMPERATURE_MAX_AGE_MS } from '../../domain/altitude/approach.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectAltitudeInputs } from '../../store/altitude/altitudeSlice.js';
import { selectTemperatureEntry } from '../../store/altitude/coldCorrectionSlice.js';
import { ColdCorrectionView } from './cold/ColdCorrectionView.js';
import { AltitudeInputSheet } from './levels/AltitudeInputSheet.js';
import { LevelsView } from './levels/LevelsView.js';

const VIEW_OPTIONS = [
  { value: 'levels', label: 'Levels' },
  { value: 'cold', label: 'Cold temperature' },
];

/** A restart during an approach returns to its altitudes. */
const getInitialView = (temperatureEntry) =>
  temperatureEntry && Date.now() - temperatureEntry.enteredAt <= TEMPERATURE_MAX_AGE_MS
    ? 'cold'
    : 'levels';

export function AltitudeScreen() {
  const { maxAltitudeFeet } = useSelector(selectAltitudeInputs);
  const temperatureEntry = useSelector(selectTemperatureEntry);
  const [view, setView] = useState(() => getInitialView(temperatureEntry));
  const inputSheet = useSheet();
  const showsLevels = view === 'levels';
  const editMaximum = () => inputSheet.open('maxAltitudeFeet');

  return (
    <Screen
      title="Altitude"
      subtitle={
        showsLevels ? `Up to ${formatAltitude(maxAltitudeFeet)} ft` : 'ICAO PANS-OPS correction'
      }
      actions={
        <>
          <SyncStatusButton topicName={showsLevels ? 'altitude' : 'coldCorrection'} />
          {showsLevels ? (
            <IconButton icon="options-outline" label="Maximum altitude" onPress={editMaximum} />
          ) : (
            <View style={styles.headerMargin} />
          )}
        </>
      }
    >
      <TextScale span="full">
        <View style={styles.viewControl}>
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </View>
        {showsLevels ? <LevelsView onEdit={inputSheet.open} /> : <ColdCorrectionView />}
      </TextScale>
      {inputSheet.isOpen && (
        <AltitudeInputSheet name={inputSheet.value} onClose={inputSheet.close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerMargin: { width: SPACING.md },
  viewControl: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
