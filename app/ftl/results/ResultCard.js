import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { Divider } from '../../../components/Divider.js';
import { Icon } from '../../../components/Icon.js';
import { StatusPill } from '../../../components/StatusPill.js';
import { Touchable } from '../../../components/Touchable.js';
import { TONES } from '../../../constants/colors.js';
import { SPACING } from '../../../constants/layout.js';
import { formatClockTime, formatDuration, formatWeekday } from '../../../domain/time/formatTime.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { formatViolation } from '../dutyText.js';
import { useEntryZone } from '../useEntryZone.js';
import { CalculationSheet } from './CalculationSheet.js';
import { LimitOptions } from './LimitOptions.js';
import { MarginScale } from './MarginScale.js';
import { TimeLeft } from './TimeLeft.js';

const STATUS_TONES = { green: 'success', amber: 'caution', red: 'warning' };

function MarginPill({ evaluation, onEnterTimes }) {
  const { marginMinutes, marginStatus } = evaluation.fdp;
  if (marginMinutes === null) {
    return (
      <Touchable onPress={onEnterTimes} style={styles.pillButton}>
        <StatusPill tone="primary" icon="add" label="Enter sector times" />
      </Touchable>
    );
  }

  const label = `${formatDuration(Math.abs(marginMinutes))} ${marginMinutes < 0 ? 'over the limit' : 'margin'}`;
  // A margin must not look safe while another limit is exceeded.
  if (marginStatus !== evaluation.status) return <StatusPill label={label} />;
  const tone = STATUS_TONES[marginStatus];
  return <StatusPill tone={tone} icon={TONES[tone].icon} label={label} />;
}

export function ResultCard({ duty, evaluation, onEnterTimes }) {
  const { fdp, status, violations } = evaluation;
  const zone = useEntryZone(duty);
  const calculationSheet = useSheet();

  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityHint="Shows the calculation"
        onPress={calculationSheet.open}
        style={styles.result}
      >
        <View style={styles.spacedRow}>
          <AppText variant="label">Latest on-blocks</AppText>
          <View style={styles.maximum}>
            <AppText
              variant="caption"
              color="textSecondary"
            >{`Max FDP ${formatDuration(fdp.maxFdpMinutes)}`}</AppText>
            <Icon name="information-circle-outline" size={18} color="primary" />
          </View>
        </View>
        <View style={styles.row}>
          <AppText variant="result" color={status === 'red' ? 'warning' : 'text'}>
            {formatClockTime(fdp.limitAt, zone.offsetMinutes)}
          </AppText>
          <View>
            <AppText
              variant="caption"
              color="textSecondary"
            >{`${formatWeekday(fdp.limitAt, zone.offsetMinutes)}, ${zone.label}`}</AppText>
            <AppText variant="caption" color="textSecondary">
              {zone.formatOtherZoneTime(fdp.limitAt)}
            </AppText>
          </View>
        </View>
      </Touchable>
      <View style={styles.status}>
        {violations.map((violation) => (
          <StatusPill
            key={violation}
            tone="warning"
            icon="warning"
            label={formatViolation(violation)}
            style={styles.violation}
          />
        ))}
        <View style={styles.spacedRow}>
          <MarginPill evaluation={evaluation} onEnterTimes={onEnterTimes} />
          <TimeLeft evaluation={evaluation} />
        </View>
        <MarginScale status={status} marginMinutes={fdp.marginMinutes} />
      </View>
      <Divider />
      <LimitOptions duty={duty} evaluation={evaluation} />
      {calculationSheet.isOpen && (
        <CalculationSheet duty={duty} evaluation={evaluation} onClose={calculationSheet.close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: 0 },
  status: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  pillButton: { maxWidth: '100%', paddingVertical: SPACING.md, marginVertical: -SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginVertical: -SPACING.xs,
  },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  maximum: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  violation: { alignSelf: 'flex-start' },
});
