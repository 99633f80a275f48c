import { FormikProvider } from 'formik';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { ScreenFooter } from '../../components/ScreenFooter.js';
import { TextField } from '../../components/TextField.js';
import { SPACING } from '../../constants/layout.js';
import { formatCount } from '../../domain/text/formatNumber.js';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

export function AircraftForm({ form, fleet }) {
  const msnHint =
    fleet.length > 0
      ? `Optional: the file lists ${formatCount(fleet.length, 'aircraft', 'aircraft')}.`
      : 'Separate several with commas.';

  return (
    <FormikProvider value={form}>
      <TwoColumnBody
        primary={
          <Card style={styles.card}>
            <TextField
              name="aircraftType"
              label="Aircraft type"
              hint="Replaces the handbook of that type."
              {...CODE_INPUT_PROPS}
            />
            <TextField
              name="qrhVersion"
              label="QRH version"
              hint="The revision of this file, as you write it."
              {...CODE_INPUT_PROPS}
            />
          </Card>
        }
        secondary={
          <Card style={styles.card}>
            <TextField name="msns" label="MSN" hint={msnHint} {...CODE_INPUT_PROPS} />
            <TextField
              name="registrations"
              label="Registration"
              hint="Optional, in the same order."
              onSubmitEditing={form.submitForm}
              {...CODE_INPUT_PROPS}
            />
          </Card>
        }
      />
      <ScreenFooter>
        <Button label="Continue" onPress={form.submitForm} />
      </ScreenFooter>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
