import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SPACING } from '../../constants/layout.js';
import { useServices } from '../../context/ServicesProvider.js';
import { isNudgeBlocked } from '../../domain/crewRest/alarmState.js';
import { getTimerStartAt } from '../../domain/crewRest/cruiseTimer.js';
import { getRestWindow } from '../../domain/crewRest/rotations.js';
import { MAX_CRUISE_MS } from '../../domain/crewRest/timeRange.js';
import { formatClockTime, formatTimer, formatUtcDateTime } from '../../domain/time/formatTime.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useLastPassedInstant } from '../../hooks/useClockValue.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectAlarmStatus } from '../../store/crewRest/alarmStatusSlice.js';
import { armCruiseTimer } from '../../store/crewRest/alarmThunks.js';
import {
  disarmCruiseTimer,
  startCruiseTimer,
  stopCruiseTimer,
} from '../../store/crewRest/crewRestThunks.js';

const STOP_PRESS_DURATION_MS = 800;
const STOP_ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Stop the timer' }];

function TimerReadout({ startAt }) {
  const elapsedMs = useCurrentTime(SECOND_MS) - startAt;
  const sign = elapsedMs <= -SECOND_MS ? '−' : '';
  return (
    <AppText role="timer" variant="readout">
      {sign + formatTimer(Math.abs(elapsedMs))}
    </AppText>
  );
}

function TimerLayout({ status, readout, children }) {
  return (
    <>
      <View>
        <View style={styles.header}>
          <AppText variant="label">Cruise timer</AppText>
          <StatusPill {...status} />
        </View>
        {readout}
      </View>
      {children}
    </>
  );
}

function TimerHint({ children }) {
  return (
    <AppText variant="caption" color="textSecondary">
      {children}
    </AppText>
  );
}

function RunningTimer({ startAt }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();

  function handleStop() {
    haptics.playTick();
    dispatch(stopCruiseTimer());
  }

  return (
    <TimerLayout
      status={{ tone: 'success', label: `Started ${formatClockTime(startAt)}` }}
      readout={<TimerReadout startAt={startAt} />}
    >
      <Button
        label="Press and hold to stop"
        icon="stop"
        variant="secondary"
        delayLongPress={STOP_PRESS_DURATION_MS}
        onLongPress={handleStop}
        accessibilityActions={STOP_ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleStop}
      />
    </TimerLayout>
  );
}

function ArmedTimer({ startAt }) {
  const dispatch = useDispatch();
  const alarmStatus = useSelector(selectAlarmStatus);

  return (
    <TimerLayout
      status={{ tone: 'primary', label: `Armed ${formatClockTime(startAt)}` }}
      readout={<TimerReadout startAt={startAt} />}
    >
      <TimerHint>
        {isNudgeBlocked(alarmStatus)
          ? 'Notifications are off: keep Crosscheck open for the nudge 1 minute before the start.'
          : 'You get a nudge 1 minute before.'}
      </TimerHint>
      <Button label="Disarm" variant="secondary" onPress={() => dispatch(disarmCruiseTimer())} />
    </TimerLayout>
  );
}

function IdleTimer({ restWindow, canStart, canArm }) {
  const dispatch = useDispatch();
  const buttons = [
    canStart && { label: 'Start now', icon: 'play', onPress: () => dispatch(startCruiseTimer()) },
    canArm && {
      label: `Arm for ${formatClockTime(restWindow.startAt)}`,
      variant: 'secondary',
      onPress: () => dispatch(armCruiseTimer()),
    },
  ];

  return (
    <TimerLayout status={{ label: 'Off' }}>
      <TimerHint>
        {canStart
          ? `Starting now redivides the rest up to ${formatClockTime(restWindow.endAt)} and moves the alarms.`
          : `The rest is planned from ${formatUtcDateTime(restWindow.startAt)}.`}
      </TimerHint>
      <ButtonRow buttons={buttons.filter(Boolean)} />
    </TimerLayout>
  );
}

function EndedTimer({ startAt, endAt }) {
  if (startAt === null) return <TimerLayout status={{ label: 'Off' }} />;
  return (
    <TimerLayout
      status={{ label: `Ended ${formatClockTime(endAt)}` }}
      readout={
        <AppText role="timer" variant="readout" color="textSecondary">
          {formatTimer(Math.max(0, endAt - startAt))}
        </AppText>
      }
    />
  );
}

export function CruiseTimer({ plan }) {
  const restWindow = getRestWindow(plan.periods);
  const startAt = getTimerStartAt(plan);
  const earliestStartAt = restWindow.endAt - MAX_CRUISE_MS;
  const now = useLastPassedInstant([
    earliestStartAt,
    startAt ?? restWindow.startAt,
    restWindow.endAt,
  ]);

  if (now >= restWindow.endAt) return <EndedTimer startAt={startAt} endAt={restWindow.endAt} />;
  if (startAt !== null) {
    return now < startAt ? <ArmedTimer startAt={startAt} /> : <RunningTimer startAt={startAt} />;
  }
  return (
    <IdleTimer
      restWindow={restWindow}
      canStart={now >= earliestStartAt}
      canArm={now < restWindow.startAt}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
