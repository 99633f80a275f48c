import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import {
  getRestWindow,
  isPeriodRunning,
  listRotationTimes,
} from '../../domain/crewRest/rotations.js';
import { formatClockTime } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';

const LABEL_WIDTH = 80;
const LABEL_MAX_SCALE = 1.2;
// Labels that are this fraction of the bar apart do not overlap on a 360 dp screen.
const MIN_LABEL_DISTANCE = 0.21;

const getFraction = (at, { startAt, endAt }) => (at - startAt) / (endAt - startAt);
const formatPercent = (fraction) => `${fraction * 100}%`;

function listInnerLabelTimes(periods, restWindow) {
  const minDistanceMs = MIN_LABEL_DISTANCE * (restWindow.endAt - restWindow.startAt);
  const labelTimes = [];
  for (const at of listRotationTimes(periods)) {
    const previousAt = labelTimes.at(-1) ?? restWindow.startAt;
    if (Math.min(at - previousAt, restWindow.endAt - at) >= minDistanceMs) labelTimes.push(at);
  }
  return labelTimes;
}

function TimeLabel({ at, style }) {
  return (
    <AppText
      variant="small"
      color="textSecondary"
      maxFontSizeMultiplier={LABEL_MAX_SCALE}
      style={style}
    >
      {formatClockTime(at)}
    </AppText>
  );
}

function NowCursor({ restWindow }) {
  const { colors } = useTheme();
  const fraction = getFraction(useCurrentTime(MINUTE_MS), restWindow);
  if (fraction < 0 || fraction >= 1) return null;
  return (
    <View
      style={[styles.cursor, { left: formatPercent(fraction), backgroundColor: colors.text }]}
    />
  );
}

/** The periods on a time axis. The period list gives the same facts to a screen reader. */
export function RestTimeline({ periods, now }) {
  const { colors } = useTheme();
  const restWindow = getRestWindow(periods);
  const getLeft = (at) => formatPercent(getFraction(at, restWindow));

  const getSegmentStyle = (period) => ({
    left: getLeft(period.startAt),
    right: formatPercent(1 - getFraction(period.endAt, restWindow)),
    backgroundColor: isPeriodRunning(period, now) ? colors.primary : colors.border,
  });

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.track}>
        {periods.map((period) => (
          <View key={period.id} style={[styles.segment, getSegmentStyle(period)]} />
        ))}
        <NowCursor restWindow={restWindow} />
      </View>
      <View style={styles.labels}>
        <TimeLabel at={restWindow.startAt} />
        {listInnerLabelTimes(periods, restWindow).map((at) => (
          <TimeLabel key={at} at={at} style={[styles.innerLabel, { left: getLeft(at) }]} />
        ))}
        <TimeLabel at={restWindow.endAt} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.xs },
  track: { height: 26 },
  segment: { position: 'absolute', top: 6, bottom: 6, marginHorizontal: 1.5, borderRadius: 4 },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1, borderRadius: 1 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  innerLabel: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
