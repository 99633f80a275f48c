import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { ROW_MIN_HEIGHT, SPACING } from '../../../constants/layout.js';
import { resolveAcclimatisation } from '../../../domain/ftl/acclimatisation.js';
import { getActualReportAt } from '../../../domain/ftl/delayedReporting.js';
import { formatClockTime } from '../../../domain/time/formatTime.js';
import { selectHomeBaseOffsetMinutes } from '../../../store/ftl/dutySlice.js';
import { formatAcclimatisation, formatCrew, formatRelativeDay, joinTexts } from '../dutyText.js';
import { useEntryZone } from '../useEntryZone.js';
import { useToday } from '../useToday.js';

export function SummaryCard({ duty, onPress }) {
  const homeBaseOffsetMinutes = useSelector(selectHomeBaseOffsetMinutes);
  const { offsetMinutes, formatTime } = useEntryZone(duty);
  const today = useToday(offsetMinutes);
  const summaryText = joinTexts([
    `${formatRelativeDay(duty.reportAt, today, offsetMinutes)} ${formatTime(duty.reportAt)}`,
    duty.delay && `Delayed to ${formatClockTime(getActualReportAt(duty), offsetMinutes)}`,
    formatCrew(duty),
    formatAcclimatisation(resolveAcclimatisation(duty, homeBaseOffsetMinutes)),
    duty.standby && 'After standby',
    duty.restReductionMinutes > 0 && 'After reduced rest',
  ]);

  return (
    <Card isPadded={false}>
      <Touchable accessibilityHint="Edits the report" onPress={onPress} style={styles.row}>
        <Icon name="create-outline" color="primary" />
        <AppText variant="caption" weight="medium" style={styles.text}>
          {summaryText}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  text: { flex: 1 },
});
