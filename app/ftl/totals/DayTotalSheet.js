import { nanoid } from '@reduxjs/toolkit';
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
import { SheetRow } from '../../../components/SheetRow.js';
import { ToggleRow } from '../../../components/Toggle.js';
import { findDayTotalFailure, listEditedTotals } from '../../../domain/ftl/dayTotals.js';
import { dayTotalSchema } from '../../../domain/ftl/rosterSchemas.js';
import { parseClockDigits } from '../../../domain/time/clockTime.js';
import { formatDuration } from '../../../domain/time/formatTime.js';
import { dayTotalsChanged, selectDayTotals } from '../../../store/ftl/dayTotalsSlice.js';
import { noticeShown } from '../../../store/notices/noticeSlice.js';
import { formatCalendarDate } from '../dutyText.js';
import { DateSheet } from '../entry/DateSheet.js';

const DURATION_FIELDS = {
  dutyMinutes: { name: 'Duty', hint: 'Duty on this day, in hours and minutes' },
  flightMinutes: { name: 'Flight', hint: 'Block time on this day, in hours and minutes' },
};

const FAILURE_TEXTS = {
  dutyTimeMissing: 'Enter the duty time.',
  flightExceedsDuty: 'Flight time cannot exceed duty time.',
  dayOverfilled: 'This day would hold over 24 hours of duty.',
};

/** Applies the typed digits. A duration is null when its digits are invalid. */
function buildTotal({ digits, ...total }) {
  const getMinutes = (field) =>
    digits[field] === null ? total[field] : parseClockDigits(digits[field]);
  return {
    ...total,
    dutyMinutes: getMinutes('dutyMinutes'),
    flightMinutes: getMinutes('flightMinutes'),
  };
}

/** Edits `savedTotal`, or without one adds a total on `date`. */
export function DayTotalSheet({ savedTotal, date, onSaved, onClose }) {
  const dispatch = useDispatch();
  const dayTotals = useSelector(selectDayTotals);
  const [field, setField] = useState('dutyMinutes');
  const [initialTotal] = useState(() => savedTotal ?? dayTotalSchema.cast({ id: nanoid(), date }));

  const { values, errors, dirty, submitCount, setFieldValue, submitForm } = useFormik({
    initialValues: { ...initialTotal, digits: { dutyMinutes: null, flightMinutes: null } },
    validate(formValues) {
      const isInvalid = (digits) => digits !== null && parseClockDigits(digits) === null;
      if (Object.values(formValues.digits).some(isInvalid)) {
        return { total: 'Enter each duration from 0:00 to 23:59.' };
      }
      const failure = findDayTotalFailure(buildTotal(formValues), dayTotals);
      return failure ? { total: FAILURE_TEXTS[failure.code] } : {};
    },
    onSubmit(formValues) {
      dispatch(dayTotalsChanged({ saved: listEditedTotals(buildTotal(formValues), dayTotals) }));
      onSaved?.(formValues.date);
      onClose();
    },
  });

  function deleteTotal() {
    dispatch(dayTotalsChanged({ deletedIds: [savedTotal.id] }));
    dispatch(
      noticeShown({
        code: 'dayTotalDeleted',
        date: savedTotal.date,
        undoAction: dayTotalsChanged({ saved: [savedTotal] }),
      }),
    );
    onClose();
  }

  const fieldOptions = Object.entries(DURATION_FIELDS).map(([value, { name }]) => {
    const minutes = buildTotal(values)[value];
    return { value, label: `${name} ${minutes === null ? '–:––' : formatDuration(minutes)}` };
  });

  const footer = (
    <>
      {submitCount > 0 && errors.total && <Banner tone="warning" message={errors.total} />}
      <Button label="Save" onPress={submitForm} />
    </>
  );

  return (
    <Sheet title="Day total" hasChanges={dirty} onClose={onClose} footer={footer}>
      <SheetRows>
        <SheetRow
          title="Date"
          value={formatCalendarDate(values.date)}
          renderSheet={(closeDateSheet) => (
            <DateSheet
              title="Date"
              date={values.date}
              onSelect={(nextDate) => setFieldValue('date', nextDate)}
              onClose={closeDateSheet}
            />
          )}
        />
      </SheetRows>
      <SegmentedControl label="Duration" options={fieldOptions} value={field} onChange={setField} />
      <ClockTimeEntry
        digits={values.digits[field]}
        onChangeDigits={(digits) => setFieldValue(`digits.${field}`, digits)}
        currentText={values[field] > 0 && formatDuration(values[field])}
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
        {savedTotal && (
          <ListRow
            icon="trash-outline"
            title="Delete day"
            titleColor="warning"
            trailing={null}
            onPress={deleteTotal}
          />
        )}
      </SheetRows>
    </Sheet>
  );
}
