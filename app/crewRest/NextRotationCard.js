import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { LargeFigure } from '../../components/LargeFigure.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SPACING } from '../../constants/layout.js';
import {
  findNextRotation,
  getRestWindow,
  listRotationTimes,
} from '../../domain/crewRest/rotations.js';
import { formatClockTime, formatWeekday } from '../../domain/time/formatTime.js';
import { MINUTE_MS, MINUTES_PER_DAY } from '../../domain/time/units.js';
import { useLastPassedInstant } from '../../hooks/useClockValue.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { formatDay } from '../ftl/dutyText.js';
import { describeRotation } from './restTexts.js';

function formatCountdown(rotationAt, now) {
  const minutes = Math.max(0, Math.ceil((rotationAt - now) / MINUTE_MS));
  if (minutes >= MINUTES_PER_DAY) return `on ${formatDay(rotationAt)}`;
  // "in 1:42" beside a clock time would read as another clock time.
  const hoursText = minutes >= 60 ? `${Math.floor(minutes / 60)} h ` : '';
  return `in ${hoursText}${minutes % 60} min`;
}

function CountdownPill({ rotationAt }) {
  const now = useCurrentTime(MINUTE_MS);
  return <StatusPill tone="primary" icon="time" label={formatCountdown(rotationAt, now)} />;
}

/** `aside` stands beside the rotation, and `children` below it. */
export function NextRotationCard({ periods, aside, children }) {
  const now = useLastPassedInstant(listRotationTimes(periods));
  const rotation = findNextRotation(periods, now);
  const shownAt = rotation?.rotationAt ?? getRestWindow(periods).endAt;
  const sentences = rotation ? describeRotation(rotation) : ['All rest periods are over.'];

  return (
    <Card style={aside && styles.wideCard}>
      <View style={aside && styles.rotation}>
        <View style={styles.header}>
          <AppText variant="label">{rotation ? 'Next rotation' : 'Rest ended'}</AppText>
          {rotation ? (
            <CountdownPill rotationAt={rotation.rotationAt} />
          ) : (
            <StatusPill tone="success" icon="checkmark-circle" label="Complete" />
          )}
        </View>
        <View style={styles.time}>
          <LargeFigure>{formatClockTime(shownAt)}</LargeFigure>
          <AppText variant="caption" color="textSecondary">
            {`${formatWeekday(shownAt)}, UTC`}
          </AppText>
        </View>
        <View style={styles.sentences}>
          {sentences.map((sentence) => (
            <AppText key={sentence} style={styles.sentence}>
              {sentence}
            </AppText>
          ))}
        </View>
      </View>
      {aside && <View style={styles.aside}>{aside}</View>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', gap: SPACING.xl },
  rotation: { flex: 8 },
  aside: { flex: 5, justifyContent: 'space-between', gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  sentences: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  sentence: { maxWidth: '100%' },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
