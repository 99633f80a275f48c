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
import { HoldList } from './HoldList.js';
import { TIMER_PHASES } from './timerPhases.js';
import { TimerReadout } from './TimerReadout.js';
import { TimerScale } from './TimerScale.js';

export function TimerCard({ timer, inputs, result }) {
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
          <TimerScale timer={timer} />
        </Touchable>
      ) : (
        <View style={styles.content}>
          <CardHeading
            label={`Began ${formatUtcTime(timer.startAt)}`}
            status={timer.limits && TIMER_PHASES.expired}
          />
          <NoTimeSummary inputs={inputs} result={result} />
        </View>
      )}
      <HoldList timer={timer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
});
