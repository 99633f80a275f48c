import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.js';
import { SPACING } from '../../../constants/layout.js';

/** Two buttons side by side, which wrap with enlarged text. `first` and `second` are Button props. */
export function ButtonPair({ first, second }) {
  return (
    <View style={styles.row}>
      <Button variant="secondary" style={styles.button} {...first} />
      <Button variant="secondary" style={styles.button} {...second} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', paddingHorizontal: SPACING.sm },
});
