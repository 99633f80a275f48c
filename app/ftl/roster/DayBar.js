import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { getDutyStartAt } from '../../../domain/ftl/dutyTimes.js';
import { hasSectors, hasSectorTimes } from '../../../domain/ftl/sectors.js';
import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import { getZonedInstant } from '../../../domain/time/timeZones.js';
import { MINUTES_PER_DAY } from '../../../domain/time/units.js';
import { useIsTablet } from '../../../hooks/useIsTablet.js';

const MIN_LABEL_WIDTH = 20;

/** The 24 hours of `date` in `zone`, with the window of circadian low and the duties of `results`. */
export function DayBar({ date, zone, results }) {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const [width, setWidth] = useState(0);
  const getInstant = (minuteOfDay) => getZonedInstant(date, minuteOfDay, zone);
  const [dayStartAt, dayEndAt] = [0, MINUTES_PER_DAY].map(getInstant);
  const getFraction = (instant) =>
    Math.min(1, Math.max(0, (instant - dayStartAt) / (dayEndAt - dayStartAt)));

  function renderSpan({ startAt, endAt, color, isThin, label }, index) {
    const fraction = getFraction(endAt) - getFraction(startAt);
    if (fraction <= 0) return null;
    const spanStyle = {
      left: `${100 * getFraction(startAt)}%`,
      width: `${100 * fraction}%`,
      backgroundColor: colors[color],
    };
    return (
      <View key={index} style={[styles.span, isThin && styles.thin, spanStyle]}>
        {label && fraction * width >= MIN_LABEL_WIDTH && (
          <AppText
            weight="medium"
            color={color === 'primary' ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </View>
    );
  }

  const spans = [
    {
      startAt: getInstant(tables.wocl.startMinute),
      endAt: getInstant(tables.wocl.endMinuteExclusive),
      color: 'surfaceRaised',
    },
    ...results.flatMap(({ duty, startAt, endAt }) => [
      { startAt: getDutyStartAt(duty), endAt: startAt, color: 'dotLeader' },
      { startAt, endAt, color: 'dotLeader', isThin: hasSectors(duty) },
      ...duty.sectors.filter(hasSectorTimes).map((sector) => ({
        startAt: sector.offBlocksAt,
        endAt: sector.onBlocksAt,
        color: sector.isPositioning ? 'dotLeader' : 'primary',
        label: sector.to,
      })),
    ]),
  ];

  return (
    <View
      aria-hidden
      onLayout={isTablet ? (event) => setWidth(event.nativeEvent.layout.width) : undefined}
      style={[styles.track, isTablet && styles.tabletTrack, { backgroundColor: colors.background }]}
    >
      {spans.map(renderSpan)}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 4 },
  tabletTrack: { height: 30 },
  span: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thin: { top: '40%', bottom: '40%' },
  label: { fontSize: 10, lineHeight: 14 },
});
