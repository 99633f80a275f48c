import { Formik } from 'formik';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';
import { Button } from '../../components/Button.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Sheet } from '../../components/Sheet.js';
import { TextField } from '../../components/TextField.js';
import { deviceNameSchema } from '../../domain/sync/deviceName.js';
import { deviceRenamed, selectDeviceName } from '../../store/peers/peersSlice.js';

const formSchema = object({ name: deviceNameSchema });

export function DeviceNameGroup() {
  const dispatch = useDispatch();
  const deviceName = useSelector(selectDeviceName);
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  function saveName({ name }) {
    dispatch(deviceRenamed(deviceNameSchema.cast(name)));
    closeSheet();
  }

  return (
    <>
      <RowGroup label="This device">
        <ListRow title="Name" value={deviceName} onPress={() => setIsEditing(true)} />
      </RowGroup>
      {isEditing && (
        <Formik
          initialValues={{ name: deviceName }}
          validationSchema={formSchema}
          onSubmit={saveName}
        >
          {({ submitForm, dirty, isValid }) => (
            <Sheet
              title="Name this device"
              onClose={dirty && isValid ? submitForm : closeSheet}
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
