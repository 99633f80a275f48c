import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { Divider } from '../../../components/Divider.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/layout.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { NotCheckedRow } from '../findings/NotCheckedRow.js';
import { useDutyClocks } from '../useDutyClocks.js';
import { CalculationSheet } from './CalculationSheet.js';
import { LimitOptions } from './LimitOptions.js';
import { MarginStatus } from './MarginStatus.js';
import { ResultTime } from './ResultTime.js';
import { UnplannedRestBanner } from './UnplannedRestBanner.js';

export function ResultCard({ evaluation, onEnterTimes }) {
  const { fdp, status, notChecked } = evaluation;
  const clock = useDutyClocks(evaluation).limit;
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
        <ResultTime instant={fdp.limitAt} clock={clock} isWarning={status === 'red'} />
      </Touchable>
      <View style={styles.status}>
        <MarginStatus evaluation={evaluation} onEnterTimes={onEnterTimes} />
        <UnplannedRestBanner evaluation={evaluation} />
      </View>
      <Divider />
      <LimitOptions evaluation={evaluation} />
      <NotCheckedRow notChecked={notChecked} evaluation={evaluation} />
      {calculationSheet.isOpen && (
        <CalculationSheet evaluation={evaluation} onClose={calculationSheet.close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: 0 },
  status: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  maximum: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
