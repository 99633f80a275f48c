import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { getRemainingSeconds } from '../../../domain/checklist/stepTimers.js';
import { formatTimer } from '../../../domain/time/formatTime.js';
import { SECOND_MS } from '../../../domain/time/units.js';
import { useClockValue } from '../../../hooks/useClockValue.js';
import { stopStepTimer } from '../../../store/checklist/checklistThunks.js';
import { selectTimers } from '../../../store/checklist/progressSelectors.js';
import {
  requestTimerAlerts,
  selectAreAlertsMissing,
} from '../../../store/procedures/timerAlertsSlice.js';
import { AppText } from '../../AppText.js';
import { Icon } from '../../Icon.js';
import { IconButton } from '../../IconButton.js';
import { ProgressBar } from '../../ProgressBar.js';

function TimerReadout({ remainingSeconds, durationSeconds, color, caption }) {
  return (
    <View style={styles.readout}>
      <Icon name="timer-outline" size={22} color={color} />
      <AppText role="timer" variant="title" color={color}>
        {formatTimer(remainingSeconds * SECOND_MS)}
      </AppText>
      <ProgressBar
        label="Time elapsed"
        fraction={1 - remainingSeconds / durationSeconds}
        color={color}
        style={styles.bar}
      />
      <AppText
        variant="caption"
        color={color === 'caution' ? color : 'textSecondary'}
        maxFontSizeMultiplier={1}
      >
        {caption}
      </AppText>
    </View>
  );
}

function Countdown({ timer }) {
  const remainingSeconds = useClockValue((now) => getRemainingSeconds(timer, now));
  return (
    <TimerReadout
      remainingSeconds={remainingSeconds}
      durationSeconds={timer.durationMs / SECOND_MS}
      color={remainingSeconds > 0 ? 'primary' : 'caution'}
      caption={remainingSeconds > 0 ? `of ${formatTimer(timer.durationMs)}` : 'Time is up'}
    />
  );
}

/** The timer of `action`. It takes its space before it runs, so that a check moves no row. */
export function StepTimer({ action: { itemId, timerSeconds, timerRepeats } }) {
  const dispatch = useDispatch();
  const timer = useSelector((state) =>
    selectTimers(state).find((other) => other.itemId === itemId),
  );
  const areAlertsMissing = useSelector(selectAreAlertsMissing);

  if (!timer) {
    return (
      <View style={styles.row}>
        <TimerReadout
          remainingSeconds={timerSeconds}
          durationSeconds={timerSeconds}
          color="textSecondary"
          caption="Not running"
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Countdown timer={timer} />
      {areAlertsMissing && (
        <IconButton
          icon="notifications-off-outline"
          label="Allow timer alerts in the background"
          color="caution"
          onPress={() => dispatch(requestTimerAlerts())}
        />
      )}
      {timerRepeats && (
        <IconButton
          icon="stop-circle-outline"
          label="Stop timer"
          onPress={() => dispatch(stopStepTimer(itemId))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.xs,
    paddingLeft: 34,
  },
  readout: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  bar: { flex: 1, height: 6 },
});
