import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { RowGroup } from '../../../components/RowGroup.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../context/ThemeProvider.js';
import { listSnowIntensities } from '../../../domain/holdover/snowIntensity.js';
import { findWeatherCondition } from '../../../domain/holdover/weatherConditions.js';
import { selectSnowVisibility } from '../../../store/holdover/holdoverSlice.js';
import { setSnowVisibility } from '../../../store/holdover/holdoverThunks.js';
import { WeatherOptionRow } from './WeatherOptionRow.js';

const PERIOD_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
];
const EIGHTH_FRACTIONS = ['', '1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];

/** "3/8" or "1 1/8" */
const formatMiles = (miles) =>
  [Math.floor(miles), EIGHTH_FRACTIONS[(miles % 1) * 8]].filter(Boolean).join(' ');

function formatBand(above, max, formatValue = String) {
  if (above === null) return `Up to ${formatValue(max)}`;
  if (max === null) return `Over ${formatValue(above)}`;
  return `Over ${formatValue(above)} to ${formatValue(max)}`;
}

/** The snowfall intensity table at `oatC`. A row selects its intensity as the weather condition. */
export function VisibilityOptions({ guidelines, oatC, onClose }) {
  const dispatch = useDispatch();
  const snowVisibility = useSelector(selectSnowVisibility);
  const { colors } = useTheme();
  // Night never gives a lighter intensity than day.
  const [period, setPeriod] = useState(snowVisibility?.period ?? 'night');

  function handleSelect({ maxVisibilityM }) {
    dispatch(setSnowVisibility({ period, maxVisibilityM }));
    onClose();
  }

  function renderRow(row) {
    const { title, hasNoTime } = findWeatherCondition(row.weatherCondition);
    const isSelected =
      snowVisibility?.period === period && snowVisibility.maxVisibilityM === row.maxVisibilityM;
    return (
      <WeatherOptionRow
        key={String(row.maxVisibilityM)}
        title={`${formatBand(row.aboveVisibilityM, row.maxVisibilityM)} m`}
        subtitle={`${formatBand(row.aboveVisibilitySm, row.maxVisibilitySm, formatMiles)} SM`}
        resultText={title}
        hasTime={!hasNoTime}
        isSelected={isSelected}
        onPress={() => handleSelect(row)}
      />
    );
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <SegmentedControl
        label="Day or night"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <AppText variant="caption" color="textSecondary">
        Use the prevailing visibility, never RVR. For snow with freezing fog, rain or drizzle, read
        the intensity here and, unless it is heavy, select the mix below.
      </AppText>
      <RowGroup>{listSnowIntensities(guidelines, { period, oatC }).map(renderRow)}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.md },
});
