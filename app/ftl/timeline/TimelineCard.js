import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { layOutTimeline } from '../../../domain/ftl/layOutTimeline.js';
import { findPreviousTime } from '../../../domain/ftl/sectorTimes.js';
import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import { listWindowOverlaps } from '../../../domain/time/intervals.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { TimelineChart } from './TimelineChart.js';
import { TIMELINE_HEIGHT } from './timelineGeometry.js';

const MIN_CHART_WIDTH = 120;

function listMarkers({ fdp, extension, splitDuty }) {
  const optionMarkers = [
    { label: 'Ext', instant: extension.limitAt },
    { label: 'Split', instant: splitDuty.limitAt },
    { label: 'CD', instant: fdp.discretionLimitAt },
  ];
  return [
    { label: 'Limit', instant: fdp.limitAt, color: 'warning', strokeWidth: 2 },
    ...optionMarkers.filter(({ instant }) => instant !== null && instant > fdp.limitAt),
  ];
}

/** The interval from the first rest period to the last within a range: one element or none. */
function listRestIntervals(periods, range) {
  const startAt = Math.max(range.startAt, Math.min(...periods.map((period) => period.startAt)));
  const endAt = Math.min(range.endAt, Math.max(...periods.map((period) => period.endAt)));
  return startAt < endAt ? [{ startAt, endAt }] : [];
}

function LegendItem({ color, label }) {
  const { colors } = useTheme();
  return (
    <View style={styles.legendItem}>
      {color && <View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function TimelineCard({ evaluation }) {
  const { duty, input, fdp } = evaluation;
  const clock = useDutyClocks(evaluation).limit;
  const { zone, fullLabel, formatTime } = clock;
  const [width, setWidth] = useState(0);

  const markers = listMarkers(evaluation);
  const range = {
    startAt: fdp.fdpStartAt,
    endAt: Math.max(findPreviousTime(duty), ...markers.map((marker) => marker.instant)),
  };
  const restIntervals = listRestIntervals(duty.restPlan.periods, range);
  const woclIntervals =
    input.referenceTimeZone === null
      ? []
      : listWindowOverlaps(range, tables.wocl, input.referenceTimeZone);

  const describeInterval = (name, { startAt, endAt }) =>
    `${name} from ${formatTime(startAt)} to ${formatTime(endAt)}`;
  const description = [
    describeInterval('Timeline: FDP', { startAt: fdp.fdpStartAt, endAt: fdp.limitAt }),
    ...woclIntervals.map((interval) => describeInterval('WOCL', interval)),
    ...restIntervals.map((interval) => describeInterval('Crew rest', interval)),
  ].join('. ');

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width >= MIN_CHART_WIDTH && (
          <TimelineChart
            width={width}
            layout={layOutTimeline({ ...range, zone, width, markers })}
            clock={clock}
            limitAt={fdp.limitAt}
            sectors={duty.sectors}
            woclIntervals={woclIntervals}
            restIntervals={restIntervals}
          />
        )}
      </View>
      <View style={styles.legend}>
        <LegendItem label={fullLabel} />
        {woclIntervals.length > 0 && <LegendItem color="border" label="WOCL" />}
        {restIntervals.length > 0 && <LegendItem color="successGauge" label="Crew rest" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.xs },
  chart: { height: TIMELINE_HEIGHT },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
