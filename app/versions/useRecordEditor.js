import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSheet } from '../../hooks/useSheet.js';
import { noticeShown } from '../../store/notices/noticeSlice.js';
import { createRecord, deleteRecord, updateRecord } from '../../store/versions/recordThunks.js';
import { selectAccountKey, selectRecord } from '../../store/versions/versionSelectors.js';
import {
  createFormValues,
  parseChangedValues,
  parseFormValues,
  recordFormSchema,
} from './recordForm.js';

/**
 * The form and actions of the record `recordId`, or of a new record when it is absent.
 * `isDetached` means that a sync or a sign-out removed the record while its form was open.
 */
export function useRecordEditor(recordId) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const storedRecord = useSelector((state) => selectRecord(state, recordId));
  const hasAirlineAccount = useSelector(selectAccountKey) !== null;
  const [openedRecord] = useState(storedRecord);
  const [isFinished, setIsFinished] = useState(false);
  const stopSyncPrompt = useSheet();

  const initialValues = createFormValues(openedRecord);
  const isDetached = Boolean(openedRecord) && !storedRecord && !isFinished;
  const canSync = hasAirlineAccount && !isDetached;

  // Leaving in an effect lets UnsavedChangesPrompt see that nothing is unsaved.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function saveValues(values) {
    if (storedRecord) {
      dispatch(updateRecord(recordId, parseChangedValues(values, initialValues)));
    } else {
      dispatch(createRecord(parseFormValues(canSync ? values : { ...values, syncMode: 'local' })));
    }
    setIsFinished(true);
  }

  // Formik ends the submission when the returned promise resolves.
  async function handleSubmit(values) {
    const stopsSync = storedRecord?.syncMode === 'server' && values.syncMode === 'local';
    if (stopsSync) stopSyncPrompt.open();
    else saveValues(values);
  }

  function handleToggleArchived() {
    const archived = !storedRecord.archived;
    dispatch(updateRecord(recordId, { archived }));
    dispatch(
      noticeShown({
        code: archived ? 'recordArchived' : 'recordRestored',
        name: storedRecord.name,
      }),
    );
    setIsFinished(true);
  }

  function handleDelete() {
    const undoAction = dispatch(deleteRecord(recordId));
    dispatch(noticeShown({ code: 'recordDeleted', name: storedRecord.name, undoAction }));
    setIsFinished(true);
  }

  const form = useFormik({
    initialValues,
    // The fields of a published record that the user cannot edit must not block saving.
    validationSchema: openedRecord?.isPublished
      ? recordFormSchema.pick(['installed'])
      : recordFormSchema,
    onSubmit: handleSubmit,
  });

  return {
    form,
    record: storedRecord ?? openedRecord,
    canSync,
    isDetached,
    hasChanges: form.dirty && !isFinished,
    isFinished,
    stopSyncPrompt,
    handleStopSync: () => saveValues(form.values),
    handleToggleArchived,
    handleDelete,
  };
}
