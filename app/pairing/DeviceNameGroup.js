import { Formik } from 'formik';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';
import { Button } from '../../components/Button.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Sheet } from '../../components/Sheet.js';
import { TextField } from '../../components/TextField.js';
import { deviceNameSchema } from '../../domain/sync/deviceName.js';
import { useSheet } from '../../hooks/useSheet.js';
import { deviceRenamed, selectDeviceName } from '../../store/pairing/pairingSlice.js';

const formSchema = object({ name: deviceNameSchema });

export function DeviceNameGroup() {
  const dispatch = useDispatch();
  const deviceName = useSelector(selectDeviceName);
  const nameSheet = useSheet();

  function saveName({ name }) {
    dispatch(deviceRenamed(deviceNameSchema.cast(name)));
    nameSheet.close();
  }

  return (
    <>
      <RowGroup label="This device">
        <ListRow title="Name" value={deviceName} onPress={nameSheet.open} />
      </RowGroup>
      {nameSheet.isOpen && (
        <Formik
          initialValues={{ name: deviceName }}
          validationSchema={formSchema}
          onSubmit={saveName}
        >
          {({ submitForm, dirty }) => (
            <Sheet
              title="Name this device"
              hasChanges={dirty}
              onClose={nameSheet.close}
              footer={<Button label="Save" onPress={submitForm} />}
            >
              <TextField
                name="name"
                label="Device name"
                hint="Nearby crew see this name when you pair or share."
                autoFocus
                selectTextOnFocus
                autoCorrect={false}
                returnKeyType="done"
                onSubmitEditing={submitForm}
              />
            </Sheet>
          )}
        </Formik>
      )}
    </>
  );
}
