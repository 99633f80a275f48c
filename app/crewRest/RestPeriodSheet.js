import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { object, string } from 'yup';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { TextField } from '../../components/TextField.js';
import { resolveTimeRange } from '../../domain/crewRest/cruiseTimes.js';
import { editPeriod, MAX_LABEL_LENGTH } from '../../domain/crewRest/editPeriod.js';
import { REST_ROLES } from '../../domain/crewRest/restCrews.js';
import { deleteRestPeriod, replaceRestPeriods } from '../../store/crewRest/crewRestThunks.js';
import { EMPTY_RANGE_DIGITS, TimeRangeEntry } from './TimeRangeEntry.js';

const validationSchema = object({ crewLabel: string().trim().required('Enter a name') });

export function RestPeriodSheet({ period, periods, onClose }) {
  const dispatch = useDispatch();
  const [digits, setDigits] = useState(EMPTY_RANGE_DIGITS);
  const [errorMessage, setErrorMessage] = useState(null);
  const range = resolveTimeRange({ digits, preset: period, referenceAt: period.startAt });

  function handleChangeDigits(nextDigits) {
    setDigits(nextDigits);
    setErrorMessage(null);
  }

  function handleSubmit({ crewLabel }) {
    const result = range.errorMessage
      ? range
      : editPeriod(periods, { ...period, ...range, crewLabel: crewLabel.trim() });
    if (result.errorMessage) {
      setErrorMessage(result.errorMessage);
      return;
    }
    dispatch(replaceRestPeriods(result.periods));
    onClose();
  }

  function handleDelete() {
    dispatch(deleteRestPeriod(period.id));
    onClose();
  }

  const form = useFormik({
    initialValues: { crewLabel: period.crewLabel },
    validationSchema,
    onSubmit: handleSubmit,
  });

  const footer = (
    <>
      {errorMessage && <Banner tone="warning" message={errorMessage} />}
      <Button label="Save" onPress={form.submitForm} />
    </>
  );

  return (
    <Sheet
      title={`${REST_ROLES[period.role].label} rest`}
      hasChanges={form.dirty || digits !== EMPTY_RANGE_DIGITS}
      onClose={onClose}
      footer={footer}
    >
      <FormikProvider value={form}>
        <TextField
          name="crewLabel"
          label="Name"
          maxLength={MAX_LABEL_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FormikProvider>
      <TimeRangeEntry range={range} digits={digits} onChangeDigits={handleChangeDigits} />
      <Button label="Delete period" variant="destructive" onPress={handleDelete} />
    </Sheet>
  );
}
