import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { getLimitInstants } from '../../../domain/holdover/timer.js';
import { formatClockTime, formatUtcTime } from '../../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useTimerStatus } from './timerStatus.js';

const formatPercent = (fraction) => `${Math.min(1, Math.max(0, fraction)) * 100}%`;

function Segment({ lengthMinutes, elapsedMinutes, backgroundColor }) {
  if (lengthMinutes === 0) return null;
  const width = formatPercent(elapsedMinutes / lengthMinutes);
  return (
    <View style={[styles.segment, { flex: lengthMinutes }]}>
      <View style={[StyleSheet.absoluteFill, styles.remainingPart, { backgroundColor }]} />
      <View style={[styles.elapsedPart, { width, backgroundColor }]} />
    </View>
  );
}

function Track({ timer, children }) {
  const { colors } = useTheme();
  const { minMinutes, maxMinutes } = timer.limits;
  const { phase, remainingMs } = useTimerStatus(timer);
  const isExpired = phase === 'expired';
  const elapsedMinutes = maxMinutes - remainingMs / MINUTE_MS;
  const cursorStyle = {
    left: formatPercent(elapsedMinutes / maxMinutes),
    backgroundColor: colors.text,
  };

  return (
    <View aria-hidden style={styles.track}>
      <Segment
        lengthMinutes={minMinutes}
        elapsedMinutes={elapsedMinutes}
        backgroundColor={isExpired ? colors.warningGauge : colors.successGauge}
      />
      <Segment
        lengthMinutes={maxMinutes - minMinutes}
        elapsedMinutes={elapsedMinutes - minMinutes}
        backgroundColor={isExpired ? colors.warningGauge : colors.cautionGauge}
      />
      <View style={[styles.cursor, cursorStyle]} />
      {children}
    </View>
  );
}

function TakeoffMarker({ fraction }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.takeoffMarker,
        { left: formatPercent(fraction), backgroundColor: colors.surface },
      ]}
    >
      <Icon name="airplane" size={16} color="text" />
    </View>
  );
}

function ScaleLabel(textProps) {
  return (
    <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.3} {...textProps} />
  );
}

/** The green and amber parts of the holdover time, with a cursor and their clock times. */
export function TimerScale({ timer, plannedTakeoffAt }) {
  const { minMinutes, maxMinutes } = timer.limits;
  const { lowerLimitAt, expiresAt } = getLimitInstants(timer);
  const hasTwoSegments = minMinutes > 0 && minMinutes < maxMinutes;

  return (
    <View>
      <Track timer={timer}>
        {plannedTakeoffAt !== null && (
          <TakeoffMarker
            fraction={(plannedTakeoffAt - timer.startAt) / (expiresAt - timer.startAt)}
          />
        )}
      </Track>
      <View style={styles.labels}>
        <ScaleLabel
          style={[
            styles.startLabel,
            hasTwoSegments && { width: formatPercent(minMinutes / maxMinutes) },
          ]}
        >
          {formatClockTime(timer.startAt)}
        </ScaleLabel>
        {hasTwoSegments && <ScaleLabel>{formatClockTime(lowerLimitAt)}</ScaleLabel>}
        <ScaleLabel style={styles.endLabel}>{formatUtcTime(expiresAt)}</ScaleLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 24, flexDirection: 'row', alignItems: 'center', gap: 2 },
  segment: { height: 10, borderRadius: 5, overflow: 'hidden' },
  remainingPart: { opacity: 0.35 },
  elapsedPart: { height: '100%' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1 },
  takeoffMarker: {
    position: 'absolute',
    width: 24,
    height: 24,
    marginLeft: -12,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labels: { flexDirection: 'row', marginTop: SPACING.xs },
  // The negative margin centres the next label on the boundary between the segments.
  startLabel: { minWidth: 68, marginRight: -SPACING.lg, flexShrink: 1 },
  endLabel: { flexGrow: 1, minWidth: 84, textAlign: 'right' },
});
