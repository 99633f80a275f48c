import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton.js';
import { SPACING } from '../../constants/layout.js';
import { formatAltitude } from '../../domain/altitude/altitudeUnits.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectAltitudeInputs } from '../../store/altitude/altitudeSlice.js';
import { AltitudeInputs } from './AltitudeInputs.js';
import { AltitudeInputSheet } from './AltitudeInputSheet.js';
import { GpsCard } from './GpsCard.js';
import { LevelTable } from './LevelTable.js';
import { useGpsAltitude } from './useGpsAltitude.js';

function AltitudeBody({ onEdit }) {
  const isTablet = useIsTablet();
  const gps = useGpsAltitude();
  const controls = (
    <View style={styles.controls}>
      <GpsCard {...gps} />
      <AltitudeInputs onEdit={onEdit} />
    </View>
  );

  if (!isTablet) return <LevelTable fix={gps.fix}>{controls}</LevelTable>;
  // Each column scrolls by itself, so the readout stays beside any level.
  return (
    <View style={styles.columns}>
      <View style={styles.controlColumn}>
        <ScrollView>{controls}</ScrollView>
      </View>
      <LevelTable fix={gps.fix} />
    </View>
  );
}

export function AltitudeScreen() {
  const { maxAltitudeFeet } = useSelector(selectAltitudeInputs);
  const inputSheet = useSheet();
  const editMaximum = () => inputSheet.open('maxAltitudeFeet');

  return (
    <Screen
      title="Altitude"
      subtitle={`Up to ${formatAltitude(maxAltitudeFeet)} ft`}
      actions={
        <>
          <SyncStatusButton topicName="altitude" />
          <IconButton icon="options-outline" label="Maximum altitude" onPress={editMaximum} />
        </>
      }
    >
      <AltitudeBody onEdit={inputSheet.open} />
      {inputSheet.isOpen && (
        <AltitudeInputSheet name={inputSheet.value} onClose={inputSheet.close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingBottom: SPACING.md },
  columns: { flex: 1, flexDirection: 'row' },
  controlColumn: { flex: 1, marginLeft: SPACING.lg },
});
