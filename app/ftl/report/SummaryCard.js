import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { ROW_MIN_HEIGHT, SPACING } from '../../../constants/layout.js';
import { getActualReportAt } from '../../../domain/ftl/delayedReporting.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { getZonedDate } from '../../../domain/time/timeZones.js';
import { formatFacility } from '../../crewRest/restTexts.js';
import {
  DUTY_TYPE_LABELS,
  formatAcclimatisation,
  formatCrew,
  formatRelativeDay,
} from '../dutyText.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { useToday } from '../useToday.js';

export function SummaryCard({ evaluation, onPress }) {
  const { duty, startAt, acclimatisation, input } = evaluation;
  const { zone, formatClock, formatTime } = useDutyClocks(evaluation).report;
  const dayText = formatRelativeDay(getZonedDate(duty.reportAt ?? startAt, zone), useToday(zone));
  const isFlight = duty.type === 'flight';
  const summaryText = joinTexts([
    duty.reportAt === null
      ? `${dayText}, no report time`
      : `${dayText} ${formatTime(duty.reportAt)}`,
    duty.delay && `Delayed to ${formatClock(getActualReportAt(duty))}`,
    isFlight ? formatCrew(duty) : DUTY_TYPE_LABELS[duty.type],
    isFlight && formatFacility(duty),
    isFlight && formatAcclimatisation(acclimatisation),
    (duty.standby ?? input?.standby) && 'After standby',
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
