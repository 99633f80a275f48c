import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { LargeFigure } from '../../../components/LargeFigure.js';
import { SPACING } from '../../../constants/layout.js';
import { useIsPortraitTablet } from '../../../hooks/useIsTablet.js';

/** The large time of a result card, with its day, its zone and the time in the other zone. */
export function ResultTime({ instant, clock, isWarning }) {
  const variant = useIsPortraitTablet() ? 'body' : 'caption';
  return (
    <View style={styles.row}>
      <LargeFigure color={isWarning ? 'warning' : 'text'}>{clock.formatClock(instant)}</LargeFigure>
      <View>
        <AppText
          variant={variant}
          color="textSecondary"
        >{`${clock.formatWeekday(instant)}, ${clock.label}`}</AppText>
        <AppText variant={variant} color="textSecondary">
          {clock.formatOtherZoneTime(instant)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
});
