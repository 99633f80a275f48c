import { FormikProvider } from 'formik';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Prompt } from '../../components/Prompt.js';
import { Screen } from '../../components/Screen.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { UnsavedChangesPrompt } from '../../components/UnsavedChangesPrompt.js';
import { RecordActions } from './RecordActions.js';
import { RecordFields, SyncModeField } from './RecordFields.js';
import { RecordSummary } from './RecordSummary.js';
import { useRecordEditor } from './useRecordEditor.js';

function getTitle(record) {
  if (!record) return 'New record';
  return record.isPublished ? 'Airline record' : 'Edit record';
}

function getSubtitle(record, form) {
  // The invalid field can be scrolled out of view.
  if (form.submitCount > 0 && !form.isValid) return 'Not saved: check the marked fields';
  return record?.name ?? 'An EFB app or system';
}

export function VersionRecordScreen({ route }) {
  const editor = useRecordEditor(route.params?.recordId);
  const { form, record, canSync, isDetached, hasChanges, stopSyncPrompt } = editor;

  const fields = (
    <>
      {isDetached && (
        <Banner
          title="This record is no longer in your list"
          message="It was deleted elsewhere or you signed out. Save keeps a copy on this device."
        />
      )}
      {record && <RecordSummary record={record} />}
      <RecordFields isPublished={record?.isPublished} />
    </>
  );
  const options = !isDetached && (
    <>
      {!record?.isPublished && <SyncModeField canSync={canSync} />}
      {record && (
        <RecordActions
          record={record}
          hasChanges={hasChanges}
          onToggleArchived={editor.handleToggleArchived}
          onDelete={editor.handleDelete}
        />
      )}
    </>
  );
  // Save is in the header so that the keyboard never covers it.
  const saveButton = (
    <Button
      variant="plain"
      label="Save"
      disabled={form.isSubmitting || editor.isFinished}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen title={getTitle(record)} subtitle={getSubtitle(record, form)} actions={saveButton}>
      <FormikProvider value={form}>
        <TwoColumnBody primary={fields} secondary={options} />
      </FormikProvider>
      {stopSyncPrompt.isOpen && (
        <Prompt
          title={`Stop syncing ${record.name}?`}
          message="It stays on this device, and is removed from the server and your other devices."
          actions={[
            { label: 'Stop syncing', variant: 'destructive', onPress: editor.handleStopSync },
          ]}
          onClose={stopSyncPrompt.close}
        />
      )}
      <UnsavedChangesPrompt hasChanges={hasChanges} />
    </Screen>
  );
}
