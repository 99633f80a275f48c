import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { ListRow } from '../../../components/ListRow.js';
import { useTheme } from '../../../context/ThemeProvider.js';

/** A choice with its optional `resultText` in a right-hand column. Takes the props of ListRow. */
export function WeatherOptionRow({ resultText, hasTime, isSelected = false, ...rowProps }) {
  const { colors } = useTheme();
  const result = resultText && (
    <AppText weight="medium" color={hasTime ? 'primary' : 'warning'} style={styles.result}>
      {resultText}
    </AppText>
  );

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? 'checkmark-circle' : undefined}
      trailing={result}
      style={isSelected && { backgroundColor: colors.primarySurface }}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  result: { maxWidth: '40%', textAlign: 'right' },
});
