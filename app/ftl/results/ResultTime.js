import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { SPACING } from '../../../constants/layout.js';

/** The large time of a result card, with its day, its zone and the time in the other zone. */
export function ResultTime({ instant, clock, isWarning }) {
  return (
    <View style={styles.row}>
      <AppText variant="result" color={isWarning ? 'warning' : 'text'}>
        {clock.formatClock(instant)}
      </AppText>
      <View>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${clock.formatWeekday(instant)}, ${clock.label}`}</AppText>
        <AppText variant="caption" color="textSecondary">
          {clock.formatOtherZoneTime(instant)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
});
