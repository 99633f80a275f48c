import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { LargeFigure } from '../../../components/LargeFigure.js';
import { TONES } from '../../../constants/colors.js';
import { SPACING } from '../../../constants/layout.js';
import { formatHoldoverRange } from '../../../domain/holdover/formatHoldover.js';
import { formatTimer } from '../../../domain/time/formatTime.js';
import { CardHeading } from '../result/CardHeading.js';
import { describePhase, useTimerStatus } from './timerStatus.js';

function describeStatus({ phase, countdownMs, remainingMs, untilLowerLimitMs }, timer) {
  if (phase === 'expired') return `Expired ${formatTimer(-remainingMs)} ago`;
  if (phase === 'pastLowerLimit') return `Lower limit ${formatTimer(-untilLowerLimitMs)} ago`;
  if (countdownMs < remainingMs) return `Expires in ${formatTimer(remainingMs)}`;
  return timer.isAllowance ? 'Cannot be extended' : 'Single limit';
}

function getCountdownLabel({ phase, countdownMs, remainingMs }) {
  if (countdownMs < remainingMs) return 'To the lower limit';
  return phase === 'pastLowerLimit' ? 'To the upper limit' : 'To expiry';
}

export function TimerReadout({ timer }) {
  const status = useTimerStatus(timer);
  const phaseStatus = describePhase(status.phase, timer);

  return (
    <View>
      <CardHeading label={getCountdownLabel(status)} status={phaseStatus} />
      <View style={styles.figures}>
        <LargeFigure role="timer" color={TONES[phaseStatus.tone].color}>
          {formatTimer(status.countdownMs)}
        </LargeFigure>
        <AppText variant="subheading">{formatHoldoverRange(timer.limits)}</AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {describeStatus(status, timer)} · tap to mark a time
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
