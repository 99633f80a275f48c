import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { useIsLandscapeTablet } from '../../../hooks/useIsTablet.js';
import { AltitudeInputs } from './AltitudeInputs.js';
import { GpsCard } from './GpsCard.js';
import { LevelTable } from './LevelTable.js';
import { useGpsAltitude } from './useGpsAltitude.js';

export function LevelsView({ onEdit }) {
  const hasColumns = useIsLandscapeTablet();
  const gps = useGpsAltitude();
  const controls = (
    <View style={styles.controls}>
      <GpsCard {...gps} />
      <AltitudeInputs onEdit={onEdit} />
    </View>
  );

  if (!hasColumns) return <LevelTable fix={gps.fix}>{controls}</LevelTable>;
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

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingBottom: SPACING.md },
  columns: { flex: 1, flexDirection: 'row' },
  controlColumn: { flex: 1, marginLeft: SPACING.lg },
});
