import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { getOffBlocksIndex, getOnBlocksIndex } from '../../../domain/ftl/sectorTimes.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useLastPassedInstant } from '../../../hooks/useClockValue.js';
import { useIsTablet } from '../../../hooks/useIsTablet.js';
import { formatSectorName } from '../dutyText.js';
import { useDutyClocks } from '../useDutyClocks.js';

// The bar does not scroll, so its text grows only this far.
const MAX_FONT_SCALE = 1.3;

const BarText = (textProps) => (
  <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} />
);

/** The margin rests on the entered off-blocks, so this says when the latest one has passed. */
function NextBlockTime({ evaluation, progress: { currentIndex, remainingDurationsMs } }) {
  const { getSectorClock } = useDutyClocks(evaluation);
  const { onBlocksAt } = evaluation.duty.sectors[currentIndex];
  const remainingMs = remainingDurationsMs[currentIndex];
  const latestAt = remainingMs === null ? Infinity : evaluation.limitAt - remainingMs;
  const hasPassed = useLastPassedInstant([latestAt + MINUTE_MS]) > 0;

  if (remainingMs === null) {
    const clock = getSectorClock(getOnBlocksIndex(currentIndex));
    return (
      onBlocksAt !== null && <BarText>{`On-blocks due ${clock.formatTime(onBlocksAt)}`}</BarText>
    );
  }
  const timeText = getSectorClock(getOffBlocksIndex(currentIndex)).formatTime(latestAt);
  return (
    <BarText color={hasPassed ? 'caution' : 'text'}>
      {`Latest off-blocks ${hasPassed ? 'was ' : ''}${timeText}`}
    </BarText>
  );
}

/** The current sector's buttons, below the scrolling content. `progress` is from useSectorProgress. */
export function CurrentSectorBar({ evaluation, progress }) {
  const { duty } = evaluation;
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const colorStyle = { backgroundColor: colors.primarySurface, borderColor: colors.border };

  return (
    <View style={[styles.bar, isTablet && styles.tabletBar, colorStyle]}>
      <View style={isTablet ? styles.half : styles.texts}>
        <BarText variant={isTablet ? 'body' : 'caption'} weight="medium">
          {formatSectorName(duty.sectors[progress.currentIndex], duty)}
        </BarText>
        <NextBlockTime evaluation={evaluation} progress={progress} />
      </View>
      <ButtonRow
        buttons={progress.buttons.map((button) => ({ ...button, maxFontScale: MAX_FONT_SCALE }))}
        style={isTablet && styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  tabletBar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  half: { flex: 1 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
