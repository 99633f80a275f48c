import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { Button } from './Button.js';

/** Buttons side by side, which wrap when the text is enlarged. `buttons` holds their props. */
export function ButtonRow({ buttons, style }) {
  const widthStyle = { minWidth: `${Math.floor(85 / buttons.length)}%` };
  return (
    <View style={[styles.row, style]}>
      {buttons.map((buttonProps) => (
        <Button key={buttonProps.label} {...buttonProps} style={[styles.button, widthStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
