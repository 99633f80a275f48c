import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { IconButton } from '../../../components/IconButton.js';
import { StatusPill } from '../../../components/StatusPill.js';
import { Touchable } from '../../../components/Touchable.js';
import { ROW_MIN_HEIGHT, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { getDayIndex } from '../../../domain/ftl/calendarDates.js';
import { getDelayMinutes, isSectorFlown } from '../../../domain/ftl/delays.js';
import { getBlockMinutes, hasSectorTimes, isSectorEmpty } from '../../../domain/ftl/sectors.js';
import { getOffBlocksIndex, getOnBlocksIndex } from '../../../domain/ftl/sectorTimes.js';
import { formatSignedNumber } from '../../../domain/text/formatNumber.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { STATUS_TONES } from '../dutyText.js';
import { useDutyClocks } from '../useDutyClocks.js';

function LatestOffBlocks({ fdp, remainingMs, clock, isCurrent }) {
  const color = isCurrent && fdp.marginStatus !== 'green' ? STATUS_TONES[fdp.marginStatus] : 'text';
  return (
    <View style={styles.latest}>
      <AppText weight="medium" color={color}>
        {clock.formatClock(fdp.limitAt - remainingMs)}
      </AppText>
      <AppText variant="small" color="textSecondary">
        latest off-blocks
      </AppText>
      <AppText
        variant="small"
        color="textSecondary"
      >{`discretion ${clock.formatClock(fdp.discretionLimitAt - remainingMs)}`}</AppText>
    </View>
  );
}

/** `remainingMs` is from listRemainingDurationsMs, or null. The current sector shows any `buttons`. */
export function SectorRow({
  evaluation,
  index,
  remainingMs,
  isCurrent,
  buttons,
  onEditTime,
  onOpenMenu,
}) {
  const { duty, startAt, fdp } = evaluation;
  const { colors } = useTheme();
  const { report, getSectorClock } = useDutyClocks(evaluation);
  const sector = duty.sectors[index];
  const { from, to, offBlocksAt, onBlocksAt } = sector;
  const [offBlocksIndex, onBlocksIndex] = [getOffBlocksIndex(index), getOnBlocksIndex(index)];
  const delayMinutes = getDelayMinutes(sector);

  function formatBlockTime(instant, timeIndex) {
    if (instant === null) return '––:––';
    const clock = getSectorClock(timeIndex);
    const dayCount =
      getDayIndex(instant, clock.zone) - getDayIndex(duty.reportAt ?? startAt, report.zone);
    return `${clock.formatClock(instant)}${dayCount === 0 ? '' : formatSignedNumber(dayCount)}`;
  }

  const timesText = isSectorEmpty(sector)
    ? 'Enter times'
    : `${formatBlockTime(offBlocksAt, offBlocksIndex)} – ${formatBlockTime(onBlocksAt, onBlocksIndex)}`;
  const timesColor = isSectorEmpty(sector) ? 'primary' : 'text';
  const noteText = joinTexts([
    sector.flightNumber,
    hasSectorTimes(sector) && `Block ${formatDuration(getBlockMinutes(sector))}`,
    sector.isPositioning && 'Positioning',
    sector.carriesCrewRest && 'Crew rest',
  ]);
  const hasRoute = Boolean(from ?? to);

  return (
    <View style={isCurrent && { backgroundColor: colors.primarySurface }}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={`Edits the times of sector ${index + 1}`}
          onPress={() =>
            onEditTime(offBlocksAt !== null && onBlocksAt === null ? onBlocksIndex : offBlocksIndex)
          }
          style={styles.sector}
        >
          <AppText color="textSecondary" style={styles.number}>
            {index + 1}
          </AppText>
          <View style={styles.content}>
            <View style={styles.texts}>
              {hasRoute && <AppText weight="medium">{`${from ?? '?'} – ${to ?? '?'}`}</AppText>}
              <View style={styles.times}>
                <AppText
                  variant={hasRoute ? 'caption' : 'body'}
                  weight={hasRoute ? 'regular' : 'medium'}
                  color={timesColor}
                >
                  {timesText}
                </AppText>
                {delayMinutes > 0 && (
                  <AppText
                    variant="caption"
                    color="caution"
                  >{`+${formatDuration(delayMinutes)}`}</AppText>
                )}
              </View>
              {noteText !== '' && (
                <AppText variant="small" color="textSecondary">
                  {noteText}
                </AppText>
              )}
            </View>
            {isSectorFlown(duty.sectors, index) && (
              <View>
                <StatusPill tone="success" icon="checkmark-circle" label="Flown" />
              </View>
            )}
            {remainingMs !== null && (
              <LatestOffBlocks
                fdp={fdp}
                remainingMs={remainingMs}
                clock={getSectorClock(offBlocksIndex)}
                isCurrent={isCurrent}
              />
            )}
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Sector ${index + 1} menu`}
          onPress={onOpenMenu}
        />
      </View>
      {isCurrent && buttons && <ButtonRow buttons={buttons} style={styles.buttons} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  sector: {
    flex: 1,
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  number: { minWidth: 22 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
  latest: { alignItems: 'flex-end', marginLeft: 'auto' },
  buttons: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
