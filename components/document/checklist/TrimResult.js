import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { calculateTrim, getTrimDirection } from '../../../domain/checklist/calculateTrim.js';
import { AppText } from '../../AppText.js';
import { StatusPill } from '../../StatusPill.js';
import { TrimGauge } from './TrimGauge.js';

function ThsReadout({ isUnfinished, thsDeg }) {
  if (isUnfinished) {
    return (
      <AppText variant="heading" color="textSecondary">
        Enter the CG
      </AppText>
    );
  }
  if (thsDeg === null) {
    return <StatusPill label="CG out of range" icon="alert-circle" tone="caution" />;
  }
  return (
    <AppText variant="result">
      {Math.abs(thsDeg).toFixed(1)}°<AppText variant="heading"> {getTrimDirection(thsDeg)}</AppText>
    </AppText>
  );
}

export function TrimResult({ trimTable, cgEntry, isUnfinished }) {
  const { colors } = useTheme();
  const { variant, rows } = trimTable;
  const thsDeg = isUnfinished ? null : calculateTrim(trimTable, Number(cgEntry.text));
  // As with selected text, the next digit replaces the value.
  const isSelected = !cgEntry.isTyping && cgEntry.text !== '';

  return (
    <View style={styles.result}>
      <View style={styles.readouts}>
        <View>
          <AppText variant="label">THS</AppText>
          <View aria-live="polite" style={styles.ths}>
            <ThsReadout isUnfinished={isUnfinished} thsDeg={thsDeg} />
          </View>
        </View>
        <View
          style={[
            styles.cgBox,
            { borderColor: colors.primary },
            isSelected && { backgroundColor: colors.primarySurface },
          ]}
        >
          <AppText variant="label">CG</AppText>
          <AppText variant="title" color="primary">
            {cgEntry.text || '––'} %
          </AppText>
        </View>
      </View>
      <TrimGauge trimTable={trimTable} thsDeg={thsDeg} />
      <AppText variant="caption" color="textSecondary">
        {variant ? `Table ${variant}` : 'Table'} · {rows[0].cgPercent} to {rows.at(-1).cgPercent} %
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.md },
  readouts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  ths: { minHeight: 64, justifyContent: 'center' },
  cgBox: {
    minWidth: 108,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
