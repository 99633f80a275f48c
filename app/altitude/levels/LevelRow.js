import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { CardSegment } from '../../../components/CardSegment.js';
import { Divider } from '../../../components/Divider.js';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import {
  convertFeetToMetres,
  formatAltitude,
  formatFlightLevel,
} from '../../../domain/altitude/altitudeUnits.js';

const DIRECTION_LETTERS = { east: 'E', west: 'W' };

// The largest scales at which a 360 dp screen holds each figure and heading on one line.
const CELL_MAX_FONT_SCALE = 1.4;
const HEADING_MAX_FONT_SCALE = 1.05;

const CellText = (textProps) => (
  <AppText maxFontSizeMultiplier={CELL_MAX_FONT_SCALE} {...textProps} />
);

function ColumnHeading({ title, style }) {
  return (
    <View style={style}>
      <AppText
        variant="label"
        maxFontSizeMultiplier={HEADING_MAX_FONT_SCALE}
        style={styles.heading}
      >
        {title}
      </AppText>
    </View>
  );
}

export function LevelHeaderRow() {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.background }}>
      <CardSegment isFirst>
        <View style={styles.row}>
          <ColumnHeading title="Level" style={styles.level} />
          <ColumnHeading title="Indicated" style={styles.indicated} />
          <ColumnHeading title="True altitude" style={styles.trueAltitude} />
        </View>
        <Divider />
      </CardSegment>
    </View>
  );
}

export const LevelRow = memo(function LevelRow({ level, isMetric, isNearest, isLast }) {
  const { colors } = useTheme();
  const flightLevelText = formatFlightLevel(level.flightLevel);
  const metresText = `${formatAltitude(level.metres)} m`;
  const indicatedText = formatAltitude(level.feet);
  const trueText = formatAltitude(level.trueFeet);
  const labelParts = [
    isMetric && metresText,
    flightLevelText,
    `${level.direction}bound`,
    level.rvsm && 'RVSM',
    `indicated ${indicatedText} ft`,
    `true altitude ${trueText} ft`,
    isNearest && 'nearest to GPS altitude',
  ];

  return (
    <CardSegment isLast={isLast} style={isNearest && { backgroundColor: colors.primarySurface }}>
      <View accessible aria-label={labelParts.filter(Boolean).join(', ')} style={styles.row}>
        <View style={styles.level}>
          {isMetric && (
            <CellText weight="medium" style={styles.metres}>
              {metresText}
            </CellText>
          )}
          <CellText weight={isMetric ? 'regular' : 'medium'}>{flightLevelText}</CellText>
          <CellText variant="caption" color="textSecondary" style={styles.direction}>
            {DIRECTION_LETTERS[level.direction]}
          </CellText>
          {level.rvsm && (
            <View style={[styles.rvsmMarker, { backgroundColor: colors.surfaceRaised }]}>
              <CellText variant="small" weight="medium" color="textSecondary">
                RVSM
              </CellText>
            </View>
          )}
        </View>
        <View style={styles.indicated}>
          <CellText color="textSecondary">{indicatedText}</CellText>
        </View>
        <View style={styles.trueAltitude}>
          <CellText weight="medium" color={isNearest ? 'primary' : 'text'}>
            {trueText}
          </CellText>
          {isMetric && (
            <CellText variant="small" color="textSecondary">
              {formatAltitude(convertFeetToMetres(level.trueFeet))} m
            </CellText>
          )}
        </View>
        {isNearest && <View style={[styles.nearestMarker, { backgroundColor: colors.primary }]} />}
      </View>
      {!isLast && <Divider />}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  heading: { letterSpacing: 0 },
  level: {
    flex: 42,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 2,
  },
  indicated: { flex: 25, alignItems: 'flex-end' },
  trueAltitude: { flex: 36, alignItems: 'flex-end' },
  metres: { width: '100%' },
  direction: { minWidth: 20, textAlign: 'center' },
  rvsmMarker: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.sheet },
  nearestMarker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SPACING.xs },
});
