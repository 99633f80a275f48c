import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SPACING } from '../../constants/layout.js';
import { useServices } from '../../context/ServicesProvider.js';
import { isNudgeBlocked } from '../../domain/crewRest/alarmState.js';
import { getTimerStartAt } from '../../domain/crewRest/cruiseTimer.js';
import { MAX_CRUISE_MS } from '../../domain/crewRest/cruiseTimes.js';
import { getRestWindow } from '../../domain/crewRest/rotations.js';
import {
  formatClockTime,
  formatTimer,
  formatUtcDateTime,
  formatUtcTime,
} from '../../domain/time/formatTime.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useLastPassedInstant } from '../../hooks/useLastPassedInstant.js';
import { selectAlarmStatus } from '../../store/crewRest/alarmStatusSlice.js';
import { armCruiseTimer } from '../../store/crewRest/alarmThunks.js';
import { selectCrewRest } from '../../store/crewRest/crewRestSelectors.js';
import { startCruiseTimer, stopCruiseTimer } from '../../store/crewRest/crewRestThunks.js';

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

function ActiveTimerCard({ startAt, statusLabel, tone, children }) {
  return (
    <Card>
      <View style={styles.header}>
        <View>
          <AppText variant="label">Cruise timer</AppText>
          <TimerReadout startAt={startAt} />
        </View>
        <StatusPill tone={tone} label={`${statusLabel} ${formatUtcTime(startAt)}`} />
      </View>
      {children}
    </Card>
  );
}

function RunningTimerCard({ startAt }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();

  function handleStop() {
    haptics.playTick();
    dispatch(stopCruiseTimer());
  }

  return (
    <ActiveTimerCard startAt={startAt} statusLabel="Started" tone="success">
      <Button
        label="Press and hold to stop"
        icon="stop"
        variant="secondary"
        delayLongPress={STOP_PRESS_DURATION_MS}
        onLongPress={handleStop}
        accessibilityActions={STOP_ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleStop}
      />
    </ActiveTimerCard>
  );
}

function ArmedTimerCard({ startAt }) {
  const dispatch = useDispatch();
  const alarmStatus = useSelector(selectAlarmStatus);

  return (
    <ActiveTimerCard startAt={startAt} statusLabel="Armed" tone="primary">
      <AppText variant="caption" color="textSecondary">
        {isNudgeBlocked(alarmStatus)
          ? 'Notifications are off: keep Crosscheck open for the nudge 1 minute before the start.'
          : 'You get a nudge 1 minute before the start.'}
      </AppText>
      <Button label="Disarm" variant="secondary" onPress={() => dispatch(stopCruiseTimer())} />
    </ActiveTimerCard>
  );
}

function IdleTimerCard({ restWindow, canStart, canArm }) {
  const dispatch = useDispatch();

  return (
    <Card>
      <AppText variant="label">Cruise timer</AppText>
      <AppText variant="caption" color="textSecondary">
        {canStart
          ? `Starting now redivides the rest up to ${formatUtcTime(restWindow.endAt)} and moves the alarms.`
          : `The rest is planned from ${formatUtcDateTime(restWindow.startAt)}.`}
      </AppText>
      <View style={styles.buttons}>
        {canStart && (
          <Button
            label="Start now"
            icon="play"
            onPress={() => dispatch(startCruiseTimer())}
            style={styles.button}
          />
        )}
        {canArm && (
          <Button
            label={`Arm for ${formatClockTime(restWindow.startAt)}`}
            variant="secondary"
            onPress={() => dispatch(armCruiseTimer())}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

export function CruiseTimerCard() {
  const crewRest = useSelector(selectCrewRest);
  const restWindow = getRestWindow(crewRest.periods);
  const startAt = getTimerStartAt(crewRest);
  const earliestStartAt = restWindow.endAt - MAX_CRUISE_MS;
  const now = useLastPassedInstant([
    earliestStartAt,
    startAt ?? restWindow.startAt,
    restWindow.endAt,
  ]);

  if (startAt !== null) {
    return now < startAt ? (
      <ArmedTimerCard startAt={startAt} />
    ) : (
      <RunningTimerCard startAt={startAt} />
    );
  }
  if (now >= restWindow.endAt) return null;
  return (
    <IdleTimerCard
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
