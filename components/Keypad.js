import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.js';
import { TapGuardContext } from '../context/TapGuardContext.js';
import { useTheme } from '../context/ThemeProvider.js';
import { applyKeypadKey } from '../domain/text/keypadEntry.js';
import { useIsRecent } from '../hooks/useIsRecent.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const QUICK_KEY_INTERVAL_MS = 800;

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const SPECIAL_KEYS = {
  clear: {
    label: 'Clear',
    face: (
      <AppText weight="medium" maxFontSizeMultiplier={1.5}>
        Clear
      </AppText>
    ),
  },
  decimal: { label: 'Decimal point', face: <AppText variant="title">.</AppText> },
  sign: { label: 'Plus or minus', face: <AppText variant="heading">+/−</AppText> },
  backspace: { label: 'Backspace', face: <Icon name="backspace-outline" size={26} color="text" /> },
};

/**
 * Edits an `entry` of domain/text/keypadEntry.js. The optional `extraKey` is "decimal" or "sign",
 * and moves Backspace and Clear to a column of their own.
 */
export function Keypad({ entry, onChange, maxDigitCount, extraKey, applyKey = applyKeypadKey }) {
  const { colors } = useTheme();
  const [pressCount, setPressCount] = useState(0);
  const isTypingQuickly = useIsRecent(pressCount, QUICK_KEY_INTERVAL_MS) && pressCount > 0;
  // A key can change the layout around the keypad, and ignoring the next one would alter the number.
  const isGuarded = useContext(TapGuardContext) && !isTypingQuickly;
  const keyRows = [...DIGIT_ROWS, extraKey ? [extraKey, '0'] : ['clear', '0', 'backspace']];

  function handlePress(key) {
    setPressCount(pressCount + 1);
    onChange(applyKey(entry, key, maxDigitCount));
  }

  const renderKey = (key) => (
    <Touchable
      key={key}
      aria-label={SPECIAL_KEYS[key]?.label ?? key}
      onPress={() => handlePress(key)}
      style={[
        styles.key,
        extraKey && key === '0' && styles.doubleKey,
        { backgroundColor: colors.surfaceRaised },
      ]}
    >
      {SPECIAL_KEYS[key]?.face ?? <AppText variant="title">{key}</AppText>}
    </Touchable>
  );

  return (
    <TapGuardContext value={isGuarded}>
      <View style={styles.row}>
        <View style={styles.digitColumns}>
          {keyRows.map((keys) => (
            <View key={keys[0]} style={styles.row}>
              {keys.map(renderKey)}
            </View>
          ))}
        </View>
        {extraKey && <View style={styles.editColumn}>{['backspace', 'clear'].map(renderKey)}</View>}
      </View>
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({
  digitColumns: { flex: 3, gap: SPACING.sm },
  editColumn: { flex: 1, gap: SPACING.sm },
  doubleKey: { flexGrow: 2, flexBasis: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
