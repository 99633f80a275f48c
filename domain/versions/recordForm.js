import { object, string } from 'yup';
import { normalizeStoreId } from './storeId.js';

const MAX_STORE_ID_LENGTH = 160;
const MAX_STORE_LINK_LENGTH = 2000;

const createTextSchema = (maxLength) =>
  string().trim().max(maxLength, `Use at most ${maxLength} characters`);

function isValidStoreIdText(text) {
  if (!text) return true;
  if (text.length > MAX_STORE_LINK_LENGTH) return false;
  const storeId = normalizeStoreId(text);
  return storeId !== null && storeId.length <= MAX_STORE_ID_LENGTH;
}

export const recordFormSchema = object({
  name: createTextSchema(80).required('Enter a name'),
  installed: createTextSchema(40),
  latest: createTextSchema(40),
  storeId: string()
    .trim()
    .test('storeId', 'Enter a store link, App Store number or bundle ID', isValidStoreIdText),
  notes: createTextSchema(1000),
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
