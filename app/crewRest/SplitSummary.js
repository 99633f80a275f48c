import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { getDurationMinutes } from '../../domain/crewRest/rotations.js';
import { getMinCruiseMinutes, hasMinimumRest } from '../../domain/crewRest/splitCruise.js';
import { formatDuration } from '../../domain/time/formatTime.js';
import { CREW_LABELS, formatRestFailure } from './restTexts.js';

/** "1:45 + 2 × 2:00" */
function formatDurations(periods) {
  const durations = periods.map((period) => formatDuration(getDurationMinutes(period)));
  return [...new Set(durations)]
    .map((duration) => {
      const periodCount = durations.filter((other) => other === duration).length;
      return periodCount > 1 ? `${periodCount}\u00a0×\u00a0${duration}` : duration;
    })
    .join(' + ');
}

function describeSplit({ crewId, pattern, cruise, periods }) {
  if (!cruise) return { text: `${CREW_LABELS[crewId]}: enter start and end` };
  if (!periods) return { text: formatRestFailure({ code: 'cruiseTooShort' }), color: 'caution' };
  if (hasMinimumRest(periods)) {
    return { text: `${CREW_LABELS[crewId]}: ${formatDurations(periods)}` };
  }
  const minText = formatDuration(getMinCruiseMinutes(crewId, pattern));
  return { text: `Too short to extend the FDP: ${minText} needed`, color: 'caution' };
}

/** The outcome of a split in one line. `cruise` and `periods` are null while there is none. */
export function SplitSummary(split) {
  const { text, color = 'textSecondary' } = describeSplit(split);
  return (
    <AppText variant="caption" color={color} style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
