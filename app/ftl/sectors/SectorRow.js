import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Touchable } from '../../../components/Touchable.js';
import { ROW_MIN_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout.js';
import { getBlockMinutes, hasSectorTimes } from '../../../domain/ftl/sectors.js';
import { getOffBlocksIndex, getOnBlocksIndex } from '../../../domain/ftl/sectorTimes.js';
import { getStartOfDay } from '../../../domain/time/clockTime.js';
import { formatClockTime, formatDuration } from '../../../domain/time/formatTime.js';
import { DAY_MS } from '../../../domain/time/units.js';
import { formatDay } from '../dutyText.js';
import { useEntryZone } from '../useEntryZone.js';

function BlockTime({ duty, name, instant, onPress }) {
  const { offsetMinutes, formatTime } = useEntryZone(duty);
  if (instant === null) {
    return (
      <Touchable aria-label={`${name}, not entered`} onPress={onPress} style={styles.time}>
        <AppText variant="subheading" color="primary">
          ––:––
        </AppText>
      </Touchable>
    );
  }

  const dayCount = Math.floor((instant - getStartOfDay(duty.reportAt, offsetMinutes)) / DAY_MS);
  return (
    <Touchable
      aria-label={`${name}, ${formatDay(instant, offsetMinutes)} ${formatTime(instant)}`}
      onPress={onPress}
      style={styles.time}
    >
      <AppText variant="subheading">{formatClockTime(instant, offsetMinutes)}</AppText>
      {dayCount > 0 && <AppText variant="small" color="textSecondary">{`+${dayCount}`}</AppText>}
    </Touchable>
  );
}

export function SectorRow({ duty, index, onEditTime, onOpenMenu }) {
  const sector = duty.sectors[index];
  const name = `Sector ${index + 1}`;

  return (
    <View style={styles.row}>
      <AppText color="textSecondary" style={styles.number}>
        {index + 1}
      </AppText>
      <View style={styles.content}>
        <View style={styles.times}>
          <BlockTime
            duty={duty}
            name={`${name} off-blocks`}
            instant={sector.offBlocksAt}
            onPress={() => onEditTime(getOffBlocksIndex(index))}
          />
          <Icon name={sector.isPositioning ? 'briefcase-outline' : 'airplane'} size={18} />
          <BlockTime
            duty={duty}
            name={`${name} on-blocks`}
            instant={sector.onBlocksAt}
            onPress={() => onEditTime(getOnBlocksIndex(index))}
          />
          {hasSectorTimes(sector) && (
            <AppText variant="caption" color="textSecondary" style={styles.duration}>
              {formatDuration(getBlockMinutes(sector))}
            </AppText>
          )}
        </View>
        {(sector.isPositioning || sector.carriesCrewRest) && (
          <AppText variant="small" color="textSecondary" style={styles.note}>
            {sector.isPositioning ? 'Positioning' : 'Carries the crew rest'}
          </AppText>
        )}
      </View>
      <IconButton icon="ellipsis-horizontal" label={`${name} menu`} onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
  },
  number: { minWidth: 20, marginRight: SPACING.xs },
  content: { flex: 1 },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  time: {
    minWidth: 68,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  duration: { marginLeft: 'auto' },
  note: { marginTop: -SPACING.sm, marginBottom: SPACING.sm, pointerEvents: 'none' },
});
