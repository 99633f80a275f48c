import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { ProgressBar } from '../../../components/ProgressBar.js';
import { SPACING } from '../../../constants/layout.js';
import { CUMULATIVE_LIMIT_MINUTES } from '../../../domain/ftl/cumulativeLimits.js';
import { formatDate, formatDuration } from '../../../domain/time/formatTime.js';
import { selectFirstHistoryDate } from '../../../store/ftl/dutySelectors.js';
import { CUMULATIVE_LIMIT_TEXTS } from '../dutyText.js';

function CumulativeBar({ limit, totalMinutes, isExceeded }) {
  const { quantity, period } = CUMULATIVE_LIMIT_TEXTS[limit];
  const limitMinutes = CUMULATIVE_LIMIT_MINUTES[limit];
  const label = `${quantity} in ${period}`;
  const color = isExceeded ? 'warning' : 'text';

  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <AppText variant="caption" color={color} style={styles.label}>
          {isExceeded ? `${label}: exceeded` : label}
        </AppText>
        <AppText
          variant="caption"
          weight="medium"
          color={color}
        >{`${formatDuration(totalMinutes)} / ${limitMinutes / 60} h`}</AppText>
      </View>
      <ProgressBar
        label={label}
        fraction={totalMinutes / limitMinutes}
        color={isExceeded ? 'warningGauge' : 'primary'}
      />
    </View>
  );
}

/** `cumulative` is a result of calculateCumulativeTotals. */
export function CumulativeBars({ cumulative, includesDuty }) {
  const firstDate = useSelector(selectFirstHistoryDate);
  const dutyText = includesDuty ? 'Includes the times entered for the current duty. ' : '';
  const historyText = firstDate
    ? `History is recorded from ${formatDate(Date.parse(firstDate))}; earlier duties are not counted.`
    : 'No earlier duties are recorded.';

  return (
    <View style={styles.bars}>
      {Object.entries(cumulative.totalMinutes).map(([limit, totalMinutes]) => (
        <CumulativeBar
          key={limit}
          limit={limit}
          totalMinutes={totalMinutes}
          isExceeded={cumulative.exceededLimits.includes(limit)}
        />
      ))}
      <AppText variant="small" color="textSecondary">
        {dutyText + historyText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.md, padding: SPACING.lg },
  bar: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { maxWidth: '100%' },
});
