import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { getPlannedCruise, listServices } from '../../domain/crewRest/restPattern.js';
import {
  listRestingRoles,
  listRolePeriods,
  listRotationTimes,
} from '../../domain/crewRest/rotations.js';
import { formatClockTime } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { LABEL_MAX_SCALE, RestLane } from './RestLane.js';

const COMPACT_LANE_HEIGHT = 18;
const TIME_LABEL_WIDTH = 50;

function listLanes(plan) {
  const services = listServices(plan);
  const crewLanes = listRestingRoles(plan.periods).map((role) => {
    const intervals = listRolePeriods(plan.periods, role);
    return { key: role, name: intervals[0].crewLabel, intervals };
  });
  const serviceLane = { key: 'service', name: 'Service', intervals: services, isService: true };
  return services.length > 0 ? [...crewLanes, serviceLane] : crewLanes;
}

/** `{ instant, left, alignItems }` for both ends, and for each rotation whose label has room. */
function listTimeLabels(periods, { startAt, endAt, getX }) {
  const labels = [{ instant: startAt, left: 0, alignItems: 'flex-start' }];
  const lastLabel = {
    instant: endAt,
    left: getX(endAt) - TIME_LABEL_WIDTH,
    alignItems: 'flex-end',
  };
  for (const instant of listRotationTimes(periods)) {
    const left = getX(instant) - TIME_LABEL_WIDTH / 2;
    const distance = Math.min(left - labels.at(-1).left, lastLabel.left - left);
    if (distance >= TIME_LABEL_WIDTH) labels.push({ instant, left, alignItems: 'center' });
  }
  return [...labels, lastLabel];
}

function NowCursor({ axis: { startAt, endAt, getX } }) {
  const { colors } = useTheme();
  const now = useCurrentTime(MINUTE_MS);
  if (now < startAt || now >= endAt) return null;
  return <View style={[styles.cursor, { left: getX(now), backgroundColor: colors.text }]} />;
}

/**
 * One named lane per crew member or group, which share `lanesHeight` or are compact without it.
 * The period list gives the same facts to a screen reader.
 */
export function RestTimeline({ plan, lanesHeight }) {
  const [width, setWidth] = useState(0);
  const lanes = listLanes(plan);
  const laneHeight = lanesHeight ? lanesHeight / lanes.length - SPACING.xs : COMPACT_LANE_HEIGHT;
  const { startAt, endAt } = getPlannedCruise(plan);
  const axis = {
    startAt,
    endAt,
    getX: (instant) => (width * (instant - startAt)) / (endAt - startAt),
  };

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.names}>
        {lanes.map(({ key, name }) => (
          <View key={key} style={[styles.name, { height: laneHeight }]}>
            <AppText
              variant={lanesHeight ? 'body' : 'small'}
              color={lanesHeight ? 'text' : 'textSecondary'}
              numberOfLines={lanesHeight ? 2 : 1}
              maxFontSizeMultiplier={LABEL_MAX_SCALE}
            >
              {name}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.lanes}>
          {lanes.map((lane) => (
            <RestLane
              key={lane.key}
              lane={lane}
              height={laneHeight}
              getX={axis.getX}
              isCompact={!lanesHeight}
              cursor={<NowCursor axis={axis} />}
            />
          ))}
        </View>
        <View style={styles.timeLabels}>
          {listTimeLabels(plan.periods, axis).map(({ instant, ...position }) => (
            <View key={instant} style={[styles.timeLabel, position]}>
              <AppText
                variant="small"
                color="textSecondary"
                maxFontSizeMultiplier={LABEL_MAX_SCALE}
              >
                {formatClockTime(instant)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.xs },
  names: { maxWidth: '30%', gap: SPACING.xs },
  name: { justifyContent: 'center' },
  plot: { flex: 1, gap: SPACING.sm },
  lanes: { gap: SPACING.xs },
  cursor: { position: 'absolute', top: -4, bottom: -4, width: 2, marginLeft: -1, borderRadius: 1 },
  timeLabels: { height: 16 },
  timeLabel: { position: 'absolute', width: TIME_LABEL_WIDTH },
});
