import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { ProgressBar } from '../../../components/ProgressBar.js';
import { SPACING } from '../../../constants/layout.js';
import { CUMULATIVE_LIMIT_MINUTES } from '../../../domain/ftl/rules/cumulativeLimits.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { CUMULATIVE_LIMIT_TEXTS, RULE_TEXTS } from '../findings/findingTexts.js';

function TotalBar({ total: { rule, totalMinutes, leftMinutes, missing }, figureVariant, style }) {
  const { quantity, period } = CUMULATIVE_LIMIT_TEXTS[rule];
  const isExceeded = leftMinutes < 0;

  return (
    <View style={[styles.bar, style]}>
      <View style={styles.figure}>
        <AppText variant={figureVariant} color={isExceeded ? 'warning' : 'text'}>
          {formatDuration(Math.abs(leftMinutes))}
        </AppText>
        {missing && !isExceeded && (
          <AppText variant="small" color="textSecondary">
            at most
          </AppText>
        )}
      </View>
      <AppText
        variant="caption"
        color={isExceeded ? 'warning' : 'textSecondary'}
        style={styles.label}
      >
        {`${quantity} ${isExceeded ? 'over' : 'left'}, ${period}`}
      </AppText>
      <ProgressBar
        label={RULE_TEXTS[rule].name}
        fraction={totalMinutes / CUMULATIVE_LIMIT_MINUTES[rule]}
        color={isExceeded ? 'warningGauge' : 'primary'}
      />
    </View>
  );
}

/** The hours left under each limit. `totals` is from listCumulativeTotals. */
export function TotalBars({ totals, columnCount = 2, figureVariant = 'heading' }) {
  const widthStyle = { minWidth: `${Math.floor(80 / columnCount)}%`, flexBasis: 0 };
  return (
    <View style={styles.bars}>
      {totals.map((total) => (
        <TotalBar key={total.rule} total={total} figureVariant={figureVariant} style={widthStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  bar: { flexGrow: 1 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
  label: { flexGrow: 1, marginBottom: SPACING.xs },
});
