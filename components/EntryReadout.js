import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.js';

/** The large value of a KeypadEntry or a countdown, with a hint or an error below it. */
export function EntryReadout({ text, hint, errorMessage }) {
  return (
    <View>
      <AppText variant="result" color={errorMessage ? 'warning' : 'primary'} style={styles.text}>
        {text}
      </AppText>
      <AppText
        aria-live="polite"
        variant="caption"
        color={errorMessage ? 'warning' : 'textSecondary'}
        style={styles.text}
      >
        {errorMessage ?? hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
