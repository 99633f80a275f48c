import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { StatusPill } from '../../../components/StatusPill.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/layout.js';
import { calculateMargin } from '../../../domain/ftl/calculateFdp.js';
import { findOverdueTime } from '../../../domain/ftl/delays.js';
import { isOnBlocksIndex } from '../../../domain/ftl/sectorTimes.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { SECOND_MS } from '../../../domain/time/units.js';
import { useClockValue } from '../../../hooks/useClockValue.js';
import { selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { getStatusPillProps } from '../dutyText.js';
import { MarginScale } from './MarginScale.js';
import { TimeLeft } from './TimeLeft.js';

const formatMargin = (marginMinutes) =>
  `${formatDuration(Math.abs(marginMinutes))} ${marginMinutes < 0 ? 'over the limit' : 'margin'}`;

function MarginPill({ margin: { marginMinutes, marginStatus }, status, notChecked, onEnterTimes }) {
  if (marginMinutes === null) {
    return (
      <Touchable onPress={onEnterTimes} style={styles.pillButton}>
        <StatusPill tone="primary" icon="add" label="Enter sector times" />
      </Touchable>
    );
  }

  const label = formatMargin(marginMinutes);
  // A margin must not look safe while another limit is exceeded.
  if (marginStatus !== status) return <StatusPill label={label} />;
  return <StatusPill {...getStatusPillProps({ status, notChecked })} label={label} />;
}

/** The margin and the time left. An overdue block time counts as happening now. */
export function MarginStatus({ evaluation, onEnterTimes }) {
  const { duty, fdp, notChecked } = evaluation;
  const { minTurnaroundMinutes } = useSelector(selectDutySettings);
  const getOverdueTime = (now) => findOverdueTime(duty.sectors, { now, minTurnaroundMinutes });
  const overdueTimeIndex = useClockValue((now) => getOverdueTime(now)?.timeIndex, SECOND_MS);
  const lastOnBlocksAt = useClockValue((now) => getOverdueTime(now)?.lastOnBlocksAt, SECOND_MS);
  const isOverdue = lastOnBlocksAt !== undefined;
  const margin = isOverdue ? calculateMargin(fdp.limitAt, lastOnBlocksAt) : fdp;
  const status = evaluation.status === 'red' ? 'red' : margin.marginStatus;

  return (
    <>
      <View style={styles.row}>
        <MarginPill
          margin={margin}
          status={status}
          notChecked={notChecked}
          onEnterTimes={onEnterTimes}
        />
        <TimeLeft evaluation={evaluation} />
      </View>
      <MarginScale status={status} marginMinutes={margin.marginMinutes} />
      {isOverdue && (
        <AppText variant="caption" color="textSecondary">
          {`If ${isOnBlocksIndex(overdueTimeIndex) ? 'on' : 'off'} blocks now. As entered: ${formatMargin(fdp.marginMinutes)}.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  pillButton: { maxWidth: '100%', paddingVertical: SPACING.md, marginVertical: -SPACING.md },
});
