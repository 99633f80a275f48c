import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Card } from '../../../components/Card.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/layout.js';
import { hasHoldoverTime } from '../../../domain/holdover/timer.js';
import { formatUtcTime } from '../../../domain/time/formatTime.js';
import { markHold } from '../../../store/holdover/holdoverThunks.js';
import { CardHeading } from '../result/CardHeading.js';
import { NoTimeSummary } from '../result/NoTimeSummary.js';
import { LatestHold } from './LatestHold.js';
import { TimerReadout } from './TimerReadout.js';
import { TimerScale } from './TimerScale.js';
import { describePhase } from './timerStatus.js';

export function TimerCard({ holdover: { timer, inputs, plannedTakeoffAt }, result }) {
  const dispatch = useDispatch();

  return (
    <Card isPadded={false}>
      {hasHoldoverTime(timer) ? (
        <Touchable
          accessibilityHint="Marks a hold while the timer keeps counting"
          onPress={() => dispatch(markHold())}
          style={styles.content}
        >
          <TimerReadout timer={timer} />
          <TimerScale timer={timer} plannedTakeoffAt={plannedTakeoffAt} />
        </Touchable>
      ) : (
        <View style={styles.content}>
          <CardHeading
            label={`Began ${formatUtcTime(timer.startAt)}`}
            status={timer.limits && describePhase('expired', timer)}
          />
          <NoTimeSummary inputs={inputs} result={result} />
        </View>
      )}
      {timer.holds.length > 0 && <LatestHold timer={timer} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
