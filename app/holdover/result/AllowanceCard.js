import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';

// The cautions and notes of FAA Tables 54 to 56.
function listConditionsOfUse({ minRotationSpeedKt, forbidsOatDecrease }, { fluidType }) {
  return [
    `Rotation speed of ${minRotationSpeedKt} kt or more.`,
    fluidType === 3 ? 'Undiluted fluid, applied unheated.' : 'Undiluted fluid only.',
    'An inspection cannot extend this time.',
    'If precipitation stops within this time and does not restart, takeoff is allowed up to 90 min after the application began.',
    forbidsOatDecrease && 'No takeoff if the temperature falls during those 90 min.',
  ].filter(Boolean);
}

export function AllowanceCard({ allowance, inputs }) {
  const { colors } = useTheme();

  return (
    <Card style={{ borderColor: colors.caution }}>
      <AppText variant="label" color="caution">
        Conditions of this allowance
      </AppText>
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
