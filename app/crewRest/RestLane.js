import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { RADIUS } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import {
  formatTimeRange,
  isPeriodRunning,
  listRotationTimes,
} from '../../domain/crewRest/rotations.js';
import { useLastPassedInstant } from '../../hooks/useClockValue.js';

export const LABEL_MAX_SCALE = 1.15;
const MIN_LABELLED_BAR_WIDTH = 132;

const BAR_COLORS = {
  planned: { surface: 'primary', text: 'onPrimary' },
  running: { surface: 'success', text: 'onPrimary' },
  inactive: { surface: 'dotLeader', text: 'text' },
};

function getBarState(interval, { isService }, now) {
  if (isService || interval.endAt <= now) return 'inactive';
  return isPeriodRunning(interval, now) ? 'running' : 'planned';
}

/** One lane of RestTimeline. Its `cursor` passes over the bars and behind their times. */
export function RestLane({ lane, height, getX, isCompact, cursor }) {
  const { colors } = useTheme();
  const now = useLastPassedInstant(listRotationTimes(lane.intervals));
  const borderRadius = isCompact ? RADIUS.control / 2 : RADIUS.control;
  const bars = lane.intervals.map((interval) => {
    const { surface, text } = BAR_COLORS[getBarState(interval, lane, now)];
    const left = getX(interval.startAt);
    return {
      label: formatTimeRange(interval),
      frame: { left, width: getX(interval.endAt) - left, borderRadius },
      fill: { backgroundColor: colors[surface] },
      color: text,
    };
  });
  const labelledBars = bars.filter(
    ({ frame }) => !isCompact && frame.width >= MIN_LABELLED_BAR_WIDTH,
  );

  return (
    <View style={{ height, borderRadius, backgroundColor: colors.surfaceRaised }}>
      {bars.map(({ label, frame, fill }) => (
        <View key={label} style={[styles.bar, frame, fill]} />
      ))}
      {cursor}
      {labelledBars.map(({ label, frame, fill, color }) => (
        <View key={label} style={[styles.bar, frame]}>
          <AppText
            variant="caption"
            weight="medium"
            color={color}
            maxFontSizeMultiplier={LABEL_MAX_SCALE}
            style={[styles.label, fill]}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  label: { padding: 2 },
});
