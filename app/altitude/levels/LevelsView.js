import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { FULL_WIDTH_TEXT_SCALE } from '../../../constants/typography.js';
import { TextScaleContext } from '../../../context/TextScaleContext.js';
import { useIsPortraitTablet, useIsTablet } from '../../../hooks/useIsTablet.js';
import { AltitudeInputs } from './AltitudeInputs.js';
import { GpsCard } from './GpsCard.js';
import { LevelTable } from './LevelTable.js';
import { useGpsAltitude } from './useGpsAltitude.js';

export function LevelsView({ onEdit }) {
  const isTablet = useIsTablet();
  const isPortraitTablet = useIsPortraitTablet();
  const gps = useGpsAltitude();
  const controls = (
    <View style={styles.controls}>
      <GpsCard {...gps} />
      <AltitudeInputs onEdit={onEdit} />
    </View>
  );

  if (!isTablet || isPortraitTablet) {
    return (
      <TextScaleContext value={isPortraitTablet ? FULL_WIDTH_TEXT_SCALE : 1}>
        <LevelTable fix={gps.fix}>{controls}</LevelTable>
      </TextScaleContext>
    );
  }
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
