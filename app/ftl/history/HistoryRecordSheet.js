import { useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { ClockTimeEntry } from '../../../components/ClockTimeEntry.js';
import { ListRow } from '../../../components/ListRow.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Sheet } from '../../../components/Sheet.js';
import { ToggleRow } from '../../../components/Toggle.js';
import { findRecordError, removeOutdatedRest } from '../../../domain/ftl/history.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import {
  historyRecordDeleted,
  historyRecordSaved,
  selectDutyHistory,
} from '../../../store/ftl/dutySlice.js';
import { noticeShown } from '../../../store/notices/noticeSlice.js';
import { DateStepper } from './DateStepper.js';

const DURATION_FIELDS = {
  dutyMinutes: { name: 'Duty', hint: 'Duty on this day, in hours and minutes' },
  flightMinutes: { name: 'Flight', hint: 'Block time on this day, in hours and minutes' },
};

/** Applies the typed digits. A duration is null when its digits are invalid. */
function buildRecord({ digits, ...record }) {
  const getMinutes = (field) =>
    digits[field] === null ? record[field] : parseClockDigits(digits[field]);
  return {
    ...record,
    dutyMinutes: getMinutes('dutyMinutes'),
    flightMinutes: getMinutes('flightMinutes'),
  };
}

export function HistoryRecordSheet({ initialRecord, maxDate, onSaved, onClose }) {
  const dispatch = useDispatch();
  const history = useSelector(selectDutyHistory);
  const [field, setField] = useState('dutyMinutes');
  const isNew = history.every(({ id }) => id !== initialRecord.id);

  const { values, errors, dirty, submitCount, setFieldValue, submitForm } = useFormik({
    initialValues: { ...initialRecord, digits: { dutyMinutes: null, flightMinutes: null } },
    validate(formValues) {
      const message = findRecordError(buildRecord(formValues), history);
      return message ? { record: message } : {};
    },
    onSubmit(formValues) {
      const record = removeOutdatedRest(buildRecord(formValues), initialRecord);
      dispatch(historyRecordSaved(record));
      if (record.rest === null && initialRecord.rest !== null) {
        dispatch(noticeShown({ code: 'restNoLongerChecked' }));
      }
      onSaved(record);
      onClose();
    },
  });

  function deleteRecord() {
    dispatch(historyRecordDeleted(initialRecord.id));
    dispatch(
      noticeShown({
        code: 'historyRecordDeleted',
        date: initialRecord.date,
        undoAction: historyRecordSaved(initialRecord),
      }),
    );
    onClose();
  }

  const fieldOptions = Object.entries(DURATION_FIELDS).map(([value, { name }]) => {
    const minutes = buildRecord(values)[value];
    return { value, label: `${name} ${minutes === null ? '–:––' : formatDuration(minutes)}` };
  });
  const footer = (
    <>
      {submitCount > 0 && errors.record && <Banner tone="warning" message={errors.record} />}
      <Button label="Save" onPress={submitForm} />
    </>
  );

  return (
    <Sheet
      title={isNew ? 'Add a past day' : 'Edit day'}
      hasChanges={dirty}
      onClose={onClose}
      footer={footer}
    >
      <DateStepper
        date={values.date}
        maxDate={maxDate}
        onChange={(date) => setFieldValue('date', date)}
      />
      <SegmentedControl label="Duration" options={fieldOptions} value={field} onChange={setField} />
      <ClockTimeEntry
        digits={values.digits[field]}
        onChangeDigits={(digits) => setFieldValue(`digits.${field}`, digits)}
        currentText={!isNew && formatDuration(values[field])}
        hint={DURATION_FIELDS[field].hint}
      />
      <SheetRows>
        <ToggleRow
          title="Rostered extension"
          isOn={values.hasExtension}
          onChange={(isOn) => setFieldValue('hasExtension', isOn)}
        />
        <ToggleRow
          title="On duty within 02:00–04:59"
          isOn={values.isNightDuty}
          onChange={(isOn) => setFieldValue('isNightDuty', isOn)}
        />
        {!isNew && (
          <ListRow
            icon="trash-outline"
            title="Delete day"
            titleColor="warning"
            trailing={null}
            onPress={deleteRecord}
          />
        )}
      </SheetRows>
    </Sheet>
  );
}
