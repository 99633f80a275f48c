import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { evaluateInputs } from '../../../domain/holdover/evaluateInputs.js';
import {
  FREEZING_CONDITIONS,
  SNOW_CONDITIONS,
} from '../../../domain/holdover/weatherConditions.js';
import { formatLookupResult } from '../holdoverTexts.js';

function WeatherTimeRow({ condition, inputs }) {
  const { colors } = useTheme();
  const result = evaluateInputs({ ...inputs, weatherCondition: condition.id });
  const isSelected = condition.id === inputs.weatherCondition;

  return (
    <View
      accessible
      style={[
        styles.row,
        { borderColor: colors.border },
        isSelected && { backgroundColor: colors.primarySurface },
      ]}
    >
      <AppText variant="caption" weight={isSelected ? 'medium' : 'regular'} style={styles.title}>
        {condition.title}
      </AppText>
      <AppText variant="caption" weight="medium" color={result.reason ? 'textSecondary' : 'text'}>
        {formatLookupResult(result) ?? '–'}
      </AppText>
    </View>
  );
}

/** The time of each weather condition. It is read-only, since a selection can shorten a timer. */
export function WeatherTimesCard({ inputs }) {
  return (
    <Card isPadded={false}>
      <AppText variant="label" style={styles.label}>
        Times for this fluid and temperature
      </AppText>
      {[...SNOW_CONDITIONS, ...FREEZING_CONDITIONS].map((condition) => (
        <WeatherTimeRow key={condition.id} condition={condition} inputs={inputs} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
});
