import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { SPACING } from '../../../constants/layout.js';
import { addDays } from '../../../domain/ftl/calendarDates.js';
import { formatCalendarDate } from '../dutyText.js';

/** Steps a calendar date by days or weeks, up to `maxDate`. */
export function DateStepper({ date, maxDate, onChange }) {
  function renderStepButton(icon, label, dayCount) {
    const nextDate = addDays(date, dayCount);
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={dayCount > 0 && nextDate > maxDate}
        onPress={() => onChange(nextDate)}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepButton('play-back-outline', 'Previous week', -7)}
      {renderStepButton('chevron-back', 'Previous day', -1)}
      <AppText aria-live="polite" weight="medium" style={styles.date}>
        {formatCalendarDate(date)}
      </AppText>
      {renderStepButton('chevron-forward', 'Next day', 1)}
      {renderStepButton('play-forward-outline', 'Next week', 7)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  date: { flex: 1, textAlign: 'center' },
});
