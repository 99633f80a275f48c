import { object, string } from 'yup';
import { MAX_FIELD_LENGTHS } from '../../domain/versions/recordSchema.js';
import { isValidStoreIdText, normalizeStoreId } from '../../domain/versions/storeId.js';

const createTextSchema = (maxLength) =>
  string().trim().max(maxLength, `Use at most ${maxLength} characters.`);

export const recordFormSchema = object({
  name: createTextSchema(MAX_FIELD_LENGTHS.name).required('Enter a name.'),
  installed: createTextSchema(MAX_FIELD_LENGTHS.installed),
  latest: createTextSchema(MAX_FIELD_LENGTHS.latest),
  storeId: string()
    .trim()
    .test('storeId', 'Enter a store link, App Store number or bundle ID.', isValidStoreIdText),
  notes: createTextSchema(MAX_FIELD_LENGTHS.notes),
});

/** `record` is absent for a new record. */
export const createFormValues = (record) => ({
  name: record?.name ?? '',
  installed: record?.installed ?? '',
  latest: record?.latest ?? '',
  storeId: record?.storeId ?? '',
  notes: record?.notes ?? '',
  syncMode: record?.syncMode ?? 'local',
});

/** Converts values that satisfy recordFormSchema to the fields of a record. */
export const parseFormValues = ({ name, installed, latest, storeId, notes, syncMode }) => ({
  name: name.trim(),
  installed: installed.trim(),
  latest: latest.trim() || null,
  storeId: normalizeStoreId(storeId),
  notes: notes.trim(),
  syncMode,
});

/** Returns the parsed fields that the user edited, so that saving keeps a concurrent edit of the others. */
export const parseChangedValues = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(parseFormValues(values)).filter(
      ([name]) => values[name] !== initialValues[name],
    ),
  );
