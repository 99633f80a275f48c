import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { loadGuidelines } from '../../../domain/holdover/guidelines.js';
import { listSnowIntensities } from '../../../domain/holdover/snowIntensity.js';
import { findWeatherCondition } from '../../../domain/holdover/weatherConditions.js';
import { formatMetreBand, formatMileBand } from '../conditionTexts.js';
import { WeatherOptionRow } from './WeatherOptionRow.js';

const PERIOD_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
];

/** Night never gives a lighter intensity than day. */
export const DEFAULT_PERIOD = 'night';

export const PeriodControl = (controlProps) => (
  <SegmentedControl label="Day or night" options={PERIOD_OPTIONS} {...controlProps} />
);

/** The snowfall intensity table. A row selects its intensity as the weather condition. */
export function VisibilityOptions({ conditions, onSelect, onChangePeriod }) {
  const { inputs, snowVisibility } = conditions;
  const { colors } = useTheme();
  const [previewPeriod, setPreviewPeriod] = useState(DEFAULT_PERIOD);
  const period = snowVisibility?.period ?? previewPeriod;
  const rows = listSnowIntensities(loadGuidelines(inputs.authority), { period, oatC: inputs.oatC });

  function renderRow(row) {
    const { maxVisibilityM, weatherCondition } = row;
    const { title, hasNoTime } = findWeatherCondition(weatherCondition);
    return (
      <WeatherOptionRow
        key={String(maxVisibilityM)}
        title={formatMetreBand(row)}
        subtitle={formatMileBand(row)}
        resultText={title}
        hasTime={!hasNoTime}
        isSelected={snowVisibility?.maxVisibilityM === maxVisibilityM}
        onPress={() => onSelect({ snowVisibility: { period, maxVisibilityM } })}
      />
    );
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <PeriodControl value={period} onChange={snowVisibility ? onChangePeriod : setPreviewPeriod} />
      <AppText variant="caption" color="textSecondary">
        Use the prevailing visibility, never RVR. For snow with freezing fog, rain or drizzle, read
        the intensity here and, unless it is heavy, select the mix below.
      </AppText>
      <RowGroup>{rows.map(renderRow)}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.md },
});
