import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { TONES } from '../../../constants/colors.js';
import { SPACING } from '../../../constants/layout.js';
import { formatHoldoverRange } from '../../../domain/holdover/formatHoldover.js';
import { formatTimer } from '../../../domain/time/formatTime.js';
import { HOUR_MS } from '../../../domain/time/units.js';
import { CardHeading } from '../result/CardHeading.js';
import { TIMER_PHASES } from './timerPhases.js';
import { useTimerStatus } from './useTimerStatus.js';

function describeStatus({ phase, remainingMs, untilLowerLimitMs }) {
  if (phase === 'expired') return `Expired ${formatTimer(-remainingMs)} ago`;
  if (phase === 'pastLowerLimit') return `Lower limit ${formatTimer(-untilLowerLimitMs)} ago`;
  return untilLowerLimitMs < remainingMs
    ? `Lower limit in ${formatTimer(untilLowerLimitMs)}`
    : 'Single limit';
}

export function TimerReadout({ timer }) {
  const status = useTimerStatus(timer);
  const phase = TIMER_PHASES[status.phase];
  const units = status.remainingMs < HOUR_MS ? 'min:s' : 'h:min:s';

  return (
    <View>
      <CardHeading label={`Remaining, ${units}`} status={phase} />
      <View style={styles.figures}>
        <AppText role="timer" variant="result" color={TONES[phase.tone].color}>
          {formatTimer(status.remainingMs)}
        </AppText>
        <AppText variant="subheading">{formatHoldoverRange(timer.limits)}</AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {describeStatus(status)} · tap to mark a time
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
