import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { ListRow } from '../../../components/ListRow.js';
import { useTheme } from '../../../context/ThemeProvider.js';

// The largest scale at which the result column of a 360 dp screen holds its longest word.
const RESULT_MAX_FONT_SCALE = 1.5;

/** A choice with its optional `resultText` in a right-hand column. Takes the props of ListRow. */
export function WeatherOptionRow({ resultText, hasTime, isSelected = false, ...rowProps }) {
  const { colors } = useTheme();
  const result = resultText && (
    <AppText
      weight="medium"
      color={hasTime ? 'primary' : 'warning'}
      maxFontSizeMultiplier={RESULT_MAX_FONT_SCALE}
      style={styles.result}
    >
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
