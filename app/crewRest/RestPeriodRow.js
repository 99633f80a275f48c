import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { StatusPill } from '../../components/StatusPill.js';
import { Toggle } from '../../components/Toggle.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { getDurationMinutes } from '../../domain/crewRest/plannedRest.js';
import { REST_ROLES } from '../../domain/crewRest/restCrews.js';
import { formatTimeRange, isPeriodRunning } from '../../domain/crewRest/rotations.js';
import { formatClockTime, formatDuration } from '../../domain/time/formatTime.js';
import { AlarmWarning } from './AlarmWarning.js';

function describeViolation(violation, role) {
  const descriptions = {
    noSector: 'On no operated sector: does not count',
    beforeReport: 'Before report: does not count',
    outsideSector: 'Outside the sector: does not count',
    overlap: 'Overlaps another rest: does not count',
    tooShort: `Below the ${formatDuration(REST_ROLES[role].minMinutes)} minimum`,
  };
  return descriptions[violation];
}

export function RestPeriodRow({ period, now, violation, alarm, onPress, onToggleAlarm }) {
  const { colors } = useTheme();
  const isRunning = isPeriodRunning(period, now);
  const hasEnded = period.endAt <= now;
  // The toggle of an ended period remains only to stop an alarm that is still ringing.
  const hasAlarmToggle = !hasEnded || alarm.isScheduled;
  const textColor = hasEnded ? 'textSecondary' : 'text';
  const alarmColor = alarm.isScheduled ? 'primary' : 'textSecondary';

  return (
    <View style={[styles.container, isRunning && { backgroundColor: colors.primarySurface }]}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Edits the name and times"
          onPress={onPress}
          style={styles.summary}
        >
          <AppText weight="medium" color={textColor}>
            {isRunning ? `${period.crewLabel} · resting` : period.crewLabel}
          </AppText>
          <View style={styles.times}>
            <AppText variant="subheading" color={textColor} style={styles.timeRange}>
              {formatTimeRange(period)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatDuration(getDurationMinutes(period))}
            </AppText>
          </View>
        </Touchable>
        {hasAlarmToggle && (
          <View style={styles.alarm}>
            <View style={styles.alarmTime}>
              <Icon
                name={alarm.isScheduled ? 'alarm' : 'alarm-outline'}
                size={16}
                color={alarmColor}
              />
              <AppText variant="caption" color={alarmColor} maxFontSizeMultiplier={1.3}>
                {formatClockTime(alarm.firesAt)}
              </AppText>
            </View>
            <Toggle
              label={`Alarm for ${period.crewLabel}`}
              isOn={alarm.isScheduled}
              onChange={onToggleAlarm}
            />
          </View>
        )}
      </View>
      {violation && (
        <StatusPill
          tone="caution"
          icon="alert-circle"
          label={describeViolation(violation, period.role)}
          style={styles.violation}
        />
      )}
      {alarm.warning && <AlarmWarning warning={alarm.warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  summary: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  timeRange: { maxWidth: '100%' },
  alarm: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: 'auto' },
  alarmTime: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  violation: { alignSelf: 'flex-start' },
});
