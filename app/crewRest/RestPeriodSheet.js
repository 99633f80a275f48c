import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { object, string } from 'yup';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Sheet } from '../../components/Sheet.js';
import { TextField } from '../../components/TextField.js';
import {
  addPeriod,
  editPeriod,
  getCrewLabel,
  suggestPeriod,
} from '../../domain/crewRest/editPeriods.js';
import { findCrewId, REST_CREWS, REST_ROLES } from '../../domain/crewRest/restCrews.js';
import { MAX_LABEL_LENGTH } from '../../domain/crewRest/restPlanSchema.js';
import { getRestWindow } from '../../domain/crewRest/rotations.js';
import { resolveTimeRange } from '../../domain/crewRest/timeRange.js';
import { editRestPeriods } from '../../store/crewRest/crewRestThunks.js';
import { RestPeriodActions } from './RestPeriodActions.js';
import { formatRestFailure } from './restTexts.js';
import { EMPTY_RANGE_DIGITS, TimeRangeEntry } from './TimeRangeEntry.js';

const validationSchema = object({ crewLabel: string().trim().required('Enter a name') });

/** Edits the `savedPeriod` of `plan`, or adds a period without one. */
export function RestPeriodSheet({ plan: { periods, pattern }, savedPeriod, onClose }) {
  const dispatch = useDispatch();
  const [digits, setDigits] = useState(EMPTY_RANGE_DIGITS);
  const [failure, setFailure] = useState(null);
  const period = savedPeriod ?? suggestPeriod(periods);
  const referenceAt = (savedPeriod ?? getRestWindow(periods)).startAt;
  const entry = resolveTimeRange({ digits, preset: period, referenceAt });

  function handleChangeDigits(nextDigits) {
    setDigits(nextDigits);
    setFailure(null);
  }

  function handleSubmit({ role, crewLabel }) {
    const { startAt, endAt } = entry.range;
    const fields = { ...period, role, crewLabel: crewLabel.trim(), startAt, endAt };
    const savePeriod = savedPeriod ? editPeriod : addPeriod;
    const result = entry.failure
      ? entry
      : savePeriod(periods, fields, pattern?.handoverMinutes ?? 0);
    if (result.failure) {
      setFailure(result.failure);
      return;
    }
    const typedRange = { startAt: digits.startAt && startAt, endAt: digits.endAt && endAt };
    const notice = savedPeriod ? null : { code: 'restPeriodAdded' };
    dispatch(editRestPeriods(result.periods, notice, typedRange));
    onClose();
  }

  const form = useFormik({
    initialValues: { role: period.role, crewLabel: period.crewLabel },
    validationSchema,
    onSubmit: handleSubmit,
  });
  const hasChanges = form.dirty || digits !== EMPTY_RANGE_DIGITS;

  const footer = (
    <>
      {failure && <Banner tone="warning" message={formatRestFailure(failure)} />}
      <Button label="Save" onPress={form.submitForm} />
    </>
  );

  return (
    <Sheet
      title={savedPeriod ? `${REST_ROLES[period.role].label} rest` : 'New rest period'}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={footer}
    >
      {savedPeriod ? (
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
      ) : (
        <SegmentedControl
          label="Who rests"
          options={REST_CREWS[findCrewId(periods)].map((role) => ({
            value: role,
            label: REST_ROLES[role].label,
          }))}
          value={form.values.role}
          onChange={(role) => form.setValues({ role, crewLabel: getCrewLabel(periods, role) })}
        />
      )}
      <TimeRangeEntry range={entry.range} digits={digits} onChangeDigits={handleChangeDigits} />
      {savedPeriod && (
        <RestPeriodActions
          period={period}
          periods={periods}
          canMove={!hasChanges}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}
