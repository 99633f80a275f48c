import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';
import { applyKeypadKey } from '../domain/text/applyKeypadKey.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const SPECIAL_KEYS = {
  clear: { label: 'Clear', face: <AppText weight="medium">Clear</AppText> },
  decimal: { label: 'Decimal point', face: <AppText variant="title">.</AppText> },
  sign: { label: 'Plus or minus', face: <AppText variant="heading">+/−</AppText> },
  backspace: { label: 'Backspace', face: <Icon name="backspace-outline" size={26} color="text" /> },
};

/** Edits the string `text`. `extraKey` is "clear", "decimal" or "sign". */
export function Keypad({ text, onChangeText, maxDigitCount, extraKey = 'clear' }) {
  const { colors } = useTheme();
  const keyRows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [extraKey, '0', 'backspace'],
  ];

  return (
    <View style={styles.keypad}>
      {keyRows.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={SPECIAL_KEYS[key]?.label ?? key}
              onPress={() => onChangeText(applyKeypadKey(text, key, maxDigitCount))}
              style={[styles.key, { backgroundColor: colors.surfaceRaised }]}
            >
              {SPECIAL_KEYS[key]?.face ?? <AppText variant="title">{key}</AppText>}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
