import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { useIsLandscapePhone } from '../hooks/useIsTablet.js';
import { EntryReadout } from './EntryReadout.js';
import { Keypad } from './Keypad.js';

/** An EntryReadout above a Keypad, or beside it on a landscape phone, which lacks the height. */
export function KeypadEntry({ text, hint, errorMessage, ...keypadProps }) {
  const isSideBySide = useIsLandscapePhone();

  return (
    <View style={[styles.entry, isSideBySide && styles.row]}>
      <View style={isSideBySide && styles.column}>
        <EntryReadout text={text} hint={hint} errorMessage={errorMessage} />
      </View>
      <View style={isSideBySide && styles.column}>
        <Keypad {...keypadProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
