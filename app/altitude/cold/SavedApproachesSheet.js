import { FormikProvider, useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { object, string } from 'yup';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { IconButton } from '../../../components/IconButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { TextField } from '../../../components/TextField.js';
import { SPACING } from '../../../constants/layout.js';
import { formatAltitude } from '../../../domain/altitude/altitudeUnits.js';
import { EMPTY_APPROACH, MAX_NAME_LENGTH } from '../../../domain/altitude/approach.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import {
  deleteApproach,
  openApproach,
  saveApproach,
} from '../../../store/altitude/approachThunks.js';
import { selectSavedApproaches } from '../../../store/altitude/savedApproachesSlice.js';

const formSchema = object({
  name: string().trim().required('Enter a name, such as the airport and runway'),
});

export function SavedApproachesSheet({ approach, onClose }) {
  const dispatch = useDispatch();
  const savedApproaches = useSelector(selectSavedApproaches);
  const canSave = approach.elevationFeet !== null && approach.altitudes.length > 0;

  function dispatchAndClose(action) {
    dispatch(action);
    onClose();
  }

  const form = useFormik({
    initialValues: { name: approach.name },
    validationSchema: formSchema,
    onSubmit: ({ name }) => dispatchAndClose(saveApproach(name.trim())),
  });

  const renderApproach = (saved) => (
    <View key={saved.name} style={styles.row}>
      <ListRow
        title={saved.name}
        titleWeight="medium"
        subtitle={`Elevation ${formatAltitude(saved.elevationFeet)} ft · ${formatCount(saved.altitudes.length, 'altitude')}`}
        trailing={null}
        onPress={() => dispatchAndClose(openApproach(saved))}
        style={styles.approach}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete ${saved.name}`}
        onPress={() => dispatchAndClose(deleteApproach(saved))}
      />
    </View>
  );

  return (
    <Sheet title="Approaches" hasChanges={form.dirty} onClose={onClose}>
      {canSave && (
        <FormikProvider value={form}>
          <TextField
            name="name"
            label="Name of this approach"
            hint="The elevation and altitudes are saved, never the temperature."
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            onSubmitEditing={form.submitForm}
          />
          <Button label="Save approach" onPress={form.submitForm} />
        </FormikProvider>
      )}
      <SheetRows>
        {savedApproaches.map(renderApproach)}
        <ListRow
          icon="add"
          title="New approach"
          titleColor="primary"
          titleWeight="medium"
          trailing={null}
          onPress={() => dispatchAndClose(openApproach(EMPTY_APPROACH))}
        />
      </SheetRows>
      <Banner
        tone="neutral"
        icon="bookmark-outline"
        message={
          canSave || savedApproaches.length > 0
            ? 'Check a saved approach against the current chart each time.'
            : 'Enter an elevation and its altitudes, then save them here for the next time.'
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  approach: { flex: 1 },
});
