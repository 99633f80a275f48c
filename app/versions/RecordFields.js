import { useField } from 'formik';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { TextField } from '../../components/TextField.js';
import { ToggleRow } from '../../components/Toggle.js';
import { SPACING } from '../../constants/layout.js';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

// A decimal pad has no letters, and in many regions a comma in place of the dot.
const VersionField = (fieldProps) => (
  <TextField keyboardType="numbers-and-punctuation" {...VERBATIM_INPUT_PROPS} {...fieldProps} />
);

export function RecordFields({ isPublished }) {
  if (isPublished) {
    return (
      <Card>
        <VersionField name="installed" label="Installed version" hint="Kept on this device only." />
      </Card>
    );
  }

  return (
    <Card style={styles.fields}>
      <TextField name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <VersionField name="installed" label="Installed version" />
      <TextField
        name="storeId"
        label="Store ID"
        hint="A store link, App Store number or bundle ID."
        inputMode="url"
        {...VERBATIM_INPUT_PROPS}
      />
      <VersionField
        name="latest"
        label="Latest version"
        hint="For systems, Android apps and apps that are not in the App Store."
      />
      <TextField name="notes" label="Notes" multiline />
    </Card>
  );
}

export function SyncModeField({ canSync }) {
  const [{ value }, , { setValue }] = useField('syncMode');
  return (
    <RowGroup>
      {canSync ? (
        <ToggleRow
          icon="cloud-outline"
          title="Sync with your airline"
          subtitle="Shows wherever you sign in"
          isOn={value === 'server'}
          onChange={(isOn) => setValue(isOn ? 'server' : 'local')}
        />
      ) : (
        <ListRow
          icon="phone-portrait-outline"
          title="Kept on this device"
          subtitle="Sign in to your airline to sync it"
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
