import { Fragment } from 'react';
import { Line, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeProvider.js';
import { hasSectorTimes } from '../../../domain/ftl/sectors.js';
import { NowCursor } from './NowCursor.js';
import { TIMELINE_HEIGHT, TIMELINE_Y as Y } from './timelineGeometry.js';
import { TimelineLabel } from './TimelineLabel.js';
import { TimelineMarker } from './TimelineMarker.js';

const DIGIT_WIDTH = 9;

/** `layout` is from layOutTimeline. `woclIntervals` and `restIntervals` are `[{ startAt, endAt }]`. */
export function TimelineChart({
  width,
  layout,
  clock,
  limitAt,
  sectors,
  woclIntervals,
  restIntervals,
}) {
  const { colors } = useTheme();
  const { getX } = layout;
  const getRectProps = ({ startAt, endAt }, top, bottom) => ({
    x: getX(startAt),
    y: top,
    width: Math.max(1, getX(endAt) - getX(startAt)),
    height: bottom - top,
    rx: 3,
  });

  function renderSector(sector, index) {
    if (!hasSectorTimes(sector)) return null;
    const label = String(index + 1);
    const rect = getRectProps(
      { startAt: sector.offBlocksAt, endAt: sector.onBlocksAt },
      Y.sectorTop,
      Y.sectorBottom,
    );
    return (
      <Fragment key={sector.id}>
        <Rect
          {...rect}
          fill={sector.isPositioning ? colors.surface : colors.primary}
          stroke={colors.primary}
        />
        {rect.width >= label.length * DIGIT_WIDTH && (
          <TimelineLabel
            x={rect.x + rect.width / 2}
            y={Y.sectorLabel}
            weight="medium"
            color={sector.isPositioning ? 'primary' : 'onPrimary'}
          >
            {label}
          </TimelineLabel>
        )}
      </Fragment>
    );
  }

  return (
    <Svg width={width} height={TIMELINE_HEIGHT}>
      {woclIntervals.map((interval) => (
        <Rect
          key={interval.startAt}
          {...getRectProps(interval, Y.plotTop, Y.plotBottom)}
          fill={colors.border}
        />
      ))}
      <Line
        x1={getX(layout.startAt)}
        x2={getX(limitAt)}
        y1={Y.sectorCentre}
        y2={Y.sectorCentre}
        stroke={colors.dotLeader}
        strokeWidth={4}
      />
      {sectors.map(renderSector)}
      {restIntervals.map((interval) => (
        <Rect
          key={interval.startAt}
          {...getRectProps(interval, Y.restTop, Y.restBottom)}
          fill={colors.successGauge}
        />
      ))}
      {layout.tickInstants.map((instant) => (
        <TimelineLabel key={instant} x={getX(instant)} y={Y.tickLabel}>
          {clock.formatClock(instant)}
        </TimelineLabel>
      ))}
      {layout.markers.map((marker) => (
        <TimelineMarker key={marker.label} {...marker} />
      ))}
      <NowCursor layout={layout} />
    </Svg>
  );
}
