import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { LargeFigure } from '../../../components/LargeFigure.js';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { StatusPill } from '../../../components/StatusPill.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/layout.js';
import { formatAltitude } from '../../../domain/altitude/altitudeUnits.js';
import { MAX_ALTITUDE_COUNT } from '../../../domain/altitude/approach.js';
import { LIMITATION_TEXTS } from './limitationTexts.js';

// The largest scale at which a 360 dp screen holds the three figures on one line.
const CELL_MAX_FONT_SCALE = 1.2;

const CellText = (textProps) => (
  <AppText maxFontSizeMultiplier={CELL_MAX_FONT_SCALE} {...textProps} />
);

function CorrectionRow({ altitude, correctionFeet, correctedFeet, limitation, onPress }) {
  const hasResult = correctedFeet !== undefined && limitation !== 'belowAerodrome';
  const limitationLabel = LIMITATION_TEXTS[limitation]?.label;
  const labelParts = [
    altitude.name,
    `published ${formatAltitude(altitude.feet)} ft`,
    hasResult && `add ${correctionFeet}, fly ${formatAltitude(correctedFeet)} ft`,
    limitationLabel,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.cells}>
        <View style={styles.published}>
          <CellText variant="subheading">{formatAltitude(altitude.feet)}</CellText>
          {altitude.name !== '' && (
            <CellText variant="caption" color="textSecondary">
              {altitude.name}
            </CellText>
          )}
        </View>
        <CellText color="textSecondary" style={styles.correction}>
          {hasResult ? `+${formatAltitude(correctionFeet)}` : '–'}
        </CellText>
        <LargeFigure
          variant="readout"
          color={limitation ? 'caution' : 'text'}
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.corrected}
        >
          {hasResult ? formatAltitude(correctedFeet) : '–'}
        </LargeFigure>
      </View>
      {limitationLabel && (
        <StatusPill
          tone="caution"
          icon="alert-circle"
          label={limitationLabel}
          style={styles.pill}
        />
      )}
    </Touchable>
  );
}

/** A row is `{ altitude }` with the fields of its correction. `onEdit(null)` asks for a new altitude. */
export function CorrectionTable({ rows, onEdit }) {
  return (
    <RowGroup>
      <View style={[styles.row, styles.cells]}>
        <CellText variant="label" style={styles.published}>
          Published, ft
        </CellText>
        <CellText variant="label" style={styles.correction}>
          Add
        </CellText>
        <CellText variant="label" style={styles.corrected}>
          Fly
        </CellText>
      </View>
      {rows.length === 0 && (
        <ListRow
          icon="thermometer-outline"
          title="No altitudes yet"
          subtitle="In cold air you are lower than indicated. Add the altitudes on your chart to see what to fly."
        />
      )}
      {rows.map((row, index) => (
        <CorrectionRow key={index} {...row} onPress={() => onEdit(row.altitude)} />
      ))}
      {rows.length < MAX_ALTITUDE_COUNT && (
        <ListRow
          icon="add"
          title="Add altitude"
          titleColor="primary"
          titleWeight="medium"
          trailing={null}
          onPress={() => onEdit(null)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  cells: { flexDirection: 'row', alignItems: 'center' },
  published: { flex: 37 },
  correction: { flex: 21, textAlign: 'right' },
  corrected: { flex: 44, textAlign: 'right' },
  pill: { alignSelf: 'flex-end' },
});
