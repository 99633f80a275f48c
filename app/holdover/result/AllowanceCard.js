import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { Divider } from '../../../components/Divider.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { formatTableName } from '../../../domain/holdover/formatHoldover.js';
import { lookUpAllowance } from '../../../domain/holdover/lookUpAllowance.js';
import { CardHeading } from './CardHeading.js';
import { describeReason } from './describeReason.js';

// The cautions and notes of FAA Tables 54 to 56.
function listConditionsOfUse({ minRotationSpeedKt, forbidsOatDecrease }, { fluidType }) {
  return [
    'Counts from the start of the final application.',
    `Rotation speed of ${minRotationSpeedKt} kt or more.`,
    fluidType === 3 ? 'Undiluted fluid, applied unheated.' : 'Undiluted fluid only.',
    'An inspection cannot extend this time.',
    'If precipitation stops within this time and does not restart, takeoff is allowed up to 90 min after the application began.',
    forbidsOatDecrease && 'No takeoff if the temperature falls during those 90 min.',
  ].filter(Boolean);
}

export function AllowanceCard({ guidelines, inputs }) {
  const { colors } = useTheme();
  const allowance = lookUpAllowance(guidelines, inputs);

  if (allowance.reason) {
    return (
      <Card>
        <AppText variant="subheading">No allowance time</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeReason(allowance, inputs)}
        </AppText>
      </Card>
    );
  }

  return (
    <Card style={{ borderColor: colors.caution }}>
      <CardHeading label="Allowance time" status={{ tone: 'caution', label: 'Not holdover' }} />
      <View>
        <AppText variant="readout">{allowance.minutes} min</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatTableName(guidelines, allowance.tableNumber)}
        </AppText>
      </View>
      <Divider />
      {listConditionsOfUse(allowance, inputs).map((text) => (
        <View key={text} style={styles.listItem}>
          <AppText aria-hidden variant="caption" color="textSecondary">
            •
          </AppText>
          <AppText variant="caption" style={styles.listText}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listText: { flex: 1 },
});
