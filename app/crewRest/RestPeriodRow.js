import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { StatusPill } from '../../components/StatusPill.js';
import { Toggle } from '../../components/Toggle.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import {
  formatTimeRange,
  getDurationMinutes,
  isPeriodRunning,
} from '../../domain/crewRest/rotations.js';
import { formatClockTime, formatDuration } from '../../domain/time/formatTime.js';
import { useIsPortraitTablet } from '../../hooks/useIsTablet.js';
import { AlarmWarning } from './AlarmWarning.js';
import { formatRestFailure } from './restTexts.js';

export function RestPeriodRow({ period, now, failure, alarm, onPress, onToggleAlarm }) {
  const { colors } = useTheme();
  const isRunning = isPeriodRunning(period, now);
  const isPortraitTablet = useIsPortraitTablet();
  const hasRestingPill = isPortraitTablet && isRunning;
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
            {isRunning && !hasRestingPill ? `${period.crewLabel} · resting` : period.crewLabel}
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
            {hasRestingPill && <StatusPill tone="success" icon="bed" label="Resting" />}
            <View style={styles.alarmTime}>
              <Icon
                name={alarm.isScheduled ? 'alarm' : 'alarm-outline'}
                size={isPortraitTablet ? 22 : 16}
                color={alarmColor}
              />
              <AppText variant={isPortraitTablet ? 'subheading' : 'caption'} color={alarmColor}>
                {formatClockTime(alarm.firesAt)}
              </AppText>
            </View>
            <Toggle
              label={`Alarm for ${period.crewLabel}`}
              isOn={alarm.isScheduled}
              // A refused alarm shows as off, and a press withdraws its request.
              onChange={() => onToggleAlarm(!period.alarmOn)}
            />
          </View>
        )}
      </View>
      {failure && (
        <StatusPill
          tone="caution"
          icon="alert-circle"
          label={formatRestFailure(failure)}
          style={styles.failure}
        />
      )}
      {alarm.warning && (
        <AlarmWarning
          warning={alarm.warning}
          onChange={alarm.isScheduled ? undefined : onToggleAlarm}
        />
      )}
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
  failure: { alignSelf: 'flex-start' },
});
