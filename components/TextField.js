import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { AppText } from './AppText.js';
import { InputBox } from './InputBox.js';

/** A labelled input bound to the Formik field `name`, with its hint or error below it. */
export function TextField({ name, label, hint, ...inputProps }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  const errorMessage = touched ? error : undefined;
  const footnote = errorMessage ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="caption" weight="medium" color="textSecondary">
        {label}
      </AppText>
      <InputBox
        aria-label={label}
        value={value}
        onChangeText={(text) => setValue(text)}
        onBlur={() => setTouched(true)}
        hasError={Boolean(errorMessage)}
        {...inputProps}
      />
      {footnote && (
        <AppText
          aria-live="polite"
          variant="caption"
          color={errorMessage ? 'warning' : 'textSecondary'}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
