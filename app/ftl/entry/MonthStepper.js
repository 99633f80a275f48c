import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { addMonths } from '../../../domain/ftl/calendarDates.js';
import { formatMonth } from '../dutyText.js';

/** Steps between months. `children` replace the month's name. */
export function MonthStepper({ month, onChange, children }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <View style={styles.centre}>
        {children || (
          <AppText aria-live="polite" weight="medium">
            {formatMonth(month)}
          </AppText>
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  centre: { flex: 1, alignItems: 'center' },
});
