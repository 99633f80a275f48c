import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SPACING } from '../../constants/layout.js';
import {
  findNextRotation,
  getRestWindow,
  listRotationTimes,
} from '../../domain/crewRest/rotations.js';
import { formatClockTime, formatWeekday } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useLastPassedInstant } from '../../hooks/useLastPassedInstant.js';
import { RestTimeline } from './RestTimeline.js';

function CountdownPill({ at }) {
  const minutes = Math.ceil((at - useCurrentTime(MINUTE_MS)) / MINUTE_MS);
  // "in 1:42" beside a clock time would read as another clock time.
  const hoursText = minutes >= 60 ? `${Math.floor(minutes / 60)} h ` : '';
  return <StatusPill tone="primary" label={`in ${hoursText}${Math.max(0, minutes) % 60} min`} />;
}

export function NextRotationCard({ periods }) {
  const now = useLastPassedInstant(listRotationTimes(periods));
  const rotation = findNextRotation(periods, now);
  const shownAt = rotation?.at ?? getRestWindow(periods).endAt;

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <AppText variant="label">{rotation ? 'Next rotation' : 'Rest ended'}</AppText>
          {rotation ? (
            <CountdownPill at={rotation.at} />
          ) : (
            <StatusPill tone="success" icon="checkmark-circle" label="Complete" />
          )}
        </View>
        <View style={styles.time}>
          <AppText variant="result">{formatClockTime(shownAt)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {`${formatWeekday(shownAt)}, UTC`}
          </AppText>
        </View>
        <AppText>{rotation?.description ?? 'All rest periods are over'}</AppText>
      </View>
      <RestTimeline periods={periods} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
