import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { SPACING } from '../../../constants/layout.js';
import { convertMetresToFeet } from '../../../domain/altitude/altitudeUnits.js';
import { buildLevelTable, findNearestLevel } from '../../../domain/altitude/levelTable.js';
import { selectAltitudeInputs } from '../../../store/altitude/altitudeSlice.js';
import { LevelHeaderRow, LevelRow } from './LevelRow.js';

/** `children` scroll above the levels. The column headings and the limitation stay in view. */
export function LevelTable({ fix, children }) {
  const inputs = useSelector(selectAltitudeInputs);
  const levels = useMemo(() => buildLevelTable(inputs), [inputs]);
  const nearestLevel = fix && findNearestLevel(levels, convertMetresToFeet(fix.altitudeMetres));

  return (
    <View style={styles.table}>
      <ScrollView stickyHeaderIndices={[1]} contentContainerStyle={styles.content}>
        <View>{children}</View>
        <LevelHeaderRow />
        {levels.map((level, index) => (
          <LevelRow
            key={level.feet}
            level={level}
            isMetric={inputs.scale === 'metric'}
            isNearest={level === nearestLevel}
            isLast={index === levels.length - 1}
          />
        ))}
      </ScrollView>
      <AppText
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={styles.limitation}
      >
        Estimates in feet. Not for correcting minimum altitudes.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg },
  limitation: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
