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
import { formatClockTime } from '../../domain/time/formatTime.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { RestTimeline } from './RestTimeline.js';
import { useLastPassedInstant } from './useLastPassedInstant.js';

function CountdownPill({ at }) {
  const minutes = Math.ceil((at - useCurrentTime(MINUTE_MS)) / MINUTE_MS);
  // "in 1:42" beside a clock time would read as another clock time.
  const hoursText = minutes >= 60 ? `${Math.floor(minutes / 60)} h ` : '';
  return <StatusPill tone="primary" label={`in ${hoursText}${Math.max(0, minutes) % 60} min`} />;
}

export function NextRotationCard({ periods }) {
  const now = useLastPassedInstant(listRotationTimes(periods));
  const rotation = findNextRotation(periods, now);

  return (
    <Card>
      <View>
        <AppText variant="label">{rotation ? 'Next rotation' : 'Rest ended'}</AppText>
        <View style={styles.resultRow}>
          <View style={styles.time}>
            <AppText variant="result">
              {formatClockTime(rotation?.at ?? getRestWindow(periods).endAt)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              UTC
            </AppText>
          </View>
          {rotation ? (
            <CountdownPill at={rotation.at} />
          ) : (
            <StatusPill tone="success" icon="checkmark-circle" label="Complete" />
          )}
        </View>
        <AppText>{rotation?.description ?? 'All rest periods are over'}</AppText>
      </View>
      <RestTimeline periods={periods} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  resultRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});
